import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Row } from '@/components/stack';
import { useConfirmDiscard } from '@/components/use-discard-confirmation';

interface DraftSheetProps {
  title: string;
  hasChanges: boolean;
  /** Without it, the draft is incomplete and cannot be applied. */
  onApply: (() => void) | undefined;
  onDelete?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose changes take effect with its button. Closing it asks before they are lost. */
export function DraftSheet({
  title,
  hasChanges,
  onApply,
  onDelete,
  onClose,
  children,
}: DraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function dismiss(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  function runAndClose(action: (() => void) | undefined): void {
    action?.();
    onClose();
  }

  const applyAction = {
    label: t('operator.apply'),
    isDisabled: !onApply,
    onPress: () => runAndClose(onApply),
  };
  const footer = onDelete ? (
    <Row gap="sm">
      <Button
        variant="danger"
        label={t('common.delete')}
        isFlexible
        onPress={() => runAndClose(onDelete)}
      />
      <Button {...applyAction} isFlexible />
    </Row>
  ) : (
    <Button {...applyAction} />
  );
  return (
    <Sheet title={title} onClose={dismiss} footer={footer}>
      {children}
    </Sheet>
  );
}
