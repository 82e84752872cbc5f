import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportAccount } from '@/api/account';
import { ListRow } from '@/components/list-group';
import { useIsOffline } from '@/state/use-connection';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const exportAccount = useExportAccount();
  return (
    <ListRow
      icon={Download}
      label={t(exportAccount.isPending ? 'account.exporting' : 'account.export')}
      trailingIcon={null}
      isDisabled={isOffline || exportAccount.isPending}
      onPress={() => exportAccount.mutate()}
    />
  );
}
