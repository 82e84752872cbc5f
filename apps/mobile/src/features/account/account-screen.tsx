import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/header';
import { ListGroup, ListRow } from '@/components/list-group';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Text } from '@/components/text';
import { useServices } from '@/state/services';
import { useUser } from '@/state/use-session';

import { LegalRow } from './legal-row';
import { PreferenceRows } from './preference-rows';
import { ProfileCard } from './profile-card';
import { RoleRows } from './role-rows';
import { SessionRows } from './session-rows';
import { SignInCard } from './sign-in-card';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { config } = useServices();
  const user = useUser();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.account')} />
      <ScrollBody>
        {user ? <ProfileCard user={user} /> : <SignInCard />}
        <RoleRows role={user?.role ?? 'guest'} />
        <PreferenceRows />
        <ListGroup>
          <ListRow
            icon={MessageCircle}
            label={t('account.feedback.title')}
            onPress={() => router.navigate('/settings/feedback')}
          />
          <LegalRow page="imprint" />
          <LegalRow page="privacy" />
          <ListRow
            icon={Scale}
            label={t('account.licences.title')}
            onPress={() => router.navigate('/settings/licences')}
          />
        </ListGroup>
        {user && <SessionRows />}
        <Text variant="caption" color="textSecondary" isCentered>
          {t('account.version', { version: config.appVersion })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
