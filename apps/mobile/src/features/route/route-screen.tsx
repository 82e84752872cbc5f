import { type ReactElement, useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/offline-banner';
import { Column } from '@/components/stack';

import { NavigationBanner } from './navigation-banner';
import { RouteChips } from './route-chips';
import { RouteMap } from './route-map';
import { RouteResults } from './route-results';
import { RouteSheet, type SheetSize } from './route-sheet';
import { RouteSummary } from './route-summary';
import { useRoutePlanner } from './use-route-planner';
import { WaypointPanel } from './waypoint-panel';
import { WaypointPicker } from './waypoint-picker';
import { applyWaypointEdit, type Waypoint, type WaypointEdit } from './waypoints';

const HALF_SHEET_RATIO = 0.48;

export function RouteScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const planner = useRoutePlanner();
  const [panelHeight, setPanelHeight] = useState(0);
  const [sheetHeaderHeight, setSheetHeaderHeight] = useState(0);
  const [selectedId, setSelectedId] = useState<string>();
  const [sheetSize, setSheetSize] = useState<SheetSize>('half');
  const sheetHeights = {
    collapsed: sheetHeaderHeight + insets.bottom,
    half: Math.round(height * HALF_SHEET_RATIO),
    expanded: height - insets.top,
  };
  const route = planner.routeQuery.data;
  const { settings, waypointEdit, setWaypointEdit } = planner;
  const { waypoints } = settings;

  const selectVenue = useCallback((venueId: string | undefined) => {
    setSelectedId(venueId);
    if (venueId) setSheetSize('half');
  }, []);

  function selectWaypoint(edit: WaypointEdit, waypoint: Waypoint): void {
    setWaypointEdit(null);
    planner.updateSettings({ waypoints: applyWaypointEdit(waypoints, edit, waypoint) });
  }

  return (
    <View style={{ flex: 1 }}>
      <RouteMap
        planner={planner}
        topInset={panelHeight}
        bottomInset={Math.min(sheetHeights[sheetSize], sheetHeights.half)}
        selectedId={selectedId}
        onSelect={selectVenue}
      />
      <View
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        style={{ paddingTop: insets.top, pointerEvents: 'box-none' }}
      >
        <OfflineBanner />
        {planner.navigation.progress ? (
          <NavigationBanner destination={waypoints.at(-1)} />
        ) : (
          <WaypointPanel
            waypoints={waypoints}
            onEdit={setWaypointEdit}
            onChange={(nextWaypoints) => planner.updateSettings({ waypoints: nextWaypoints })}
          />
        )}
      </View>
      <RouteSheet
        heights={sheetHeights}
        size={sheetSize}
        onSizeChange={setSheetSize}
        onHeaderHeightChange={setSheetHeaderHeight}
        header={
          <Column gap="xs">
            {route && (
              <RouteSummary
                route={route}
                venueCount={planner.venuesQuery.data?.length}
                navigation={planner.navigation}
              />
            )}
            <RouteChips {...planner} />
          </Column>
        }
      >
        <RouteResults
          planner={planner}
          selectedId={selectedId}
          onShowAll={() => setSelectedId(undefined)}
        />
      </RouteSheet>
      {waypointEdit && (
        <WaypointPicker
          role={waypointEdit.role}
          onSelect={(waypoint) => selectWaypoint(waypointEdit, waypoint)}
          onClose={() => setWaypointEdit(null)}
        />
      )}
    </View>
  );
}
