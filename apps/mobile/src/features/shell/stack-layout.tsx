import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function StackLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
