import { signedInApi } from '../api/implementers';
import {
  listNotifications,
  markNotificationsRead,
  registerPushToken,
} from './notification-operations';

const { notifications } = signedInApi;

export const notificationHandlers = {
  list: notifications.list.handler(({ context, input }) =>
    listNotifications(context.dependencies, context.user, input.cursor),
  ),
  markRead: notifications.markRead.handler(({ context, input }) =>
    markNotificationsRead(context.dependencies, context.user, input),
  ),
  registerPushToken: notifications.registerPushToken.handler(({ context, input }) =>
    registerPushToken(context.dependencies, context.sessionId, input),
  ),
};
