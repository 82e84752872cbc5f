import { type Coordinates, getDistanceMeters } from '@restaurant-finder/domain';

import type { Adapters } from '@/adapters/adapters';

import type { Stores } from './stores';

const POSITION_TIMEOUT_MS = 5000;
/** Smaller movements are within the accuracy of a fix, and would only reload lists. */
const MIN_MOVEMENT_METERS = 30;

export interface Locator {
  /** Reads the permission without prompting, and the position if it is granted. */
  refreshPosition(): Promise<void>;
  /** Shows the system prompt, or Settings where it is no longer shown. Resolves to the grant. */
  requestAccess(): Promise<boolean>;
}

export function createLocator({ location, clock, links }: Adapters, stores: Stores): Locator {
  function markUnavailable(): void {
    stores.location.setState({ status: 'unavailable' });
  }

  function storePosition(position: Coordinates): void {
    const { lastPosition } = stores.settings.getState();
    if (!lastPosition || getDistanceMeters(lastPosition, position) >= MIN_MOVEMENT_METERS) {
      stores.settings.setState({ lastPosition: position });
    }
    stores.location.setState({ status: 'available' });
  }

  async function refreshPosition(): Promise<void> {
    const permission = await location.getPermission();
    const wasGranted = stores.location.getState().permission?.status === 'granted';
    if (permission.status !== 'granted') {
      stores.settings.setState({ lastPosition: null });
      stores.location.setState({ permission, status: 'unavailable' });
      return;
    }
    stores.location.setState(wasGranted ? { permission } : { permission, status: 'locating' });
    // A position that arrives after the timeout is still used.
    const cancelTimeout = clock.scheduleTimeout(markUnavailable, POSITION_TIMEOUT_MS);
    await location.getCurrentPosition().then(storePosition, markUnavailable);
    cancelTimeout();
  }

  async function requestAccess(): Promise<boolean> {
    const { status, canAskAgain } = await location.getPermission();
    if (status === 'denied' && !canAskAgain) {
      await links.openSettings();
      return false;
    }
    const permission = await location.requestPermission();
    void refreshPosition();
    return permission.status === 'granted';
  }

  return { refreshPosition, requestAccess };
}
