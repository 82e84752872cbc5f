import CalendarX from 'lucide-react-native/icons/calendar-x';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { spacing } from '@/theme/tokens';

import { ChoiceTile } from './choice-tile';

const MIN_SLOT_WIDTH = 84;

interface TimeSlotsProps {
  times: string[];
  instantTimes: string[];
  selectedTime: string | null;
  onSelect: (time: string) => void;
}

export function TimeSlots({
  times,
  instantTimes,
  selectedTime,
  onSelect,
}: TimeSlotsProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor((width - 2 * spacing.lg) / (MIN_SLOT_WIDTH * Math.max(1, fontScale))),
  );
  if (times.length === 0)
    return <Notice tone="neutral" icon={CalendarX} message={t('booking.form.noSlots')} />;
  return (
    <>
      <Row role="radiogroup" isWrapping style={styles.grid}>
        {times.map((time) => {
          const isSelected = time === selectedTime;
          const isInstant = instantTimes.includes(time);
          return (
            <View
              key={time}
              style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
            >
              <ChoiceTile
                aria-label={isInstant ? t('booking.form.instantSlot', { time }) : time}
                isSelected={isSelected}
                onPress={() => onSelect(time)}
                style={styles.slot}
              >
                {isInstant && (
                  <Icon
                    icon={Zap}
                    size={10}
                    color={isSelected ? 'background' : 'success'}
                    isFilled
                  />
                )}
                <Text
                  variant="bodyStrong"
                  style={styles.time}
                  color={isSelected ? 'background' : 'text'}
                  isTabular
                >
                  {time}
                </Text>
              </ChoiceTile>
            </View>
          );
        })}
      </Row>
      {instantTimes.length > 0 && (
        <Row gap="sm">
          <Icon icon={Zap} size={14} color="success" isFilled />
          <Text variant="secondary" color="textSecondary">
            {t('booking.form.instantHint')}
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
  time: { fontSize: 15 },
  slot: { flexDirection: 'row', gap: 3 },
});
