import type { VenueDetail, VenueSummary } from '@restaurant-finder/domain';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { navigateBack } from '@/components/navigate-back';
import { OfflineBanner } from '@/components/offline-banner';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useLinks } from '@/components/use-links';
import { FavouriteButton } from '@/components/venue/favourite-button';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { getShareText } from './share-text';

const BUTTON_ROW_HEIGHT = 52;
const FADE_DURATION_MS = 160;
export const COLLAPSED_HEADER_HEIGHT = BUTTON_ROW_HEIGHT + TOUCH_TARGET_SIZE;

interface VenueHeaderProps {
  summary: VenueSummary;
  venue: VenueDetail | undefined;
  isCollapsed: boolean;
  /** The section tabs, shown once the photo has scrolled away. */
  children: ReactNode;
}

/** Buttons that float over the photo, and become a solid bar when it has scrolled away. */
export function VenueHeader({
  summary,
  venue,
  isCollapsed,
  children,
}: VenueHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const links = useLinks();
  const isOverPhoto = useIsFocused() && !isCollapsed && summary.coverPhoto !== null;
  const variant = isCollapsed ? 'plain' : 'floating';
  return (
    <View style={styles.header}>
      {isOverPhoto && <StatusBar style="light" />}
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        {isCollapsed && (
          <Animated.View
            entering={FadeIn.duration(FADE_DURATION_MS)}
            exiting={FadeOut.duration(FADE_DURATION_MS)}
            style={[StyleSheet.absoluteFill, styles.background]}
          />
        )}
        <Row gap="xs" style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            variant={variant}
            label={t('common.back')}
            onPress={navigateBack}
          />
          <Column isFlexible style={styles.bar}>
            {isCollapsed && (
              <Text variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {summary.name}
              </Text>
            )}
          </Column>
          {venue?.status === 'published' && (
            <IconButton
              icon={Share}
              variant={variant}
              label={t('venue.share')}
              onPress={() => links.shareText(getShareText(venue))}
            />
          )}
          {(!venue || venue.status === 'published') && (
            <FavouriteButton venue={summary} variant={variant} />
          )}
        </Row>
        {isCollapsed && children}
      </View>
      <OfflineBanner />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  bar: { pointerEvents: 'box-none' },
  background: { backgroundColor: colors.background },
  buttons: { height: BUTTON_ROW_HEIGHT, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
}));
