import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { UserNotification } from '../schemas/notification';
import { Cursor, Id, pageOf } from '../schemas/primitives';

export const NotificationPage = pageOf(UserNotification).merge({ unreadCount: 'number' });
export type NotificationPage = typeof NotificationPage.infer;

export const NotificationSelection = type({
  'ids?': Id.array().atMostLength(100),
  'bookingId?': Id,
});
export type NotificationSelection = typeof NotificationSelection.infer;

export const PushRegistration = type({
  token: type(/^Expo(?:nent)?PushToken\[[\w-]{1,100}\]$/).as<string>(),
  platform: "'ios' | 'android'",
});
export type PushRegistration = typeof PushRegistration.infer;

export const notificationsContract = {
  list: oc
    .route({ method: 'GET', path: '/notifications', summary: 'List notifications, newest first' })
    .input(type({ 'cursor?': Cursor }))
    .output(NotificationPage),
  markRead: oc
    .route({
      method: 'POST',
      path: '/notifications/read',
      summary: 'Mark the selected notifications as read; an empty selection marks all',
    })
    .input(NotificationSelection)
    .output(type({ unreadCount: 'number' })),
  registerPushToken: oc
    .route({ method: 'PUT', path: '/push-token', summary: "Set the session's Expo push token" })
    .input(PushRegistration),
};
