import type { Permission } from '@/adapters/permission';
import type { PushAdapter, PushRegistration } from '@/adapters/push';

import { createEmitter } from './create-emitter';
import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakePush extends PushAdapter, FakePermission {
  requestPermission(): Promise<Permission>;
  /** A tap while the app is closed is reported to the next subscriber, as on a cold start. */
  tapNotification(data: Record<string, unknown>): void;
}

export function createFakePush(registration: PushRegistration | null): FakePush {
  const taps = createEmitter<Record<string, unknown>>();
  let unreportedTap: Record<string, unknown> | null = null;

  return {
    ...createFakePermission('undetermined'),
    getRegistration: async () => registration,
    subscribeToTaps(listener) {
      function reportTap(data: Record<string, unknown>): void {
        unreportedTap = null;
        listener(data);
      }
      if (unreportedTap) reportTap(unreportedTap);
      return taps.subscribe(reportTap);
    },
    tapNotification(data) {
      unreportedTap = data;
      taps.emit(data);
    },
  };
}
