import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Adapters } from '../adapters';
import { systemAppState } from '../app-state';
import { systemClock } from '../clock';
import { nativeAlert } from './alert';
import { nativeCalendar } from './calendar';
import { createNativeConnectivity } from './connectivity';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { nativeKeepAwake } from './keep-awake';
import { nativeLinks } from './links';
import { nativeLocale } from './locale';
import { nativeLocation } from './location';
import { NativeMapView } from './map-view';
import { nativePhotoPicker } from './photo-picker';
import { createNativePush } from './push';
import { nativeSecureStorage } from './secure-storage';
import { NativeTimePicker } from './time-picker';
import { nativeToast } from './toast';
import { nativeUploader } from './uploader';

interface NativeAdapterOptions {
  apiUrl: string;
  easProjectId: string | undefined;
}

export function createNativeAdapters({ apiUrl, easProjectId }: NativeAdapterOptions): Adapters {
  return {
    alert: nativeAlert,
    appState: systemAppState,
    calendar: nativeCalendar,
    clock: systemClock,
    connectivity: createNativeConnectivity(apiUrl),
    createId: randomUUID,
    fetch,
    files: nativeFiles,
    haptics: nativeHaptics,
    keepAwake: nativeKeepAwake,
    links: nativeLinks,
    locale: nativeLocale,
    location: nativeLocation,
    MapView: NativeMapView,
    photoPicker: nativePhotoPicker,
    push: createNativePush(easProjectId),
    secureStorage: nativeSecureStorage,
    storage: AsyncStorage,
    TimePicker: NativeTimePicker,
    toast: nativeToast,
    uploader: nativeUploader,
    WebSocket,
  };
}
