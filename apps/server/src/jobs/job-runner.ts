import type { FastifyBaseLogger } from 'fastify';
import { run, type Runner } from 'graphile-worker';

import type { Dependencies } from '../dependencies';
import { createJobLogger } from './job-logger';
import { recoverJobs } from './recover-jobs';
import { createTaskList, CRONTAB } from './task-list';

const CONCURRENCY = 6;
const SUPERVISION_INTERVAL_MS = 5000;

/** Runs jobs until the returned function is called, which waits for the running ones. */
export async function startJobRunner(
  dependencies: Dependencies,
  log: FastifyBaseLogger,
  leaseSeconds: number,
): Promise<() => Promise<void>> {
  let runner: Runner | undefined;

  async function startRunner(): Promise<void> {
    const newRunner = await run({
      pgPool: dependencies.pool,
      taskList: createTaskList(dependencies),
      crontab: CRONTAB,
      concurrency: CONCURRENCY,
      logger: createJobLogger(log),
      noHandleSignals: true,
    });
    runner = newRunner;
    // A runner stops itself when a database outage makes its scheduler fail.
    newRunner.events.once('stop', () => (runner = undefined));
    newRunner.promise.catch((error: unknown) => log.error({ err: error }, 'Job runner failed'));
    await newRunner.addJob('renew_listings', {}, { jobKey: 'renew_listings' });
  }

  async function superviseRunner(): Promise<void> {
    if (!runner) await startRunner();
    await recoverJobs(dependencies.database, leaseSeconds);
  }

  await startRunner();
  let supervision: Promise<void> | undefined;
  const timer = setInterval(() => {
    supervision ??= superviseRunner()
      .catch((error: unknown) => log.error({ err: error }, 'Job supervision failed'))
      .finally(() => (supervision = undefined));
  }, SUPERVISION_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await supervision;
    await runner?.stop();
  };
}
