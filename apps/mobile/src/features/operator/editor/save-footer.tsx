import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '@/api/errors';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/error-notice';
import { useIsOffline } from '@/state/use-connection';
import { ReloadContext } from './editor-screen';

interface SaveFooterProps {
  mutation: { error: Error | null; isPending: boolean };
  onSave: () => void;
  label?: string;
  isDisabled?: boolean;
}

/** The content of a form's footer: the reason of a failed save, and the button that retries it. */
export function SaveFooter({ mutation, onSave, label, isDisabled }: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const reload = use(ReloadContext);
  const isStale = getFailureCode(mutation.error) === 'STALE_VERSION';
  return (
    <>
      <ErrorNotice error={mutation.error} />
      {isStale && reload ? (
        <Button label={t('operator.reload')} onPress={reload} />
      ) : (
        <Button
          label={label ?? t('common.save')}
          isBusy={mutation.isPending}
          isDisabled={isOffline || isDisabled}
          onPress={onSave}
        />
      )}
    </>
  );
}
