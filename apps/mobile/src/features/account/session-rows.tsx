import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { ListGroup, ListRow } from '@/components/list-group';
import { useServices } from '@/state/services';
import { useIsOffline } from '@/state/use-connection';

import { ExportRow } from './export-row';

export function SessionRows(): ReactElement {
  const { t } = useTranslation();
  const { alert } = useAdapters();
  const isOffline = useIsOffline();
  const { authClient } = useServices();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await alert.confirm({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) authClient.signOut();
  }

  return (
    <ListGroup>
      <ExportRow />
      <ListRow
        icon={LogOut}
        label={t('account.signOut')}
        trailingIcon={null}
        onPress={confirmSignOut}
      />
      <ListRow
        icon={Trash}
        label={t('account.deletion.title')}
        isDestructive
        isDisabled={isOffline}
        onPress={() => router.navigate('/settings/delete-account')}
      />
    </ListGroup>
  );
}
