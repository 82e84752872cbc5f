import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { navigateBack } from '@/components/navigate-back';
import { useDiscardConfirmation } from '@/components/use-discard-confirmation';

interface EditorActions {
  /** Goes back, or replaces the editor with `nextPath`. */
  finishSave: (nextPath?: string) => void;
  finishDeletion: () => void;
}

/** Guards unsaved changes. Returns the functions that confirm a success and close the editor. */
export function useFinishEditing(hasUnsavedChanges: boolean): EditorActions {
  const { t } = useTranslation();
  const { toast, haptics } = useAdapters();
  const markSaved = useDiscardConfirmation(hasUnsavedChanges);

  function closeEditor(message: string, nextPath?: string): void {
    markSaved();
    haptics.play('success');
    toast.show(message, 'success');
    if (nextPath) router.replace(nextPath);
    else navigateBack();
  }

  return {
    finishSave: (nextPath) => closeEditor(t('common.saved'), nextPath),
    finishDeletion: () => closeEditor(t('operator.deletion.done')),
  };
}
