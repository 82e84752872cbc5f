import type { VenueDetail } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VenueLocationMap } from '@/components/map/venue-location-map';
import { Section } from '@/components/section';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useLinks } from '@/components/use-links';
import { useDistanceLabel } from '@/components/venue/use-venue-labels';
import { formatAddress } from '@/i18n/format-address';
import { usePosition } from '@/state/use-location';

import { EventList } from './event-list';
import { HoursTable } from './hours-table';
import { MenuPreview } from './menu-preview';
import { OfferList } from './offer-list';

export type SectionName = 'offers' | 'menu' | 'events' | 'hours' | 'location';

/** Returns the sections for which `venue` has content, in the order of the page. */
export function getSectionNames(venue: VenueDetail): SectionName[] {
  const listSections = (['offers', 'menu', 'events'] as const).filter(
    (name) => venue[name].length > 0,
  );
  return [...listSections, 'hours', 'location'];
}

function VenueLocation({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const distance = useDistanceLabel(venue, usePosition());
  return (
    <>
      <VenueLocationMap venue={venue} onPress={() => links.openDirections(venue)} />
      <Column>
        <Text variant="bodyStrong" selectable>
          {formatAddress(venue)}
        </Text>
        {distance !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {t('venue.distanceFromYou', { distance })}
          </Text>
        )}
      </Column>
    </>
  );
}

export function VenueSection({
  name,
  venue,
}: {
  name: SectionName;
  venue: VenueDetail;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`venue.${name}`)}>
      {name === 'offers' && <OfferList offers={venue.offers} />}
      {name === 'menu' && <MenuPreview venue={venue} />}
      {name === 'events' && (
        <EventList events={venue.events} isRestricted={venue.status !== 'published'} />
      )}
      {name === 'hours' && <HoursTable hours={venue.hours} />}
      {name === 'location' && <VenueLocation venue={venue} />}
    </Section>
  );
}
