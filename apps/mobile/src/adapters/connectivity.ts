import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /** Reports whether the server is reachable: once soon after subscribing, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
