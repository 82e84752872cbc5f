import {
  countDaysBetween,
  getBerlinDate,
  getOpeningStatus,
  getWeekday,
  type LocalDateTime,
  type OpeningHours,
} from '@restaurant-finder/domain';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';
import type { ColorName } from '@/theme/colors';

const DAYS_PER_WEEK = 7;

export interface OpeningLabel {
  /** "Open now" */
  status: string;
  color: ColorName;
  /** Follows `status` directly: " until 14:30". */
  detail: string;
  /** "again from 17:30" */
  reopening?: string;
}

/** Describes `hours` at the current time. Returns null for unknown hours. */
export function useOpeningLabel(hours: OpeningHours): OpeningLabel | null {
  const { t } = useTranslation();
  const { formatWeekday, formatDate } = useFormat();
  const now = useNow();
  const status = getOpeningStatus(hours, now);

  function describeOpening({ date, time }: LocalDateTime): string {
    const dayCount = countDaysBetween(getBerlinDate(now), date);
    if (dayCount === 0) return t('hours.opensToday', { time });
    if (dayCount === 1) return t('hours.opensTomorrow', { time });
    const day =
      dayCount < DAYS_PER_WEEK
        ? formatWeekday(getWeekday(date), 'short')
        : formatDate(date, 'medium');
    return t('hours.opensOn', { day, time });
  }

  switch (status.kind) {
    case 'unknown':
      return null;
    case 'open_24_hours':
      return { status: t('hours.open'), color: 'success', detail: ` · ${t('hours.allDay')}` };
    case 'open': {
      const reopening = status.reopensAt
        ? t('hours.reopens', { time: status.reopensAt.time })
        : undefined;
      const { time } = status.closesAt;
      return status.closesSoon
        ? { status: t('hours.closesSoon'), color: 'warning', detail: ` · ${time}`, reopening }
        : {
            status: t('hours.open'),
            color: 'success',
            detail: ` ${t('hours.until', { time })}`,
            reopening,
          };
    }
    case 'closed':
      return {
        status: t(status.isClosingDay ? 'hours.closingDayToday' : 'hours.closed'),
        color: 'danger',
        detail: status.opensAt ? ` · ${describeOpening(status.opensAt)}` : '',
      };
  }
}
