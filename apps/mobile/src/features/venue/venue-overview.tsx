import { AMENITIES, type VenueDetail } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile, ActionTiles } from '@/components/action-tiles';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useLinks } from '@/components/use-links';
import { amenityIcons } from '@/theme/amenity-icons';
import { spacing } from '@/theme/tokens';

import { VenueSpecials } from './venue-specials';

/** The actions, specials, description and amenities at the top of a venue's page. */
export function VenueOverview({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const { phone, website, description } = venue;
  const amenities = AMENITIES.filter((amenity) => venue.properties.includes(amenity));
  return (
    <>
      {venue.status !== 'published' && (
        <Notice tone="warning" icon={Eye} message={t('venue.notPublished')} />
      )}
      <ActionTiles>
        {phone !== null && (
          <ActionTile
            icon={Phone}
            label={t('venue.call')}
            onPress={() => links.callPhoneNumber(phone)}
          />
        )}
        <ActionTile
          icon={Navigation}
          label={t('venue.directions')}
          onPress={() => links.openDirections(venue)}
        />
        {website !== null && (
          <ActionTile
            icon={Globe}
            label={t('venue.website')}
            onPress={() => links.openUrl(website)}
          />
        )}
        {venue.menu.length > 0 && (
          <ActionTile
            icon={BookOpen}
            label={t('venue.menu')}
            onPress={() => router.navigate(`/venues/${venue.id}/menu`)}
          />
        )}
      </ActionTiles>
      <VenueSpecials specials={venue.specials} />
      {(description !== '' || amenities.length > 0) && (
        <Section title={t(description === '' ? 'filter.amenities' : 'venue.about')}>
          {description !== '' && <Text>{description}</Text>}
          <Row isWrapping style={{ columnGap: spacing.lg, rowGap: spacing.sm }}>
            {amenities.map((amenity) => (
              <Row key={amenity} gap="xs">
                <Icon icon={amenityIcons[amenity]} size={16} />
                <Text variant="secondary">{t(`properties.${amenity}`)}</Text>
              </Row>
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
