import type { VenueSummary } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePrefetchVenue } from '@/api/venues';

import { Touchable, type TouchableProps } from '../touchable';

/** A press that turns into a scroll within this time neither dims the row nor loads the venue. */
const PRESS_DELAY_MS = 80;

interface VenueLinkProps extends Omit<TouchableProps, 'onPress'> {
  venue: VenueSummary;
  onOpen?: () => void;
}

/** Opens the venue's screen, which starts to load as soon as the press begins. */
export function VenueLink({ venue, onOpen, ...props }: VenueLinkProps): ReactElement {
  const prefetchVenue = usePrefetchVenue();
  return (
    <Touchable
      role="link"
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={() => prefetchVenue(venue)}
      onPress={() => {
        // A screen reader activates the link without a press-in event.
        prefetchVenue(venue);
        onOpen?.();
        router.navigate(`/venues/${venue.id}`);
      }}
      {...props}
    />
  );
}
