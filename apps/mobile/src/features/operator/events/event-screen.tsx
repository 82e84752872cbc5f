import {
  type ManagedEvent,
  type ManagedVenue,
  MAX_DESCRIPTION_LENGTH,
} from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteEvent, useUpsertEvent } from '@/api/venue-content';
import { FormTextField } from '@/components/form-text-field';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { useLocale } from '@/i18n/use-locale';
import { useNow } from '@/state/use-now';

import { EntryEditorScreen } from '../editor/editor-screen';
import { EntryForm } from '../editor/entry-form';
import { useRouteVenue } from '../editor/operator-screen';
import { PriceField } from '../editor/price-field';
import { TitleField } from '../editor/title-field';
import { getUpsertTarget } from '../editor/upsert-target';
import { EventPeriodFields } from './event-period-fields';
import { EventPhotoField } from './event-photo-field';
import { EventValues, findPeriodError, toEventInput, toEventValues } from './event-values';

function EventForm({ venue, event }: { venue: ManagedVenue; event?: ManagedEvent }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const upsertEvent = useUpsertEvent();
  const deleteEvent = useDeleteEvent();
  const [pendingUri, setPendingUri] = useState<string | null>(null);
  const form = useForm({
    resolver: standardSchemaResolver(EventValues),
    defaultValues: toEventValues(event, now, useLocale()),
  });
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const periodError = findPeriodError({ start, end }, now, event);

  return (
    <EntryForm
      form={form}
      mutation={upsertEvent}
      onSave={(values, options) =>
        upsertEvent.mutate({ ...getUpsertTarget(venue, event), ...toEventInput(values) }, options)
      }
      deletion={
        event && {
          label: t('operator.events.delete'),
          name: event.title,
          mutation: deleteEvent,
          onDelete: (options) => deleteEvent.mutate({ venueId: venue.id, id: event.id }, options),
        }
      }
      hiddenReason={event?.hiddenReason}
      hasPeriodError={periodError !== undefined}
      hasPendingUpload={pendingUri !== null}
    >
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
    </EntryForm>
  );
}

export function EventScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryEditorScreen
      titles={{ add: t('operator.events.add'), edit: t('operator.events.edit') }}
      query={useRouteVenue()}
      listEntries={(venue) => venue.events}
    >
      {(venue, event) => <EventForm venue={venue} event={event} />}
    </EntryEditorScreen>
  );
}
