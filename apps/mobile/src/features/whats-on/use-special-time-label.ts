import {
  getBerlinDate,
  getBerlinDateTime,
  MILLISECONDS_PER_MINUTE,
  type Special,
} from '@restaurant-finder/domain';
import { useTranslation } from 'react-i18next';

import { formatInterval } from '@/i18n/format-dates';
import { useNow } from '@/state/use-now';

const COUNTDOWN_MINUTES = 120;

/** "15:00–17:00" before the start, then "Until 17:00", and towards the end "40 min left". */
export function useSpecialTimeLabel({ startsAt, endsAt }: Special): {
  text: string;
  endsSoon: boolean;
} {
  const { t } = useTranslation();
  const now = useNow();
  const { date, time } = getBerlinDateTime(endsAt);
  if (new Date(startsAt) > now) {
    return {
      text: formatInterval({ opens: getBerlinDateTime(startsAt).time, closes: time }),
      endsSoon: false,
    };
  }
  const minutes = Math.ceil((Date.parse(endsAt) - now.getTime()) / MILLISECONDS_PER_MINUTE);
  if (minutes <= COUNTDOWN_MINUTES)
    return { text: t('whatsOn.minutesLeft', { minutes }), endsSoon: true };
  const endsToday = date === getBerlinDate(now) || time === '00:00';
  return {
    text: t(endsToday ? 'whatsOn.until' : 'whatsOn.untilTomorrow', { time }),
    endsSoon: false,
  };
}
