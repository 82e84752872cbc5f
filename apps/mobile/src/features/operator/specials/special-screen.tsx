import {
  type ManagedSpecial,
  type ManagedVenue,
  MAX_DETAILS_LENGTH,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteSpecial, useUpsertSpecial } from '@/api/venue-content';
import { FieldError } from '@/components/field-error';
import { FormTextField } from '@/components/form-text-field';
import { IllustratedMessage } from '@/components/illustrated-message';
import { Section } from '@/components/section';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { useLocale } from '@/i18n/use-locale';
import { useNow } from '@/state/use-now';

import { EntryEditorScreen } from '../editor/editor-screen';
import { EntryForm } from '../editor/entry-form';
import { useRouteVenue } from '../editor/operator-screen';
import { DateRow } from '../editor/picker-rows';
import { PriceField } from '../editor/price-field';
import { TitleField } from '../editor/title-field';
import { getUpsertTarget } from '../editor/upsert-target';
import { findPeriodError, SpecialValues, toSpecialInput, toSpecialValues } from './special-values';
import { TimeRangeRows } from './time-range-rows';

function SpecialForm({
  venue,
  special,
}: {
  venue: ManagedVenue;
  special?: ManagedSpecial;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const upsertSpecial = useUpsertSpecial();
  const deleteSpecial = useDeleteSpecial();
  const form = useForm({
    resolver: standardSchemaResolver(SpecialValues),
    defaultValues: toSpecialValues(special, now, useLocale()),
  });
  const { control } = form;
  const { field: date } = useController({ control, name: 'date' });
  const { field: startTime } = useController({ control, name: 'startTime' });
  const { field: endTime } = useController({ control, name: 'endTime' });
  const periodError = findPeriodError(
    { date: date.value, startTime: startTime.value, endTime: endTime.value },
    now,
    special,
  );

  return (
    <EntryForm
      form={form}
      mutation={upsertSpecial}
      onSave={(values, options) =>
        upsertSpecial.mutate(
          { ...getUpsertTarget(venue, special), ...toSpecialInput(values) },
          options,
        )
      }
      deletion={
        special && {
          label: t('operator.specials.delete'),
          name: special.title,
          mutation: deleteSpecial,
          onDelete: (options) =>
            deleteSpecial.mutate({ venueId: venue.id, id: special.id }, options),
        }
      }
      hiddenReason={special?.hiddenReason}
      hasPeriodError={periodError !== undefined}
    >
      {!special && (
        <IllustratedMessage
          size="small"
          illustration="tag"
          title={t('operator.specials.heading')}
          message={t('operator.specials.introduction')}
        />
      )}
      <TitleField
        control={control}
        name="title"
        placeholder={t('operator.specials.titlePlaceholder')}
      />
      <PriceField control={control} name="priceCents" isOptional />
      <Section title={t('operator.fields.period')}>
        <DateRow label={t('operator.fields.date')} value={date.value} onChange={date.onChange} />
        <TimeRangeRows start={startTime} end={endTime} />
        <FieldError message={periodError && t(`errors.${periodError}`)} />
      </Section>
      <FormTextField
        control={control}
        name="details"
        label={t('operator.fields.optionalDescription')}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
      />
    </EntryForm>
  );
}

export function SpecialScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryEditorScreen
      titles={{ add: t('operator.specials.add'), edit: t('operator.specials.edit') }}
      query={useRouteVenue()}
      listEntries={(venue) => venue.specials}
    >
      {(venue, special) => <SpecialForm venue={venue} special={special} />}
    </EntryEditorScreen>
  );
}
