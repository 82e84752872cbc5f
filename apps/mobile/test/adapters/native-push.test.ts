import * as Notifications from 'expo-notifications';

import { createNativePush } from '@/adapters/native/push';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const notifications = Notifications as unknown as Record<string, jest.Mock>;

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('with canAskAgain %s, the system status "denied" is %s', async (canAskAgain, status) => {
  notifications.getPermissionsAsync!.mockResolvedValue({ status: 'denied', canAskAgain });

  expect(await createNativePush('project').getPermission()).toEqual({ status, canAskAgain });
});

test('reports the tap that started the app', () => {
  const data = { bookingId: 'booking' };
  notifications.getLastNotificationResponse!.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  createNativePush('project').subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[data]]);
});

test('has no registration in a build without an EAS project', async () => {
  expect(await createNativePush(undefined).getRegistration()).toBeNull();
});
