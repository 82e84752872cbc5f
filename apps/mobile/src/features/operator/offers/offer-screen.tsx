import {
  defineText,
  MAX_LABEL_LENGTH,
  OfferInput,
  type ManagedOffer,
  type ManagedVenue,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReplaceOffers } from '@/api/management';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { useLocale } from '@/i18n/use-locale';
import { DeleteRow } from '../editor/delete-row';
import { EntryEditorScreen } from '../editor/editor-screen';
import { upsertItem } from '../editor/list-edits';
import { PriceField, PriceText, toPriceText } from '../editor/price-field';
import { SaveFooter } from '../editor/save-footer';
import { TitleField } from '../editor/title-field';
import { ToggleRow } from '../editor/toggle';
import { useFinishEditing } from '../editor/use-finish-editing';

const OfferValues = OfferInput.merge({
  priceCents: PriceText,
  unit: defineText(0, MAX_LABEL_LENGTH),
});

function OfferForm({ venue, offer }: { venue: ManagedVenue; offer?: ManagedOffer }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const replaceOffers = useReplaceOffers();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(OfferValues),
    defaultValues: {
      title: offer?.title ?? '',
      priceCents: toPriceText(offer?.priceCents, locale),
      unit: offer?.unit ?? '',
      isActive: offer?.isActive ?? true,
    },
  });
  const { finishSave, finishDeletion } = useFinishEditing(formState.isDirty);

  function saveOffers(offers: OfferInput[], onSuccess: () => void): void {
    replaceOffers.mutate({ venueId: venue.id, version: venue.version, offers }, { onSuccess });
  }

  const submit = handleSubmit((values) =>
    saveOffers(upsertItem<OfferInput>(venue.offers, offer, values), () => finishSave()),
  );

  return (
    <FormBody footer={<SaveFooter mutation={replaceOffers} onSave={submit} />}>
      <TitleField
        control={control}
        name="title"
        placeholder={t('operator.offers.titlePlaceholder')}
      />
      <PriceField control={control} name="priceCents" />
      <FormTextField
        control={control}
        name="unit"
        label={t('operator.offers.unit')}
        placeholder={t('operator.offers.unitPlaceholder')}
        autoCapitalize="none"
        maxLength={MAX_LABEL_LENGTH}
      />
      <Controller
        control={control}
        name="isActive"
        render={({ field }) => (
          <ToggleRow
            label={t('operator.offers.isActive')}
            description={t('operator.offers.isActiveHint')}
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {offer && (
        <DeleteRow
          label={t('operator.offers.delete')}
          name={offer.title}
          isBusy={replaceOffers.isPending}
          onDelete={() =>
            saveOffers(
              venue.offers.filter((other) => other !== offer),
              finishDeletion,
            )
          }
        />
      )}
    </FormBody>
  );
}

export function OfferScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryEditorScreen
      titles={{ add: t('operator.offers.add'), edit: t('operator.offers.edit') }}
      listEntries={(venue) => venue.offers}
    >
      {(venue, offer) => <OfferForm venue={venue} offer={offer} />}
    </EntryEditorScreen>
  );
}
