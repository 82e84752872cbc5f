import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import { FieldError } from '@/components/field-error';
import { SubmitButton } from '@/components/submit-button';

import { ReloadContext } from './snapshot';

export interface MutationState {
  error: Error | null;
  isPending: boolean;
}

interface SaveFooterProps {
  mutation: MutationState;
  onSave: () => void;
  label?: string;
  isDisabled?: boolean;
  /** Points to an invalid field, which may be scrolled out of view. */
  hasFieldErrors?: boolean;
}

/** The content of an editor's footer. After a version conflict, its button reloads the form. */
export function SaveFooter({
  mutation,
  onSave,
  label,
  isDisabled,
  hasFieldErrors,
}: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  const reloadForm = use(ReloadContext);
  if (reloadForm && getFailureCode(mutation.error) === 'STALE_VERSION') {
    return <SubmitButton mutation={mutation} label={t('operator.reload')} onPress={reloadForm} />;
  }
  return (
    <>
      <FieldError message={hasFieldErrors ? t('operator.checkFields') : undefined} />
      <SubmitButton
        mutation={mutation}
        label={label ?? t('common.save')}
        isDisabled={isDisabled}
        onPress={onSave}
      />
    </>
  );
}
