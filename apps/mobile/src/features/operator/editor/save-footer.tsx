import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '@/api/errors';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/error-notice';
import { FieldError } from '@/components/field-error';
import { useIsOffline } from '@/state/use-connection';
import { ReloadContext } from './editor-screen';

interface SaveFooterProps {
  mutation: { error: Error | null; isPending: boolean };
  onSave: () => void;
  label?: string;
  isDisabled?: boolean;
  /** Points to an invalid field, which may be scrolled out of view. */
  hasFieldErrors?: boolean;
}

/** The content of a form's footer: the reason of a failed save, and the button that retries it. */
export function SaveFooter({
  mutation,
  onSave,
  label,
  isDisabled,
  hasFieldErrors,
}: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const reload = use(ReloadContext);
  const isStale = getFailureCode(mutation.error) === 'STALE_VERSION';
  return (
    <>
      <FieldError message={hasFieldErrors ? t('operator.checkFields') : undefined} />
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
