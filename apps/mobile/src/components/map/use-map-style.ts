import { useMemo } from 'react';

import type { MapStyle } from '@/adapters/map-view';
import { useRemoteMapStyle } from '@/api/map-style';
import { useServices } from '@/state/services';
import { useScheme } from '@/theme/use-theme';

import { mapColors } from './map-colors';

function createPlainStyle(color: string): MapStyle {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'background', type: 'background', paint: { 'background-color': color } }],
  };
}

/**
 * Returns a grey inline style until the remote one has been fetched. Given a URL that fails,
 * MapLibre Native would never attach the sources, and so draw no pin.
 */
export function useMapStyle(): MapStyle {
  const scheme = useScheme();
  const remoteStyle = useRemoteMapStyle(useServices().config.mapStyleUrls[scheme]);
  return useMemo(
    () => remoteStyle ?? createPlainStyle(mapColors[scheme].background),
    [remoteStyle, scheme],
  );
}
