import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/context';
import { navigateBack } from '@/components/navigate-back';
import { useDiscardConfirmation } from '@/components/use-discard-confirmation';

/**
 * Guards unsaved changes. Returns the function that confirms a save, and then goes back or
 * replaces the editor with `nextPath`.
 */
export function useFinishEditing(hasUnsavedChanges: boolean): (nextPath?: string) => void {
  const { t } = useTranslation();
  const { toast, haptics } = useAdapters();
  const markSaved = useDiscardConfirmation(hasUnsavedChanges);
  return (nextPath) => {
    markSaved();
    haptics.play('success');
    toast.show(t('common.saved'), 'success');
    if (nextPath) router.replace(nextPath);
    else navigateBack();
  };
}
