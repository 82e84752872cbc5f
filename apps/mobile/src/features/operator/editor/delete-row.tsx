import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { ErrorNotice } from '@/components/error-notice';
import { ListGroup, ListRow } from '@/components/list-group';
import { useIsOffline } from '@/state/use-connection';

import type { MutationState } from './save-footer';

export interface DeleteRowProps {
  label: string;
  /** The name of what is deleted, for the confirmation. */
  name: string;
  message?: string;
  /** Omitted where the form shows the state of the deletion. */
  mutation?: MutationState;
  onDelete: () => void;
}

export function useConfirmDeletion(): (title: string, message?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { alert } = useAdapters();
  return (title, message = t('operator.deletion.message')) =>
    alert.confirm({
      title,
      message,
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
}

export function DeleteRow({
  label,
  name,
  message,
  mutation,
  onDelete,
}: DeleteRowProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const confirmDeletion = useConfirmDeletion();

  async function handlePress(): Promise<void> {
    if (await confirmDeletion(t('operator.deletion.title', { name }), message)) onDelete();
  }

  return (
    <>
      <ErrorNotice error={mutation?.error ?? null} />
      <ListGroup>
        <ListRow
          icon={Trash2}
          label={label}
          trailingIcon={null}
          isDestructive
          isDisabled={isOffline || mutation?.isPending}
          onPress={handlePress}
        />
      </ListGroup>
    </>
  );
}
