import {
  addDays,
  type BookableVenue,
  countDaysBetween,
  getBerlinDate,
  getWeekday,
  MAX_ADVANCE_DAYS,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';
import { spacing } from '@/theme/tokens';

import { getBookableSlots } from './booking-values';
import { ChoiceTile } from './choice-tile';

const VISIBLE_DAY_COUNT = 4;
const STRIP_DAY_COUNT = 14;

interface DateStripProps {
  venue: BookableVenue;
  /** The strip starts so that this date is visible without scrolling. */
  anchorDate: string | null;
  selectedDate: string | null;
  onSelect: (date: string) => void;
}

export function DateStrip({
  venue,
  anchorDate,
  selectedDate,
  onSelect,
}: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatDate } = useFormat();
  const now = useNow();
  const today = getBerlinDate(now);
  const isAnchorNear =
    anchorDate === null || countDaysBetween(today, anchorDate) < VISIBLE_DAY_COUNT;
  const firstDate = isAnchorNear ? today : addDays(anchorDate, -1);
  const dates = Array.from({ length: STRIP_DAY_COUNT }, (_, index) =>
    addDays(firstDate, index),
  ).filter((date) => countDaysBetween(today, date) <= MAX_ADVANCE_DAYS);

  function getCaption(date: string, isBookable: boolean): string {
    if (date === today) return t('common.today');
    if (venue.blockedDates.includes(date)) return t('booking.form.blockedDay');
    return isBookable ? formatWeekday(getWeekday(date), 'short') : t('booking.form.closedDay');
  }

  return (
    <ScrollView
      key={firstDate}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        const isBookable = getBookableSlots(venue, date, now).length > 0;
        return (
          <ChoiceTile
            key={date}
            aria-label={formatDate(date, 'long')}
            isSelected={isSelected}
            disabled={!isBookable}
            onPress={() => onSelect(date)}
            style={styles.tile}
          >
            <Text variant="label" color={isSelected ? 'background' : 'textSecondary'}>
              {getCaption(date, isBookable)}
            </Text>
            <Text variant="section" color={isSelected ? 'background' : 'text'} isTabular>
              {Number(date.slice(8))}
            </Text>
          </ChoiceTile>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen, gap: spacing.sm },
  tile: { minWidth: 56, minHeight: 64, padding: spacing.xs },
});
