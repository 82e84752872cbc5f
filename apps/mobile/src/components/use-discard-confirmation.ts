import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { alert } = useAdapters();
  return () =>
    alert.confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true. Call the returned function
 * after a successful save, to navigate away without the question.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function markSaved(): void {
    isSavedRef.current = true;
  };
}
