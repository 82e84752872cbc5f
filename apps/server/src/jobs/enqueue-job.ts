import { sql } from 'kysely';

import type { Database } from '../database/connection';

/** Payloads hold ids only, so that the job table never contains personal data. */
export interface JobPayloads {
  send_mail: { notificationId: string };
  send_push: { notificationId: string; sessionId: string };
  check_push_receipt: { receiptId: string; sessionId: string };
  delete_photos: { photoIds: string[] };
}

/** At one attempt every two minutes (see `recoverJobs`), this outlasts an outage of a weekend. */
const MAX_ATTEMPTS = 2000;

/** Pass the transaction of the change, so that the job exists exactly if the change commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  transaction: Database,
  name: Name,
  payload: JobPayloads[Name],
  delayMinutes = 0,
): Promise<void> {
  // The job runner schedules by the time of the database server.
  await sql`
    select from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)},
      max_attempts => ${MAX_ATTEMPTS}, run_at => now() + make_interval(mins => ${delayMinutes})
    )`.execute(transaction);
}
