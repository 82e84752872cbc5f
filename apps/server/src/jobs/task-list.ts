import type { JobHelpers, TaskList } from 'graphile-worker';

import { expireBookings, remindOperators } from '../bookings/booking-jobs';
import type { Dependencies } from '../dependencies';
import { RecipientRejectedError } from '../mail/mailer';
import {
  checkPushReceipt,
  sendNotificationMail,
  sendPushMessage,
} from '../notifications/delivery-jobs';
import type { JobPayloads } from './enqueue-job';
import { deleteExpiredRecords, renewListings } from './maintenance-jobs';

export const SCHEDULED_TASKS = {
  expire_bookings: expireBookings,
  remind_operators: remindOperators,
  renew_listings: renewListings,
  delete_expired_records: deleteExpiredRecords,
};

/** Each run is enqueued once, however many servers there are. `jobKey` prevents a backlog. */
export const CRONTAB = `
* * * * * expire_bookings ?jobKey=expire_bookings
* * * * * remind_operators ?jobKey=remind_operators
0 * * * * renew_listings ?jobKey=renew_listings
30 * * * * delete_expired_records ?jobKey=delete_expired_records
`;

type QueuedTasks = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name], helpers: JobHelpers) => Promise<void>;
};

function createQueuedTasks(dependencies: Dependencies): QueuedTasks {
  return {
    send_mail: (payload, { logger }) =>
      sendNotificationMail(dependencies, payload).catch((error: unknown) => {
        if (!(error instanceof RecipientRejectedError)) throw error;
        logger.warn(`Mail for notification ${payload.notificationId}: ${error.message}`);
      }),
    send_push: (payload) => sendPushMessage(dependencies, payload),
    check_push_receipt: (payload) => checkPushReceipt(dependencies, payload),
    async delete_photos({ photoIds }) {
      for (const photoId of photoIds) await dependencies.photoStore.delete(photoId);
    },
  };
}

/** Every task may run more than once for the same job. */
export function createTaskList(dependencies: Dependencies): TaskList {
  const scheduledTasks = Object.entries(SCHEDULED_TASKS).map(
    ([name, runTask]) => [name, () => runTask(dependencies)] as const,
  );
  // `enqueueJob` guarantees the payload types, which graphile-worker declares as `unknown`.
  return { ...Object.fromEntries(scheduledTasks), ...createQueuedTasks(dependencies) } as TaskList;
}
