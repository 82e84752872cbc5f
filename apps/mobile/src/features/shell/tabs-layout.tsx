import { Tabs } from 'expo-router/js-tabs';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { useBadgeCount } from '@/state/use-badge-count';
import { NARROW_SCREEN_WIDTH } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: '(discover)', labelKey: 'discover', icon: Compass },
  { name: 'whats-on', labelKey: 'whatsOn', icon: BadgePercent },
  { name: 'favourites', labelKey: 'favourites', icon: Heart },
  { name: 'bookings', labelKey: 'bookings', icon: CalendarCheck },
  { name: 'account', labelKey: 'account', icon: CircleUserRound },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const openRequestCount = useBadgeCount('openRequestCount');
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fontFamilies.semiBold,
          fontSize: isNarrow ? 10 : 11,
          lineHeight: 14,
        },
        tabBarBadgeStyle: {
          fontFamily: fontFamilies.bold,
          fontSize: 11,
          color: colors.onAccent,
          backgroundColor: colors.accent,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      }}
    >
      {TABS.map(({ name, labelKey, icon }) => {
        const title = t(`common.tabs.${labelKey}`);
        const hasBadge = name === 'bookings' && openRequestCount > 0;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: hasBadge
                ? t('inbox.tabLabel', { title, count: openRequestCount })
                : title,
              tabBarIcon: ({ focused }) => (
                <Icon icon={icon} size={24} color={focused ? 'accent' : 'textSecondary'} />
              ),
              tabBarBadge: hasBadge ? openRequestCount : undefined,
            }}
          />
        );
      })}
    </Tabs>
  );
}
