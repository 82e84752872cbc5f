import type { Permission } from './permission';
import type { Unsubscribe } from './subscription';

export interface Position {
  lat: number;
  lng: number;
}

export interface LocationAdapter {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Rejects when location services are off. Without a signal it may never settle. */
  getCurrentPosition(): Promise<Position>;
  /** Requires the permission. Reports positions while the app is in the foreground. */
  watchPosition(listener: (position: Position) => void, onError: () => void): Unsubscribe;
}
