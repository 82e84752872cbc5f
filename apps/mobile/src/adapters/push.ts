import type { Permission } from './permission';
import type { Unsubscribe } from './subscription';

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushAdapter {
  getPermission(): Promise<Permission>;
  /** `channelName` labels the notification channel in Android's settings. */
  requestPermission(channelName: string): Promise<Permission>;
  /** Null in a build without an EAS project. Rejects when Expo's service is unreachable. */
  getRegistration(): Promise<PushRegistration | null>;
  /** Reports each tapped notification's `data`, including the tap that started the app. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): Unsubscribe;
}
