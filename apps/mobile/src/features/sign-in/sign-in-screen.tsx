import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';

import { Header } from '@/components/header';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { useUser } from '@/state/use-session';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

/** Both steps are one route, so that success returns straight to the screen that asked. */
export function SignInScreen(): ReactElement {
  const isSignedIn = useUser() !== null;
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const showEmailStep = (): void => setIsCodeSent(false);

  usePreventRemove(isCodeSent && !isSignedIn, showEmailStep);

  useEffect(() => {
    if (isSignedIn) navigateBack();
  }, [isSignedIn]);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <Header />
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={showEmailStep} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      )}
    </Screen>
  );
}
