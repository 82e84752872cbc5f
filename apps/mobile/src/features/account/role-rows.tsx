import type { Role } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasInbox } from '@/api/inbox';
import { ListGroup, ListRow } from '@/components/list-group';
import { useBadgeCount } from '@/state/use-badge-count';

/** The entries to the operator console and the moderator panel. */
export function RoleRows({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  const hasInbox = useHasInbox();
  const openRequestCount = useBadgeCount('openRequestCount');
  return (
    <ListGroup>
      <ListRow
        icon={Store}
        label={t(role === 'guest' ? 'account.becomeOperator' : 'account.myVenues')}
        onPress={() => router.navigate('/operator')}
      />
      {hasInbox && (
        <ListRow
          icon={Inbox}
          label={t('inbox.title')}
          badgeCount={openRequestCount}
          onPress={() => router.navigate('/inbox')}
        />
      )}
      {role === 'moderator' && (
        <ListRow
          icon={ShieldCheck}
          label={t('account.moderation')}
          onPress={() => router.navigate('/moderation')}
        />
      )}
    </ListGroup>
  );
}
