import {
  defineText,
  type ManagedOffer,
  type ManagedVenue,
  MAX_LABEL_LENGTH,
  OfferInput,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReplaceOffers } from '@/api/venue-content';
import { FormTextField } from '@/components/form-text-field';
import { IllustratedMessage } from '@/components/illustrated-message';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { useLocale } from '@/i18n/use-locale';

import { EntryEditorScreen } from '../editor/editor-screen';
import { EntryForm, type MutateOptions } from '../editor/entry-form';
import { upsertItem } from '../editor/list-edits';
import { useRouteVenue } from '../editor/operator-screen';
import { PriceField, PriceText, toPriceText } from '../editor/price-field';
import { TitleField } from '../editor/title-field';
import { ToggleRow } from '../editor/toggle';

const OfferValues = OfferInput.merge({
  priceCents: PriceText,
  unit: defineText(0, MAX_LABEL_LENGTH),
});

function OfferForm({ venue, offer }: { venue: ManagedVenue; offer?: ManagedOffer }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const replaceOffers = useReplaceOffers();
  const form = useForm({
    resolver: standardSchemaResolver(OfferValues),
    defaultValues: {
      title: offer?.title ?? '',
      priceCents: toPriceText(offer?.priceCents, locale),
      unit: offer?.unit ?? '',
      isActive: offer?.isActive ?? true,
    },
  });
  const { control } = form;

  function saveOffers(offers: OfferInput[], options: MutateOptions): void {
    replaceOffers.mutate({ venueId: venue.id, version: venue.version, offers }, options);
  }

  return (
    <EntryForm
      form={form}
      mutation={replaceOffers}
      onSave={(values, options) =>
        saveOffers(upsertItem<OfferInput>(venue.offers, offer, values), options)
      }
      deletion={
        offer && {
          label: t('operator.offers.delete'),
          name: offer.title,
          onDelete: (options) =>
            saveOffers(
              venue.offers.filter((other) => other !== offer),
              options,
            ),
        }
      }
    >
      {!offer && (
        <IllustratedMessage
          size="small"
          illustration="gift"
          title={t('operator.offers.heading')}
          message={t('operator.offers.introduction')}
        />
      )}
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
        returnKeyType="done"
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
    </EntryForm>
  );
}

export function OfferScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryEditorScreen
      titles={{ add: t('operator.offers.add'), edit: t('operator.offers.edit') }}
      query={useRouteVenue()}
      listEntries={(venue) => venue.offers}
    >
      {(venue, offer) => <OfferForm venue={venue} offer={offer} />}
    </EntryEditorScreen>
  );
}
