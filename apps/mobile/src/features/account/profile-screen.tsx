import { normalizePhone, type User } from '@restaurant-finder/domain';
import { type } from 'arktype';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from '@/api/account';
import { NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from '@/components/contact-input-props';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { Column } from '@/components/stack';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { SubmitButton } from '@/components/submit-button';
import { Text } from '@/components/text';
import { useUser } from '@/state/use-session';

import { Avatar } from './avatar';
import { useLeaveForm } from './use-leave-form';

const ProfileValues = type({
  displayName: 'string',
  phone: type('string.trim').narrow((phone) => phone === '' || normalizePhone(phone) !== null),
});

function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState, setFocus } = useForm({
    defaultValues: { displayName: user.displayName, phone: user.phone ?? '' },
    resolver: standardSchemaResolver(ProfileValues),
  });
  const leaveForm = useLeaveForm(formState.isDirty, t('common.saved'));

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('common.save')}
          mutation={updateProfile}
          onPress={handleSubmit((values) => updateProfile.mutate(values, { onSuccess: leaveForm }))}
        />
      }
    >
      <Column accessible gap="md" align="center">
        <Avatar name={user.displayName || user.email} size="large" />
        <Column>
          <Text variant="secondary" color="textSecondary" isCentered>
            {t('account.signedInAs')}
          </Text>
          <Text variant="cardTitle" isCentered>
            {user.email}
          </Text>
        </Column>
      </Column>
      <FormTextField
        control={control}
        name="displayName"
        label={t('booking.form.name')}
        {...NAME_INPUT_PROPS}
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('booking.form.phone')}
        hint={t('account.profileHint')}
        invalidMessage={t('errors.PHONE_INVALID')}
        {...PHONE_INPUT_PROPS}
      />
    </FormBody>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen>
      <Header title={t('account.profile')} />
      <SignInGate>{user && <ProfileForm user={user} />}</SignInGate>
    </Screen>
  );
}
