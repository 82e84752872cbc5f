import { sql } from 'kysely';

import type { Database } from '../database/connection';

const MAX_RETRY_DELAY_SECONDS = 120;

/**
 * Shortens two waits of graphile-worker: it keeps the jobs of a dead server locked for four hours,
 * and its exponential backoff grows to six hours.
 */
export async function recoverJobs(database: Database, leaseSeconds: number): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(secs => ${leaseSeconds})
    ))`.execute(database);

  const latestRetry = sql`now() + make_interval(secs => ${MAX_RETRY_DELAY_SECONDS})`;
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where attempts > 0 and run_at > ${latestRetry}),
      run_at => ${latestRetry}
    )`.execute(database);
}
