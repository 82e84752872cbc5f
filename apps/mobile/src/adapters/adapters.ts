import type { ComponentType } from 'react';

import type { AlertAdapter } from './alert';
import type { AppStateAdapter } from './app-state';
import type { CalendarAdapter } from './calendar';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keep-awake';
import type { Links } from './links';
import type { LocaleAdapter } from './locale';
import type { LocationAdapter } from './location';
import type { MapViewProps } from './map-view';
import type { PhotoPicker } from './photo-picker';
import type { PushAdapter } from './push';
import type { KeyValueStorage } from './storage';
import type { TimePickerProps } from './time-picker';
import type { Toast } from './toast';
import type { Uploader } from './uploader';

/** Everything that the app needs from the device. An entry point chooses the implementations. */
export interface Adapters {
  alert: AlertAdapter;
  appState: AppStateAdapter;
  calendar: CalendarAdapter;
  clock: Clock;
  connectivity: Connectivity;
  /** Returns a random UUID. */
  createId: () => string;
  fetch: typeof fetch;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: Links;
  locale: LocaleAdapter;
  location: LocationAdapter;
  MapView: ComponentType<MapViewProps>;
  photoPicker: PhotoPicker;
  push: PushAdapter;
  /** For secrets. Keys may contain only letters, digits, ".", "-" and "_". */
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  TimePicker: ComponentType<TimePickerProps>;
  toast: Toast;
  uploader: Uploader;
  WebSocket: typeof WebSocket;
}
