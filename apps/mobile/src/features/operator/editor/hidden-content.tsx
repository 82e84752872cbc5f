import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Notice } from '@/components/notice';
import { Column } from '@/components/stack';
import { TextButton } from '@/components/text-button';

/** `hiddenReason` is null for content that no moderator has hidden. */
interface HiddenContentProps {
  hiddenReason: string | null | undefined;
}

export function HiddenBadge({ hiddenReason }: HiddenContentProps): ReactElement | null {
  const { t } = useTranslation();
  return hiddenReason ? (
    <Badge tone="danger" icon={EyeOff} label={t('operator.status.hidden')} />
  ) : null;
}

interface HiddenNoticeProps extends HiddenContentProps {
  /** Closes a modal that would otherwise cover the feedback form. */
  onNavigate?: () => void;
}

export function HiddenNotice({ hiddenReason, onNavigate }: HiddenNoticeProps): ReactElement | null {
  const { t } = useTranslation();

  function openFeedback(): void {
    onNavigate?.();
    router.navigate('/settings/feedback');
  }

  return hiddenReason ? (
    <Column>
      <Notice
        tone="danger"
        icon={EyeOff}
        message={t('operator.hiddenNotice', { reason: hiddenReason })}
      />
      <TextButton
        icon={MessageCircle}
        color="text"
        label={t('operator.requestReview')}
        onPress={openFeedback}
      />
    </Column>
  ) : null;
}
