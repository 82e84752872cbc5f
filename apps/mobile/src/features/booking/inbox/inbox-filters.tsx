import {
  addDays,
  getBerlinDate,
  type InboxQuery,
  type InboxSummary,
  MAX_ADVANCE_DAYS,
} from '@restaurant-finder/domain';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Calendar } from '@/components/calendar';
import { Chip, ChipBar } from '@/components/chip';
import { OptionSheet } from '@/components/option-sheet';
import { Sheet } from '@/components/sheet';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';

export type InboxFilter = Pick<InboxQuery, 'venueId' | 'date'>;

interface InboxFiltersProps {
  venues: InboxSummary['venues'];
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilters({ venues, filter, onChange }: InboxFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = getBerlinDate(useNow());
  const [openSheet, setOpenSheet] = useState<'venue' | 'date' | null>(null);
  const { venueId, date } = filter;
  const isOtherDate = date !== undefined && date !== today;
  const venueOptions = [
    { value: undefined, label: t('inbox.allVenues') },
    ...venues.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function selectDate(nextDate: string | undefined): void {
    setOpenSheet(null);
    onChange({ venueId, date: nextDate });
  }

  return (
    <>
      <ChipBar>
        {venues.length > 1 && (
          <Chip
            role="button"
            icon={Store}
            label={venues.find(({ id }) => id === venueId)?.name ?? t('inbox.allVenues')}
            isSelected={venueId !== undefined}
            onPress={() => setOpenSheet('venue')}
          />
        )}
        <Chip
          label={t('common.today')}
          isSelected={date === today}
          onPress={() => selectDate(date === today ? undefined : today)}
        />
        <Chip
          role="button"
          icon={CalendarIcon}
          label={isOtherDate ? formatDay(date) : t('inbox.chooseDay')}
          isSelected={isOtherDate}
          onPress={() => setOpenSheet('date')}
        />
      </ChipBar>
      {openSheet === 'venue' && (
        <OptionSheet
          title={t('inbox.chooseVenue')}
          options={venueOptions}
          value={venueId}
          onSelect={(id) => onChange({ venueId: id, date })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'date' && (
        <Sheet
          title={t('inbox.chooseDay')}
          onClose={() => setOpenSheet(null)}
          footer={
            <Button
              variant="secondary"
              label={t('inbox.allDays')}
              onPress={() => selectDate(undefined)}
            />
          }
        >
          <Calendar
            minDate={addDays(today, -MAX_ADVANCE_DAYS)}
            maxDate={addDays(today, MAX_ADVANCE_DAYS)}
            startDate={date}
            onSelect={selectDate}
          />
        </Sheet>
      )}
    </>
  );
}
