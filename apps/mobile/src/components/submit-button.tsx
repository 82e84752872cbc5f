import type { ComponentProps, ReactElement } from 'react';

import { useIsOffline } from '@/state/use-connection';

import { Button } from './button';
import { ErrorNotice } from './error-notice';

interface SubmitButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'isDisabled' | 'onPress'
> {
  mutation: { error: Error | null; isPending: boolean };
}

/** A form's button below the reason of its last failure. It shows progress, and is disabled offline. */
export function SubmitButton({ mutation, isDisabled, ...props }: SubmitButtonProps): ReactElement {
  const isOffline = useIsOffline();
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button isBusy={mutation.isPending} isDisabled={isDisabled || isOffline} {...props} />
    </>
  );
}
