import type { User } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Illustration } from '@/components/illustration';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useHasSessionExpired } from '@/state/use-session';
import { radius } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [initial] = Array.from(user.displayName || user.email);
  return (
    <Touchable
      accessibilityHint={t('account.profile')}
      onPress={() => router.navigate('/settings/profile')}
    >
      <Card>
        <Row gap="md">
          <View aria-hidden style={styles.avatar}>
            <Text variant="section" color="background" allowFontScaling={false}>
              {initial?.toUpperCase()}
            </Text>
          </View>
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

export function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const hasExpired = useHasSessionExpired();
  return (
    <Card>
      <Row gap="md">
        <Illustration name="key" size={52} />
        <Column isFlexible>
          <Text variant="cardTitle">
            {t(hasExpired ? 'signIn.expiredTitle' : 'account.signedOutTitle')}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t(hasExpired ? 'signIn.expiredMessage' : 'account.signedOutMessage')}
          </Text>
        </Column>
      </Row>
      <Button label={t('signIn.action')} onPress={() => router.navigate('/sign-in')} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
}));
