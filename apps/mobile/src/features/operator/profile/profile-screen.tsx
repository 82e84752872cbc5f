import {
  type ManagedVenue,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_WEBSITE_LENGTH,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpsertVenue } from '@/api/managed-venues';
import { PHONE_INPUT_PROPS } from '@/components/contact-input-props';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { Intro } from '@/components/intro';
import { Section } from '@/components/section';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';

import { EditorScreen } from '../editor/editor-screen';
import { OperatorScreen } from '../editor/operator-screen';
import { SaveFooter } from '../editor/save-footer';
import { FormSkeleton } from '../editor/skeletons';
import { useFinishEditing } from '../editor/use-finish-editing';
import { getOverviewPath } from '../editor/venue-routes';
import { AddressFields } from './address-fields';
import { AreaField, BookingTypeField, PropertyFields } from './choice-fields';
import { ProfileValues, toProfileValues } from './profile-values';

function ProfileForm({ venue }: { venue?: ManagedVenue }): ReactElement {
  const { t } = useTranslation();
  const upsertVenue = useUpsertVenue();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(ProfileValues),
    defaultValues: toProfileValues(venue),
  });
  const { finishSave } = useFinishEditing(formState.isDirty);

  const submit = handleSubmit(({ pin, ...profile }) =>
    upsertVenue.mutate(
      { ...profile, ...pin, ...(venue && { id: venue.id, version: venue.version }) },
      { onSuccess: ({ id }) => finishSave(venue ? undefined : getOverviewPath(id)) },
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
      {!venue && (
        <Intro
          illustration="house"
          title={t('operator.profile.heading')}
          message={t('operator.profile.introduction')}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('operator.profile.name')}
        invalidMessage={t('operator.fields.nameRequired')}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="done"
      />
      <AreaField control={control} />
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
          returnKeyType="done"
          maxLength={MAX_WEBSITE_LENGTH}
        />
      </Section>
      {!venue && <BookingTypeField control={control} />}
      <PropertyFields control={control} />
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
    <EditorScreen title={t('operator.profile.title')} skeleton={<FormSkeleton />}>
      {(venue) => <ProfileForm venue={venue} />}
    </EditorScreen>
  );
}
