import { alert, toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Toast } from '../toast';

const DURATION_SECONDS = 3;
/** The iOS toast truncates its title to one short line. */
const MAX_IOS_TOAST_LENGTH = 26;

const TOAST_PRESETS = { success: 'done', error: 'error', info: 'none' } as const;

const ALERT_ICONS = {
  success: { preset: 'done' },
  error: { preset: 'error' },
  info: { preset: 'custom', icon: { ios: { name: 'info.circle', color: '#8E8E93' } } },
} as const;

export const nativeToast: Toast = {
  show(message, kind) {
    // Android shows only `title`.
    const options = { title: message, duration: DURATION_SECONDS };
    if (Platform.OS === 'ios' && message.length > MAX_IOS_TOAST_LENGTH) {
      alert({ ...options, ...ALERT_ICONS[kind], shouldDismissByTap: true });
    } else {
      toast({ ...options, preset: TOAST_PRESETS[kind] });
    }
    // TalkBack reads Android's toasts; VoiceOver does not read burnt's overlays.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  },
};
