import type { VenueDetail, VenueSummary } from '@restaurant-finder/domain';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { BookingFooter } from './booking-footer';
import { PHOTO_HEIGHT, PhotoCarousel } from './photo-carousel';
import { SectionTabs } from './section-tabs';
import { useSectionAnchors } from './use-section-anchors';
import { COLLAPSED_HEADER_HEIGHT, VenueHeader } from './venue-header';
import { VenueHeading } from './venue-heading';
import { VenueOverview } from './venue-overview';
import { getSectionNames, type SectionName, VenueSection } from './venue-section';
import { VenueSourceNote } from './venue-source-note';

interface VenuePageProps {
  summary: VenueSummary;
  /** Undefined while only `summary` is known; `fallback` then stands in for the details. */
  venue: VenueDetail | undefined;
  fallback: ReactElement;
}

export function VenuePage({ summary, venue, fallback }: VenuePageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const collapseOffset = PHOTO_HEIGHT - radius.sheet - COLLAPSED_HEADER_HEIGHT;
  const anchors = useSectionAnchors<SectionName>(scrollRef, collapseOffset - spacing.lg);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const sectionNames = venue ? getSectionNames(venue) : [];

  function updateHeader(offset: number, isAtEnd: boolean): void {
    setIsCollapsed(offset >= collapseOffset);
    anchors.trackScroll(offset, isAtEnd);
  }

  const handleScroll = useAnimatedScrollHandler(
    ({ contentOffset, contentSize, layoutMeasurement }) => {
      scrollOffset.set(contentOffset.y);
      const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      scheduleOnRN(updateHeader, contentOffset.y, isAtEnd);
    },
  );

  return (
    <View style={styles.page}>
      <VenueHeader summary={summary} venue={venue} isCollapsed={isCollapsed}>
        <SectionTabs
          tabs={sectionNames.map((name) => ({
            value: name,
            label: t(name === 'hours' ? 'venue.hoursTab' : `venue.${name}`),
          }))}
          value={anchors.activeSection}
          onSelect={anchors.scrollToSection}
        />
      </VenueHeader>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
      >
        <PhotoCarousel summary={summary} venue={venue} scrollOffset={scrollOffset} />
        <View style={[styles.body, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.overview}>
            <VenueHeading venue={summary} onShowHours={() => anchors.scrollToSection('hours')} />
            {venue ? <VenueOverview venue={venue} /> : fallback}
          </View>
          {venue &&
            sectionNames.map((name) => (
              <View key={name} onLayout={(event) => anchors.measureSection(name, event)}>
                <VenueSection name={name} venue={venue} />
              </View>
            ))}
          {venue && <VenueSourceNote venue={venue} />}
        </View>
      </Animated.ScrollView>
      {venue && <BookingFooter venue={venue} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  body: {
    marginTop: -radius.sheet,
    padding: spacing.screen,
    gap: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  overview: { gap: spacing.lg },
}));
