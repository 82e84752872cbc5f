import { useAdapters } from '@/adapters/context';
import { navigateBack } from '@/components/navigate-back';
import { useDiscardConfirmation } from '@/components/use-discard-confirmation';

/** Confirms discarding unsaved input, and returns the function that closes the form after a save. */
export function useLeaveForm(hasUnsavedChanges: boolean, successMessage: string): () => void {
  const { toast } = useAdapters();
  const markSaved = useDiscardConfirmation(hasUnsavedChanges);
  return () => {
    toast.show(successMessage, 'success');
    markSaved();
    navigateBack();
  };
}
