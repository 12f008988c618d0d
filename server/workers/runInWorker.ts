import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import { Problem, type ProblemCode, type ProblemExtras } from '@/domain/problems';
import { isBundled } from './isBundled';

type Area = 'import' | 'report';

export type Outcome<Result> =
  { result: Result } | { problem: { code: ProblemCode; detail: string; extras: ProblemExtras } };

const WORKERS_AT_ONCE = 2;
const HEAP_MB = 512;
const DEADLINE_MS = 120_000;
const TOO_LARGE: Record<Area, string> = {
  import: 'This file is too large to read. Copy the checklist into a new workbook and import that.',
  report: 'This audit is too large to print as one report.',
};

let running = 0;
const waiting: (() => void)[] = [];

function spawn(area: Area, workerData: unknown): Worker {
  const options = { workerData, resourceLimits: { maxOldGenerationSizeMb: HEAP_MB } };
  if (isBundled) return new Worker(new URL(`./${area}-worker.mjs`, import.meta.url), options);
  // A worker does not inherit the loader that runs TypeScript from source.
  const source = fileURLToPath(new URL(`../${area}/worker.ts`, import.meta.url));
  return new Worker(source, { ...options, execArgv: ['--require', 'tsx/cjs'] });
}

function resultOf<Result>(area: Area, worker: Worker): Promise<Result> {
  const tooLarge = new Problem('too_large', TOO_LARGE[area]);
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => reject(tooLarge), DEADLINE_MS);
    worker.once('message', (outcome: Outcome<Result>) => {
      if ('result' in outcome) resolve(outcome.result);
      else reject(new Problem(outcome.problem.code, outcome.problem.detail, outcome.problem.extras));
    });
    worker.on('error', (error: NodeJS.ErrnoException) =>
      reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge : error),
    );
    worker.once('exit', () => {
      clearTimeout(deadline);
      reject(new Error(`The ${area} worker ended without a result.`));
    });
  });
}

/** Runs an area's `worker.ts` on a thread of its own, so that heavy work holds up no other request. */
export async function runInWorker<Result>(area: Area, job: unknown): Promise<Result> {
  if (running < WORKERS_AT_ONCE) running += 1;
  else await new Promise<void>((takeOver) => waiting.push(takeOver));

  let worker: Worker | undefined;
  try {
    worker = spawn(area, job);
    return await resultOf<Result>(area, worker);
  } finally {
    await worker?.terminate();
    const next = waiting.shift();
    if (next) next();
    else running -= 1;
  }
}
