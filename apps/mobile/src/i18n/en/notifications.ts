import type { notifications as german } from '../de/notifications';

export const notifications: typeof german = {
  title: 'Notifications',
  labelWithUnread: 'Notifications, {{count}} unread',
  unread: 'Unread',
  channelName: 'Bookings',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications',
  emptyMessage: 'Updates on your bookings will show up here.',
  signInTitle: 'Never miss a reply',
  signInMessage: 'Sign in to get updates on your bookings.',
  pushOff: 'Push notifications are off. You’ll still get emails.',
  enablePush: 'Turn on',
};
