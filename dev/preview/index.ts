import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app-root';
import { DEFAULT_MAP_STYLE_URLS } from '@/default-map-style-urls';

import { createBrowserAdapters } from './adapters/browser-adapters';
import type { PreviewSettings } from './preview-settings';

const HEIDELBERG = { lat: 49.4094, lng: 8.6942 };

const settings: PreviewSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  mapStyleUrls: {
    light: process.env.EXPO_PUBLIC_MAP_STYLE_LIGHT_URL ?? DEFAULT_MAP_STYLE_URLS.light,
    dark: process.env.EXPO_PUBLIC_MAP_STYLE_DARK_URL ?? DEFAULT_MAP_STYLE_URLS.dark,
  },
  locationPermission: 'granted',
  pushPermission: 'undetermined',
  position: HEIDELBERG,
  ...globalThis.previewSettings,
};

const adapters = createBrowserAdapters(settings);
const { apiUrl, mapStyleUrls } = settings;
const config = { apiUrl, mapStyleUrls, appVersion: 'preview' };

registerRootComponent(() => createElement(AppRoot, { adapters, config }));
