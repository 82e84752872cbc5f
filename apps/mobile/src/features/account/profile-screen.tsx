import { normalizePhone } from '@restaurant-finder/domain';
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
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { SubmitButton } from '@/components/submit-button';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useUser } from '@/state/use-session';
import { useLeaveForm } from './use-leave-form';

const ProfileValues = type({
  displayName: 'string',
  phone: type('string.trim').narrow((phone) => phone === '' || normalizePhone(phone) !== null),
});

function ProfileForm(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState, setFocus } = useForm({
    defaultValues: { displayName: user?.displayName ?? '', phone: user?.phone ?? '' },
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
      <Text color="textSecondary">{t('account.profileHint')}</Text>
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
        invalidMessage={t('errors.PHONE_INVALID')}
        {...PHONE_INPUT_PROPS}
      />
      <TextField
        label={t('signIn.email')}
        hint={t('account.emailHint')}
        value={user?.email}
        readOnly
      />
    </FormBody>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('account.profile')} />
      <SignInGate>
        <ProfileForm />
      </SignInGate>
    </Screen>
  );
}
