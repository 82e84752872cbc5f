import {
  addDays,
  findSpecialPeriodIssue,
  isSkippedTime,
  MAX_DETAILS_LENGTH,
  toBerlinInstant,
  type ManagedSpecial,
  type ManagedVenue,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteSpecial, useUpsertSpecial } from '@/api/management';
import { FieldError } from '@/components/field-error';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { Section } from '@/components/section';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { useLocale } from '@/i18n/use-locale';
import { useNow } from '@/state/use-now';
import { DeleteRow } from '../editor/delete-row';
import { EntryEditorScreen } from '../editor/editor-screen';
import { HiddenNotice } from '../editor/hidden-content';
import { DateRow } from '../editor/picker-rows';
import { PriceField } from '../editor/price-field';
import { SaveFooter } from '../editor/save-footer';
import { TitleField } from '../editor/title-field';
import { useFinishEditing } from '../editor/use-finish-editing';
import { SpecialValues, toSpecialValues } from './special-values';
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
  const locale = useLocale();
  const upsertSpecial = useUpsertSpecial();
  const deleteSpecial = useDeleteSpecial();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(SpecialValues),
    defaultValues: toSpecialValues(special, now, locale),
  });
  const { finishSave, finishDeletion } = useFinishEditing(formState.isDirty);
  const { field: date } = useController({ control, name: 'date' });
  const { field: startTime } = useController({ control, name: 'startTime' });
  const { field: endTime } = useController({ control, name: 'endTime' });

  const endsNextDay = endTime.value <= startTime.value;
  const start = { date: date.value, time: startTime.value };
  const end = { date: addDays(date.value, endsNextDay ? 1 : 0), time: endTime.value };
  const period = { startsAt: toBerlinInstant(start), endsAt: toBerlinInstant(end) };
  const periodError = [start, end].some(isSkippedTime)
    ? 'TIME_SKIPPED'
    : findSpecialPeriodIssue(period, now, special && new Date(special.startsAt))?.code;

  const submit = handleSubmit(({ title, details, priceCents }) => {
    if (periodError) return;
    upsertSpecial.mutate(
      {
        venueId: venue.id,
        ...(special && { id: special.id, version: venue.version }),
        title,
        details,
        priceCents,
        startsAt: period.startsAt.toISOString(),
        endsAt: period.endsAt.toISOString(),
      },
      { onSuccess: () => finishSave() },
    );
  });

  return (
    <FormBody
      footer={
        <SaveFooter
          hasFieldErrors={formState.isSubmitted && periodError !== undefined}
          mutation={upsertSpecial}
          onSave={submit}
        />
      }
    >
      <HiddenNotice hiddenReason={special?.hiddenReason} />
      <TitleField
        control={control}
        name="title"
        placeholder={t('operator.specials.titlePlaceholder')}
      />
      <FormTextField
        control={control}
        name="details"
        label={t('operator.fields.optionalDescription')}
        maxLength={MAX_DETAILS_LENGTH}
      />
      <PriceField control={control} name="priceCents" isOptional />
      <Section title={t('operator.fields.period')}>
        <DateRow label={t('operator.fields.date')} value={date.value} onChange={date.onChange} />
        <TimeRangeRows start={startTime} end={endTime} />
        <FieldError message={periodError && t(`errors.${periodError}`)} />
      </Section>
      {special && (
        <DeleteRow
          label={t('operator.specials.delete')}
          name={special.title}
          isBusy={deleteSpecial.isPending}
          error={deleteSpecial.error}
          onDelete={() =>
            deleteSpecial.mutate(
              { venueId: venue.id, id: special.id },
              { onSuccess: finishDeletion },
            )
          }
        />
      )}
    </FormBody>
  );
}

export function SpecialScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryEditorScreen
      titles={{ add: t('operator.specials.add'), edit: t('operator.specials.edit') }}
      listEntries={(venue) => venue.specials}
    >
      {(venue, special) => <SpecialForm venue={venue} special={special} />}
    </EntryEditorScreen>
  );
}
