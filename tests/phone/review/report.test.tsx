import { screen, waitFor } from '@testing-library/react-native';
import { openAs, worldPerTest } from '../world';
import { hardware } from '../fakes';
import { restartApp, setAirplaneMode, tap } from '../setup';
import { approved, submitted } from './audits';

const here = worldPerTest();

async function print(): Promise<string> {
  await tap('Print');
  await waitFor(() => expect(hardware.printed()).toHaveLength(1));
  return hardware.printed()[0];
}

test('the report shows the score, each section and the issues, and shares the server’s PDF', async () => {
  const { world } = here;
  const template = [[{ riskGrade: 'low' }], [{ riskGrade: 'critical' }], [{}]];
  const audit = await approved(world, { template }, ['yes', 'no', 'na'], (started) =>
    world.auditorA.raise(started, { questionId: started.questions[1].id }),
  );
  await openAs(here, 'auditor-a', `/report/${audit.id}`);
  expect(await screen.findByLabelText('Score: 16.7')).toBeVisible();
  for (const text of [
    '100.0 · Grade A · 0 critical failures',
    '0.0 · Grade D · 1 critical failure',
    'Not scored',
    'Exit blocked',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
  expect(await print()).not.toContain('DRAFT');

  await tap('Share PDF');
  await waitFor(() => expect(hardware.shared()).toHaveLength(1), { timeout: 60_000 });
  expect(hardware.shared()[0].bytes.subarray(0, 5).toString()).toBe('%PDF-');
});

test('offline it prints from the cache, with what users typed as text, and says why there is no PDF', async () => {
  const { world } = here;
  const unit = await world.addUnit('Fish & <b>Chips</b>');
  const audit = await submitted(world, { unitId: unit.id }, ['yes', 'no'], (started) =>
    world.auditorA.raise(started, { title: '<img src="x">', description: '</table><h1>Passed' }),
  );
  await openAs(here, 'lead', `/report/${audit.id}`);
  await screen.findByLabelText('Score: 50.0');
  setAirplaneMode(true);
  restartApp({ at: `/report/${audit.id}` });

  const page = await print();
  expect(page).toContain('DRAFT');
  expect(page).toContain('50.0 · Grade C · 0 critical failures');
  expect(page).toContain('Fish &#38; &#60;b&#62;Chips');
  expect(page).toContain('&#60;img src=&#34;x&#34;&#62;');
  expect(page).not.toMatch(/<img|<b>|<h1>Passed/);

  await tap('Share PDF');
  expect(await screen.findByText(/server cannot be reached/)).toBeVisible();
  expect(hardware.shared()).toEqual([]);
});
