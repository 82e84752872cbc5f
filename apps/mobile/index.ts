import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { createNativeAdapters } from '@/adapters/native/native-adapters';
import { AppRoot } from '@/app-root';
import { DEFAULT_MAP_STYLE_URLS } from '@/default-map-style-urls';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const easProjectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
const adapters = createNativeAdapters({ apiUrl, easProjectId });

const config = {
  apiUrl,
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  mapStyleUrls: {
    light: process.env.EXPO_PUBLIC_MAP_STYLE_LIGHT_URL ?? DEFAULT_MAP_STYLE_URLS.light,
    dark: process.env.EXPO_PUBLIC_MAP_STYLE_DARK_URL ?? DEFAULT_MAP_STYLE_URLS.dark,
  },
};

registerRootComponent(() => createElement(AppRoot, { adapters, config }));
