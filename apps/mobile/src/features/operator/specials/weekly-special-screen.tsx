import { MAX_TITLE_LENGTH, type RecurringSpecial, WEEKDAYS } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteRecurringSpecial,
  useRecurringSpecials,
  useSaveRecurringSpecial,
} from '@/api/recurring-specials';
import { FormTextField } from '@/components/form-text-field';
import { Section } from '@/components/section';
import { Column } from '@/components/stack';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { useLocale } from '@/i18n/use-locale';

import { EntryEditorScreen } from '../editor/editor-screen';
import { EntryForm } from '../editor/entry-form';
import { FieldPair } from '../editor/field-pair';
import { NEXT_INPUT_PROPS } from '../editor/input-props';
import { PriceField } from '../editor/price-field';
import { TitleField } from '../editor/title-field';
import { useVenueParameters } from '../editor/venue-routes';
import { TimeRangeRows } from './time-range-rows';
import { toWeeklyValues, WeeklyValues } from './weekly-values';

function WeeklySpecialForm({
  venueId,
  special,
}: {
  venueId: string;
  special?: RecurringSpecial;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatWeekday } = useFormat();
  const saveSpecial = useSaveRecurringSpecial(venueId, special);
  const deleteSpecial = useDeleteRecurringSpecial();
  const form = useForm({
    resolver: standardSchemaResolver(WeeklyValues),
    defaultValues: toWeeklyValues(special, t('operator.weekly.defaultTitle'), locale),
  });
  const { control } = form;
  const { field: startTime } = useController({ control, name: 'startTime' });
  const { field: endTime } = useController({ control, name: 'endTime' });

  return (
    <EntryForm
      form={form}
      mutation={saveSpecial}
      onSave={saveSpecial.mutate}
      deletion={
        special && {
          label: t('operator.weekly.delete'),
          name: special.title,
          mutation: deleteSpecial,
          onDelete: (options) => deleteSpecial.mutate({ id: special.id }, options),
        }
      }
      hiddenReason={special?.hiddenReason}
    >
      <TitleField control={control} name="title" />
      <Column gap="md">
        <TimeRangeRows start={startTime} end={endTime} />
      </Column>
      <Section title={t('operator.weekly.dishes')}>
        <Text variant="secondary" color="textSecondary">
          {t('operator.weekly.hint')}
        </Text>
        {WEEKDAYS.map((weekday) => (
          <FieldPair key={weekday} widths={[5, 2]}>
            <FormTextField
              control={control}
              name={`days.${weekday}.dish`}
              label={formatWeekday(weekday, 'long')}
              placeholder={t('operator.weekly.noDish')}
              dependentName="days"
              invalidMessage={t('operator.weekly.dishRequired')}
              maxLength={MAX_TITLE_LENGTH}
              {...NEXT_INPUT_PROPS}
            />
            <PriceField
              control={control}
              name={`days.${weekday}.priceCents`}
              aria-label={`${formatWeekday(weekday, 'long')}, ${t('operator.fields.price')}`}
            />
          </FieldPair>
        ))}
      </Section>
    </EntryForm>
  );
}

export function WeeklySpecialScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useVenueParameters();
  return (
    <EntryEditorScreen
      titles={{ add: t('operator.weekly.add'), edit: t('operator.weekly.edit') }}
      query={useRecurringSpecials(venueId)}
      listEntries={({ items }) => items}
    >
      {(_page, special) => <WeeklySpecialForm venueId={venueId} special={special} />}
    </EntryEditorScreen>
  );
}
