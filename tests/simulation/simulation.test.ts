import { expect, test } from 'vitest';
import { simulate, type Tally } from './simulation';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 200);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS_PER_SERVER = 25;

const FAULTS = [
  ...['lost request', 'lost reply', 'duplicate', 'late request', 'server error', 'portal page'],
  ...['cut upload', 'small page', 'failed write', 'wrong clock', 'expired token', 'ended sign-in'],
  ...['kill at sql', 'kill in a transaction', 'kill at network', 'kill at media', 'kill at tokens'],
  'reassignment',
];
const OUTCOMES = [
  ...['applied', 'lost', 'not_assigned', 'not_your_answer', 'section_not_yours', 'section_submitted'],
  ...['evidence_locked', 'mandatory_unanswered', 'issue_undecided', 'scored in the storm'],
];

const tally: Tally = {};
const groups: [first: number, last: number][] = [];
for (let done = 0; done < SEEDS; done += SEEDS_PER_SERVER) {
  groups.push([FIRST_SEED + done, FIRST_SEED + Math.min(SEEDS, done + SEEDS_PER_SERVER) - 1]);
}

test.each(groups)('nothing is lost, doubled or scored wrongly in seeds %i to %i', async (first, last) => {
  await expect(simulate(first, last - first + 1, tally)).resolves.toBeDefined();
});

// A few seeds, as when one is replayed, cannot be expected to meet everything.
test.runIf(SEEDS >= 200)('every kind of fault fired, and the work met every outcome', () => {
  expect([...FAULTS, ...OUTCOMES].filter((event) => !tally[event])).toEqual([]);
});
