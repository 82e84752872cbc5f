import { EmailAddress } from '@restaurant-finder/domain';
import { type } from 'arktype';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useRequestCode } from '@/api/sign-in';
import { Button } from '@/components/button';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { Intro } from '@/components/intro';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { useIsOffline } from '@/state/use-connection';

import { SignInError } from './sign-in-error';

const EmailValues = type({ email: EmailAddress });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: standardSchemaResolver(EmailValues),
  });
  const submitEmail = handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    // The keyboard would cover the error below the field.
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: () => Keyboard.dismiss(),
    });
  });
  return (
    <FormBody
      footer={
        <Button
          label={t('signIn.sendCode')}
          isBusy={requestCode.isPending}
          isDisabled={isOffline}
          onPress={submitEmail}
        />
      }
    >
      <Intro illustration="key" title={t('signIn.title')} message={t('signIn.message')} />
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        invalidMessage={t('signIn.emailInvalid')}
        autoFocus
        autoComplete="email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <SignInError error={requestCode.error} />
    </FormBody>
  );
}
