import { useStore } from 'zustand';

import { useServices } from './services';
import type { Settings } from './stores';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useServices().stores;
  const value = useStore(settings, (state) => state[key]);
  return [value, (nextValue) => settings.setState({ [key]: nextValue })];
}
