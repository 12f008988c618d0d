import { parentPort, workerData } from 'node:worker_threads';
import { Problem } from '@/domain/problems';
import type { Outcome } from './runInWorker';

/** The worker's side of `runInWorker`. A Problem is sent as data, since cloning would drop its class. */
export async function serveJob<Job, Result>(work: (job: Job) => Promise<Result>): Promise<void> {
  let outcome: Outcome<Result>;
  try {
    outcome = { result: await work(workerData as Job) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    outcome = { problem: { code: error.code, detail: error.message, extras: error.extras } };
  }
  parentPort?.postMessage(outcome);
}
