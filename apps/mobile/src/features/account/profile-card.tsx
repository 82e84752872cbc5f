import type { User } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { isLargeText } from '@/theme/large-text';

import { Avatar } from './avatar';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityHint={t('account.profile')}
      onPress={() => router.navigate('/settings/profile')}
    >
      <Card>
        <Row gap="md">
          {!isLargeText() && <Avatar name={user.displayName || user.email} size="small" />}
          <Column isFlexible>
            <Text variant="cardTitle" numberOfLines={2}>
              {user.displayName || t('account.addName')}
            </Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {user.email}
            </Text>
          </Column>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Row>
      </Card>
    </Touchable>
  );
}
