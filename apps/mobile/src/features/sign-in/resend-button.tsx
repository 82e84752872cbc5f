import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from its first render, so that a delayed mail does not lead to the hourly code limit. */
export function ResendButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const [startTime] = useState(() => clock.now().getTime());
  const [elapsedMs, setElapsedMs] = useState(0);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(elapsedMs / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    return clock.scheduleTimeout(() => setElapsedMs(clock.now().getTime() - startTime), 1000);
  }, [clock, elapsedMs, isWaiting, startTime]);

  return (
    <Row style={{ minHeight: TOUCH_TARGET_SIZE }}>
      {isWaiting ? (
        <Text variant="secondary" color="textSecondary" isTabular>
          {t('signIn.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
        </Text>
      ) : (
        <TextButton label={t('signIn.resend')} onPress={onPress} />
      )}
    </Row>
  );
}
