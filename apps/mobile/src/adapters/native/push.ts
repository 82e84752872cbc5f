import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushAdapter } from '../push';

/** Must equal the expo-notifications plugin's `defaultChannel` in the app config. */
const ANDROID_CHANNEL_ID = 'default';

export function createNativePush(easProjectId: string | undefined): PushAdapter {
  return {
    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 and later report "denied" before the first prompt too.
      return { status: status === 'denied' && canAskAgain ? 'undetermined' : status, canAskAgain };
    },

    async requestPermission(channelName) {
      // Android shows its prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      return Notifications.requestPermissionsAsync();
    },

    async getRegistration() {
      if (!easProjectId) return null;
      const { data } = await Notifications.getExpoPushTokenAsync({ projectId: easProjectId });
      return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    subscribeToTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        // The stored response would otherwise be reported again to the next subscriber.
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data ?? {});
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
