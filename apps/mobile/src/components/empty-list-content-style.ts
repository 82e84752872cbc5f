import type { ViewStyle } from 'react-native';

/** Makes a `LegendList`'s content a column of the list's height, in which an `EmptyState` centres. */
export const emptyListContentStyle: ViewStyle = {
  flexGrow: 1,
  display: 'flex',
  flexDirection: 'column',
};
