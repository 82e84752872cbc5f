import { useAdapters } from '@/adapters/context';
import { navigateBack } from '@/components/navigate-back';
import { useDiscardConfirmation } from '@/components/use-discard-confirmation';

/** Guards unsaved input, and returns the function that leaves the form after a successful save. */
export function useLeaveForm(hasUnsavedChanges: boolean, successMessage: string): () => void {
  const { toast } = useAdapters();
  const markSaved = useDiscardConfirmation(hasUnsavedChanges);
  return () => {
    toast.show(successMessage, 'success');
    markSaved();
    navigateBack();
  };
}
