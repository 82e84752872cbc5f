import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useLegalLinks } from '@/api/account';
import { ListRow } from '@/components/list-group';
import { useLinks } from '@/components/use-links';
import { useIsOffline } from '@/state/use-connection';

/** Opens the imprint or the privacy notice at the address that the deployment configures. */
export function LegalRow({ page }: { page: 'imprint' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const links = useLinks();
  const query = useLegalLinks();
  const isOffline = useIsOffline();

  async function openPage(): Promise<void> {
    const legalLinks = query.data ?? (await query.refetch()).data;
    const url = legalLinks?.[`${page}Url`];
    if (url) links.openUrl(url);
    else if (legalLinks) toast.show(t('account.legalUnavailable'), 'info');
  }

  return (
    <ListRow
      icon={page === 'imprint' ? FileText : Lock}
      label={t(`account.${page}`)}
      trailingIcon={ExternalLink}
      isDisabled={isOffline && !query.data}
      onPress={openPage}
    />
  );
}
