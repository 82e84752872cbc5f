import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/badge';
import { Notice } from '@/components/notice';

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

export function HiddenNotice({ hiddenReason }: HiddenContentProps): ReactElement | null {
  const { t } = useTranslation();
  return hiddenReason ? (
    <Notice
      tone="danger"
      icon={EyeOff}
      message={t('operator.hiddenNotice', { reason: hiddenReason })}
    />
  ) : null;
}
