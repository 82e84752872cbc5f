import { randomUUID } from 'node:crypto';

import type { Adapters } from '@/adapters/adapters';
import type { Position } from '@/adapters/location';
import type { Permission } from '@/adapters/permission';

import { createEmitter } from '../../../../../dev/fake-adapters/create-emitter';
import { createFakeLocation } from '../../../../../dev/fake-adapters/fake-location';
import { createFakePush } from '../../../../../dev/fake-adapters/fake-push';
import { createFakeClock } from './fake-clock';
import { FakeMapView } from './fake-map-view';
import { createFakeNetwork } from './fake-network';
import { createFakeStorage } from './fake-storage';
import { FakeTimePicker } from './fake-time-picker';
import { createFakeUploader } from './fake-uploader';

export interface DeviceOptions {
  now: Date;
  languageTag: string;
  locationPermission: Permission['status'];
  /** With null, no position arrives. */
  position: Position | null;
}

function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    activate() {
      keepAwake.isActive = true;
      return () => void (keepAwake.isActive = false);
    },
  };
  return keepAwake;
}

export function createFakeDevice({
  now,
  languageTag,
  locationPermission,
  position,
}: DeviceOptions) {
  const network = createFakeNetwork();
  const adapters = {
    alert: { confirm: jest.fn().mockResolvedValue(true) },
    appState: createEmitter<boolean>(),
    calendar: { addEvent: jest.fn().mockResolvedValue('presented') },
    clock: createFakeClock(now),
    connectivity: network.connectivity,
    createId: () => randomUUID(),
    fetch: network.fetch,
    files: {
      pickTextFile: jest.fn().mockResolvedValue(null),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { play: jest.fn() },
    keepAwake: createFakeKeepAwake(),
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      callPhoneNumber: jest.fn().mockResolvedValue(undefined),
      openDirections: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    locale: { getLanguageTags: () => [languageTag] },
    location: createFakeLocation({ permission: locationPermission, position }),
    MapView: FakeMapView,
    photoPicker: { pickPhotos: jest.fn().mockResolvedValue([]) },
    push: createFakePush({ token: `ExponentPushToken[${randomUUID()}]`, platform: 'ios' }),
    secureStorage: createFakeStorage(),
    storage: createFakeStorage(),
    TimePicker: FakeTimePicker,
    toast: { show: jest.fn() },
    uploader: createFakeUploader(network.fetch),
    WebSocket: network.WebSocket,
  } satisfies Adapters;
  return { ...adapters, network };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
