import { SIGN_IN_CODE_LENGTH } from '@restaurant-finder/domain';
import { type } from 'arktype';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { getErrorData, getFailureCode, isTransientFailure } from '@/api/errors';
import { useRequestCode, useVerifyCode } from '@/api/sign-in';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { FormBody } from '@/components/form-body';
import { Intro } from '@/components/intro';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { spacing } from '@/theme/tokens';

import { CodeInput } from './code-input';
import { ResendButton } from './resend-button';
import { SignInError } from './sign-in-error';

const IncorrectCodeData = type({ remainingAttempts: 'number > 0' });

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { haptics, toast } = useAdapters();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode(email);
  const [code, setCode] = useState('');
  const hasCallFailed = verifyCode.isError && isTransientFailure(verifyCode.error);

  function submitCode(completeCode: string): void {
    verifyCode.mutate(completeCode, {
      onError(error) {
        haptics.play('error');
        // The keyboard would cover the retry button.
        if (isTransientFailure(error)) Keyboard.dismiss();
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    changeCode('');
    requestCode.mutate(email, { onSuccess: () => toast.show(t('signIn.resent'), 'success') });
  }

  function describeRefusal(error: Error): string {
    const data = getErrorData(error);
    if (IncorrectCodeData.allows(data))
      return t('signIn.codeIncorrect', { count: data.remainingAttempts });
    const failureCode = getFailureCode(error);
    return t(`errors.${failureCode === 'CODE_INCORRECT' ? 'CODE_EXPIRED' : failureCode}`);
  }

  const refusal =
    verifyCode.error && !hasCallFailed ? describeRefusal(verifyCode.error) : undefined;
  return (
    <FormBody>
      <Column>
        <Intro
          illustration="envelope"
          title={t('signIn.codeTitle')}
          message={t('signIn.codeMessage')}
        />
        <Row isWrapping style={{ columnGap: spacing.md }}>
          <Text variant="button">{email}</Text>
          <TextButton label={t('signIn.changeEmail')} onPress={onChangeEmail} />
        </Row>
      </Column>
      <Column gap="md">
        <CodeInput
          code={code}
          isInvalid={refusal !== undefined}
          isBusy={verifyCode.isPending}
          onChange={changeCode}
        />
        <FieldError message={refusal} />
        <SignInError error={hasCallFailed ? verifyCode.error : requestCode.error} />
        {hasCallFailed && <Button label={t('common.retry')} onPress={() => submitCode(code)} />}
        <ResendButton key={requestCode.submittedAt} onPress={resendCode} />
      </Column>
    </FormBody>
  );
}
