export interface Credit {
  name: string;
  licence: string;
  url: string;
  descriptionKey?: 'osm' | 'tiles' | 'geoNames' | 'destatis' | 'stations';
}

const CC_BY_URL = 'https://creativecommons.org/licenses/by/4.0/';

export const CREDITS: Record<'data' | 'design' | 'software', Credit[]> = {
  data: [
    {
      name: 'OpenStreetMap',
      licence: 'ODbL 1.0',
      url: 'https://www.openstreetmap.org/copyright',
      descriptionKey: 'osm',
    },
    {
      name: 'OpenFreeMap, OpenMapTiles',
      licence: 'CC BY 4.0',
      url: 'https://openfreemap.org',
      descriptionKey: 'tiles',
    },
    {
      name: 'GeoNames',
      licence: 'CC BY 4.0',
      url: 'https://www.geonames.org',
      descriptionKey: 'geoNames',
    },
    { name: 'Destatis', licence: 'CC BY 4.0', url: CC_BY_URL, descriptionKey: 'destatis' },
    { name: 'DB InfraGO', licence: 'CC BY 4.0', url: CC_BY_URL, descriptionKey: 'stations' },
  ],
  design: [
    {
      name: 'Microsoft Fluent Emoji',
      licence: 'MIT',
      url: 'https://github.com/microsoft/fluentui-emoji',
    },
    { name: 'Lucide', licence: 'ISC', url: 'https://lucide.dev/license' },
    { name: 'Figtree', licence: 'OFL 1.1', url: 'https://github.com/erikdkennedy/figtree' },
  ],
  software: [
    {
      name: 'React, React Native',
      licence: 'MIT',
      url: 'https://github.com/facebook/react-native',
    },
    { name: 'Expo', licence: 'MIT', url: 'https://github.com/expo/expo' },
    {
      name: 'MapLibre Native',
      licence: 'BSD-2-Clause',
      url: 'https://github.com/maplibre/maplibre-native',
    },
    {
      name: 'Reanimated, Gesture Handler, Screens',
      licence: 'MIT',
      url: 'https://github.com/software-mansion',
    },
    { name: 'TanStack Query', licence: 'MIT', url: 'https://github.com/TanStack/query' },
    { name: 'oRPC', licence: 'MIT', url: 'https://orpc.dev' },
    { name: 'ArkType', licence: 'MIT', url: 'https://github.com/arktypeio/arktype' },
    { name: 'Legend List', licence: 'MIT', url: 'https://github.com/LegendApp/legend-list' },
    {
      name: 'React Hook Form',
      licence: 'MIT',
      url: 'https://github.com/react-hook-form/react-hook-form',
    },
    { name: 'i18next', licence: 'MIT', url: 'https://github.com/i18next/i18next' },
    {
      name: 'libphonenumber-js',
      licence: 'MIT',
      url: 'https://gitlab.com/catamphetamine/libphonenumber-js',
    },
  ],
};
