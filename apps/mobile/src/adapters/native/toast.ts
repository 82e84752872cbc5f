import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Toast } from '../toast';

const PRESETS = { success: 'done', error: 'error', info: 'none' } as const;
const DURATION_SECONDS = 3;

export const nativeToast: Toast = {
  show(message, kind) {
    // Android shows only `title`.
    toast({ title: message, preset: PRESETS[kind], duration: DURATION_SECONDS });
    // TalkBack reads Android's toasts; VoiceOver does not read burnt's overlay.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  },
};
