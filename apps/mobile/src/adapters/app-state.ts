import { AppState } from 'react-native';

import type { Unsubscribe } from './subscription';

export interface AppStateAdapter {
  /** Reports each change between foreground and background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export const systemAppState: AppStateAdapter = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
