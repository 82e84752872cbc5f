import type {
  Coordinates,
  Locale,
  TownWithVenueCount,
  User,
  VenueFilter,
  VenueSummary,
} from '@restaurant-finder/domain';
import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '@/adapters/adapters';
import type { Permission } from '@/adapters/permission';

import { loadPersistedStore } from './persisted-store';

export type Units = 'kilometers' | 'miles';

export interface Settings {
  language: Locale | 'device';
  units: Units;
  /** False selects "Near me", for which the active town is only the fallback. */
  prefersTown: boolean;
  recentSearches: string[];
  /** Lets Discover show its cached list before the device has a position. Never leaves the device. */
  lastPosition: Coordinates | null;
}

export interface SessionState {
  session: { token: string; user: User } | null;
  /** The server ended the last session; the user did not sign out. */
  hasExpired: boolean;
  /** The tokens of sessions that were signed out, and that the server has not yet ended. */
  tokensToRevoke: string[];
}

export interface BadgeCounts {
  unreadCount: number;
  /** The booking requests that the user has to answer as an operator. */
  openRequestCount: number;
}

/** `ownerId` is the user whose server copy this mirrors, or null for items not yet merged. */
export interface SyncedList<Item> {
  ownerId: string | null;
  items: Item[];
}

export interface TownList extends SyncedList<TownWithVenueCount> {
  activeTownId: string | null;
}

export interface LocationState {
  /** Null until the system has answered. */
  permission: Permission | null;
  status: 'locating' | 'available' | 'unavailable';
}

export interface ConnectionState {
  isOnline: boolean;
  /** False from a slow or failed read until the next response. */
  isServerResponsive: boolean;
}

/** Without `radiusKm`, a search covers the selected town or the default radius. */
export type SearchFilter = VenueFilter & { radiusKm?: number };

export interface Stores {
  settings: StoreApi<Settings>;
  session: StoreApi<SessionState>;
  favourites: StoreApi<SyncedList<VenueSummary>>;
  towns: StoreApi<TownList>;
  badges: StoreApi<BadgeCounts>;
  location: StoreApi<LocationState>;
  connection: StoreApi<ConnectionState>;
  filter: StoreApi<SearchFilter>;
  time: StoreApi<{ now: Date }>;
}

export const NO_FAVOURITES: SyncedList<VenueSummary> = { ownerId: null, items: [] };
export const NO_TOWNS: TownList = { ownerId: null, items: [], activeTownId: null };
export const NO_BADGES: BadgeCounts = { unreadCount: 0, openRequestCount: 0 };

const NO_SESSION: SessionState = { session: null, hasExpired: false, tokensToRevoke: [] };

const DEFAULT_SETTINGS: Settings = {
  language: 'device',
  units: 'kilometers',
  prefersTown: false,
  recentSearches: [],
  lastPosition: null,
};

export async function loadStores({ storage, secureStorage, clock }: Adapters): Promise<Stores> {
  const [settings, session, favourites, towns, badges] = await Promise.all([
    loadPersistedStore(storage, 'settings', DEFAULT_SETTINGS),
    loadPersistedStore(secureStorage, 'session', NO_SESSION),
    loadPersistedStore(storage, 'favourites', NO_FAVOURITES),
    loadPersistedStore(storage, 'towns', NO_TOWNS),
    loadPersistedStore(storage, 'badges', NO_BADGES),
  ]);
  return {
    settings,
    session,
    favourites,
    towns,
    badges,
    location: createStore<LocationState>(() => ({ permission: null, status: 'locating' })),
    connection: createStore<ConnectionState>(() => ({ isOnline: true, isServerResponsive: true })),
    filter: createStore<SearchFilter>(() => ({})),
    time: createStore(() => ({ now: clock.now() })),
  };
}
