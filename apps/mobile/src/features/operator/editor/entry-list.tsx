import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { Row } from '@/components/stack';
import { TextButton } from '@/components/text-button';
import { useIsOffline } from '@/state/use-connection';
import type { IllustrationName } from '@/theme/illustrations';

interface EntryListProps {
  isEmpty: boolean;
  isFull?: boolean;
  emptyState: { illustration: IllustrationName; title: string; message: string };
  addLabel: string;
  onAdd: () => void;
  isAdding?: boolean;
  /** Shown below the button of the empty state, and beside that of the footer. */
  secondaryAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A list of entries above the button that adds one, or its empty state. */
export function EntryList({
  isEmpty,
  isFull,
  emptyState,
  addLabel,
  onAdd,
  isAdding,
  secondaryAction,
  children,
}: EntryListProps): ReactElement {
  const isDisabled = useIsOffline();
  const addAction = {
    label: addLabel,
    onPress: onAdd,
    isBusy: isAdding,
    isDisabled: isDisabled || isFull,
  };
  if (isEmpty) {
    return (
      <EmptyState {...emptyState} action={addAction}>
        {secondaryAction && <TextButton {...secondaryAction} isDisabled={isDisabled} />}
      </EmptyState>
    );
  }
  return (
    <>
      {children}
      <Footer>
        {secondaryAction ? (
          <Row gap="sm" align="stretch">
            <Button {...secondaryAction} variant="secondary" isFlexible isDisabled={isDisabled} />
            <Button {...addAction} isFlexible />
          </Row>
        ) : (
          <Button {...addAction} />
        )}
      </Footer>
    </>
  );
}
