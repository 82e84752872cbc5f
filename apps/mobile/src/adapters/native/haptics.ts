import * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '../haptics';

const FEEDBACK_PLAYERS = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  play(feedback) {
    void FEEDBACK_PLAYERS[feedback]();
  },
};
