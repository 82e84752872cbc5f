import {
  findEventPeriodIssue,
  isSkippedTime,
  MAX_DESCRIPTION_LENGTH,
  toBerlinInstant,
  type ManagedEvent,
  type ManagedVenue,
} from '@restaurant-finder/domain';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteEvent, useUpsertEvent } from '@/api/management';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { useLocale } from '@/i18n/use-locale';
import { useNow } from '@/state/use-now';
import { DeleteRow } from '../editor/delete-row';
import { EntryEditorScreen } from '../editor/editor-screen';
import { HiddenNotice } from '../editor/hidden-content';
import { PriceField } from '../editor/price-field';
import { SaveFooter } from '../editor/save-footer';
import { TitleField } from '../editor/title-field';
import { useFinishEditing } from '../editor/use-finish-editing';
import { EventPeriodFields } from './event-period-fields';
import { EventPhotoField } from './event-photo-field';
import { EventValues, toEventValues } from './event-values';

function EventForm({ venue, event }: { venue: ManagedVenue; event?: ManagedEvent }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const locale = useLocale();
  const upsertEvent = useUpsertEvent();
  const deleteEvent = useDeleteEvent();
  const [pendingUri, setPendingUri] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(EventValues),
    defaultValues: toEventValues(event, now, locale),
  });
  const { finishSave, finishDeletion } = useFinishEditing(formState.isDirty || pendingUri !== null);

  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const period = { startsAt: toBerlinInstant(start), endsAt: end && toBerlinInstant(end) };
  const periodError = [start, end ?? start].some(isSkippedTime)
    ? 'TIME_SKIPPED'
    : findEventPeriodIssue(period, now, event && new Date(event.startsAt))?.code;

  const submit = handleSubmit(({ title, description, priceCents, photo }) => {
    if (periodError) return;
    upsertEvent.mutate(
      {
        venueId: venue.id,
        ...(event && { id: event.id, version: venue.version }),
        title,
        description,
        priceCents,
        photoId: photo?.id ?? null,
        startsAt: period.startsAt.toISOString(),
        endsAt: period.endsAt?.toISOString() ?? null,
      },
      { onSuccess: () => finishSave() },
    );
  });

  return (
    <FormBody
      footer={
        <SaveFooter
          hasFieldErrors={formState.isSubmitted && periodError !== undefined}
          mutation={upsertEvent}
          isDisabled={pendingUri !== null}
          onSave={submit}
        />
      }
    >
      <HiddenNotice hiddenReason={event?.hiddenReason} />
      <EventPhotoField
        control={control}
        venueId={venue.id}
        pendingUri={pendingUri}
        onChangePendingUri={setPendingUri}
      />
      <TitleField
        control={control}
        name="title"
        placeholder={t('operator.events.titlePlaceholder')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('operator.fields.optionalDescription')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <PriceField control={control} name="priceCents" isOptional />
      <EventPeriodFields control={control} error={periodError && t(`errors.${periodError}`)} />
      {event && (
        <DeleteRow
          label={t('operator.events.delete')}
          name={event.title}
          isBusy={deleteEvent.isPending}
          error={deleteEvent.error}
          onDelete={() =>
            deleteEvent.mutate({ venueId: venue.id, id: event.id }, { onSuccess: finishDeletion })
          }
        />
      )}
    </FormBody>
  );
}

export function EventScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryEditorScreen
      titles={{ add: t('operator.events.add'), edit: t('operator.events.edit') }}
      listEntries={(venue) => venue.events}
    >
      {(venue, event) => <EventForm venue={venue} event={event} />}
    </EntryEditorScreen>
  );
}
