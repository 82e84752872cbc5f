import type { LocationAdapter, Position } from '@/adapters/location';
import type { Permission } from '@/adapters/permission';

import { createEmitter } from './create-emitter';
import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakeLocation extends LocationAdapter, FakePermission {
  requestPermission(): Promise<Permission>;
  moveTo(position: Position): void;
}

export interface FakeLocationOptions {
  permission: Permission['status'];
  /** With null, no position arrives until `moveTo` is called. */
  position: Position | null;
}

export function createFakeLocation(options: FakeLocationOptions): FakeLocation {
  const positions = createEmitter<Position>();
  let position = options.position;

  return {
    ...createFakePermission(options.permission),
    getCurrentPosition: async () => position ?? new Promise(positions.subscribe),
    watchPosition(listener) {
      if (position) listener(position);
      return positions.subscribe(listener);
    },
    moveTo(nextPosition) {
      position = nextPosition;
      positions.emit(nextPosition);
    },
  };
}
