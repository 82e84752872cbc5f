import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/theme/use-theme';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const colors = useColors();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.border }} />;
}
