import { FeedbackInput, MAX_FEEDBACK_LENGTH } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendFeedback } from '@/api/account';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { Header } from '@/components/header';
import { Intro } from '@/components/intro';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { SubmitButton } from '@/components/submit-button';

import { useLeaveForm } from './use-leave-form';

const FeedbackValues = FeedbackInput.pick('text');

function FeedbackForm(): ReactElement {
  const { t } = useTranslation();
  const sendFeedback = useSendFeedback();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: '' },
    resolver: standardSchemaResolver(FeedbackValues),
  });
  const leaveForm = useLeaveForm(formState.isDirty, t('account.feedback.sent'));

  // The form's state is outside the gate, so that the text outlasts an expired session.
  return (
    <SignInGate
      illustration="speechBubble"
      title={t('account.feedback.heading')}
      message={t('account.feedback.signInMessage')}
    >
      <FormBody
        footer={
          <SubmitButton
            label={t('account.feedback.submit')}
            mutation={sendFeedback}
            onPress={handleSubmit(({ text }) =>
              sendFeedback.mutate(text, { onSuccess: leaveForm }),
            )}
          />
        }
      >
        <Intro
          illustration="speechBubble"
          title={t('account.feedback.heading')}
          message={t('account.feedback.message')}
        />
        <FormTextField
          control={control}
          name="text"
          label={t('account.feedback.label')}
          placeholder={t('account.feedback.placeholder')}
          invalidMessage={t('account.feedback.invalid')}
          multiline
          maxLength={MAX_FEEDBACK_LENGTH}
        />
      </FormBody>
    </SignInGate>
  );
}

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('account.feedback.title')} />
      <FeedbackForm />
    </Screen>
  );
}
