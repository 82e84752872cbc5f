import type { BookingChange, BookingStatus } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { toneColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { STATUS_APPEARANCES } from '../booking-status-badge';

function getChangeKey({
  status,
  actor,
}: BookingChange): BookingStatus | 'confirmedInstantly' | 'cancelledByGuest' {
  if (status === 'confirmed' && actor === 'system') return 'confirmedInstantly';
  if (status === 'cancelled' && actor === 'guest') return 'cancelledByGuest';
  return status;
}

export function BookingHistory({ history }: { history: BookingChange[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInstant } = useFormat();
  return (
    <Column>
      {history.map((change, index) => {
        const { icon, tone } = STATUS_APPEARANCES[change.status];
        const isLatest = index === history.length - 1;
        return (
          <Row key={change.status} accessible gap="md" align="stretch">
            <Column align="center">
              <Icon icon={icon} color={isLatest ? toneColors[tone].foreground : 'textSecondary'} />
              {!isLatest && <View style={styles.line} />}
            </Column>
            <Column isFlexible style={!isLatest && styles.entry}>
              <Text variant="secondaryStrong">{t(`booking.history.${getChangeKey(change)}`)}</Text>
              <Text variant="secondary" color="textSecondary">
                {formatInstant(change.changedAt)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  line: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  entry: { paddingBottom: spacing.md },
}));
