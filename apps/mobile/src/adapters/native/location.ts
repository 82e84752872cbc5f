import * as Location from 'expo-location';

import type { LocationAdapter, Position } from '../location';

const MAX_CACHED_POSITION_AGE_MS = 60_000;
const REQUIRED_ACCURACY_METERS = 100;
const WATCH_DISTANCE_INTERVAL_METERS = 20;

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const nativeLocation: LocationAdapter = {
  getPermission: () => Location.getForegroundPermissionsAsync(),

  requestPermission: () => Location.requestForegroundPermissionsAsync(),

  async getCurrentPosition() {
    // A new fix takes seconds, so a recent one from the system's cache comes first.
    const cachedLocation = await Location.getLastKnownPositionAsync({
      maxAge: MAX_CACHED_POSITION_AGE_MS,
      requiredAccuracy: REQUIRED_ACCURACY_METERS,
    });
    if (cachedLocation) return toPosition(cachedLocation);

    const location = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Otherwise Android prompts for Google's location accuracy service on every request.
      mayShowUserSettingsDialog: false,
    });
    return toPosition(location);
  },

  watchPosition(listener, onError) {
    const pendingSubscription = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: WATCH_DISTANCE_INTERVAL_METERS },
      (location) => listener(toPosition(location)),
    ).catch(onError);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
