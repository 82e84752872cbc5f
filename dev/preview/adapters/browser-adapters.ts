import type { Adapters } from '@/adapters/adapters';
import { systemAppState } from '@/adapters/app-state';
import { systemClock } from '@/adapters/clock';

import { createFakeLocation } from '../../fake-adapters/fake-location';
import { createFakePush } from '../../fake-adapters/fake-push';
import type { PreviewSettings } from '../preview-settings';
import { browserConnectivity } from './connectivity';
import { browserFiles, browserPhotoPicker } from './files';
import { browserLinks } from './links';
import { BrowserMapView } from './map-view';
import { createBrowserStorage } from './storage';
import { BrowserTimePicker } from './time-picker';
import { browserToast } from './toast';
import { browserUploader } from './uploader';

export function createBrowserAdapters(settings: PreviewSettings): Adapters {
  const { locationPermission, pushPermission, position, fixedTime } = settings;
  const push = createFakePush(null);
  push.setPermissionStatus(pushPermission);
  return {
    alert: {
      confirm: async ({ title, message = '' }) => window.confirm(`${title}\n\n${message}`),
    },
    appState: systemAppState,
    calendar: {
      async addEvent({ title }) {
        browserToast.show(`Calendar form: ${title}`, 'info');
        return 'presented';
      },
    },
    clock: fixedTime ? { ...systemClock, now: () => new Date(fixedTime) } : systemClock,
    connectivity: browserConnectivity,
    createId: () => crypto.randomUUID(),
    fetch: window.fetch.bind(window),
    files: browserFiles,
    haptics: { play() {} },
    keepAwake: { activate: () => () => {} },
    links: browserLinks,
    locale: { getLanguageTags: () => [...navigator.languages] },
    location: createFakeLocation({ permission: locationPermission, position }),
    MapView: BrowserMapView,
    photoPicker: browserPhotoPicker,
    push,
    secureStorage: createBrowserStorage('secure'),
    storage: createBrowserStorage('storage'),
    TimePicker: BrowserTimePicker,
    toast: browserToast,
    uploader: browserUploader,
    WebSocket,
  };
}
