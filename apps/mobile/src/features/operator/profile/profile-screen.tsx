import {
  AMENITIES,
  AREAS,
  BOOKING_TYPES,
  CUISINES,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_VENUE_AREAS,
  type ManagedVenue,
  type Property,
} from '@restaurant-finder/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpsertVenue } from '@/api/management';
import { PHONE_INPUT_PROPS } from '@/components/contact-input-props';
import { FieldError } from '@/components/field-error';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { Section } from '@/components/section';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { amenityIcons } from '@/theme/amenity-icons';
import { areaIcons } from '@/theme/area-icons';
import { ChoiceChips } from '../editor/choice-chips';
import { EditorScreen } from '../editor/editor-screen';
import { SaveFooter } from '../editor/save-footer';
import { useFinishEditing } from '../editor/use-finish-editing';
import { getOverviewPath } from '../editor/venue-routes';
import { OperatorScreen } from '../editor/venue-screen';
import { AddressFields } from './address-fields';
import { ProfileValues, toProfileValues } from './profile-values';

const PROPERTY_ICONS: Partial<Record<Property, LucideIcon>> = amenityIcons;

function ProfileForm({ venue }: { venue?: ManagedVenue }): ReactElement {
  const { t } = useTranslation();
  const upsertVenue = useUpsertVenue();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(ProfileValues),
    defaultValues: toProfileValues(venue),
  });
  const finishEditing = useFinishEditing(formState.isDirty);

  const submit = handleSubmit(({ pin, ...profile }) =>
    upsertVenue.mutate(
      { ...profile, ...pin, ...(venue && { id: venue.id, version: venue.version }) },
      { onSuccess: ({ id }) => (venue ? finishEditing() : finishEditing(getOverviewPath(id))) },
    ),
  );

  const footer = (
    <SaveFooter
      mutation={upsertVenue}
      label={venue ? undefined : t('operator.profile.saveDraft')}
      onSave={submit}
      hasFieldErrors={Object.keys(formState.errors).length > 0}
    />
  );

  return (
    <FormBody footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label={t('operator.profile.name')}
        invalidMessage={t('operator.fields.nameRequired')}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="areas"
        render={({ field, fieldState }) => (
          <Section variant="field" title={t('operator.profile.areas', { count: MAX_VENUE_AREAS })}>
            <ChoiceChips
              options={AREAS}
              selectedValues={field.value}
              getLabel={(area) => t(`areas.${area}`)}
              getIcon={(area) => areaIcons[area]}
              onChange={field.onChange}
            />
            <FieldError
              message={
                fieldState.invalid || field.value.length > MAX_VENUE_AREAS
                  ? t('operator.profile.areasInvalid', { count: MAX_VENUE_AREAS })
                  : undefined
              }
            />
          </Section>
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('operator.fields.description')}
        placeholder={t('operator.profile.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <AddressFields control={control} />
      <Section title={t('operator.profile.contact')}>
        <FormTextField
          control={control}
          name="phone"
          label={t('operator.profile.phone')}
          invalidMessage={t('errors.PHONE_INVALID')}
          {...PHONE_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="website"
          label={t('operator.profile.website')}
          invalidMessage={t('operator.profile.websiteInvalid')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={300}
        />
      </Section>
      {!venue && (
        <Controller
          control={control}
          name="bookingTypes"
          render={({ field }) => (
            <Section title={t('operator.bookingTypes.title')}>
              <ChoiceChips
                options={BOOKING_TYPES}
                selectedValues={field.value}
                getLabel={(bookingType) => t(`booking.types.${bookingType}`)}
                onChange={field.onChange}
              />
            </Section>
          )}
        />
      )}
      <Controller
        control={control}
        name="properties"
        render={({ field }) => (
          <>
            {(['amenities', 'cuisines'] as const).map((group) => (
              <Section key={group} title={t(`operator.profile.${group}`)}>
                <ChoiceChips<Property>
                  options={group === 'amenities' ? AMENITIES : CUISINES}
                  selectedValues={field.value}
                  getLabel={(property) => t(`properties.${property}`)}
                  getIcon={(property) => PROPERTY_ICONS[property]}
                  onChange={field.onChange}
                />
              </Section>
            ))}
          </>
        )}
      />
    </FormBody>
  );
}

export function NewVenueScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t('operator.console.create')}>
      <ProfileForm />
    </OperatorScreen>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorScreen title={t('operator.profile.title')}>
      {(venue) => <ProfileForm venue={venue} />}
    </EditorScreen>
  );
}
