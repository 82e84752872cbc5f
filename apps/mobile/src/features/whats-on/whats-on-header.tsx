import { DEFAULT_RADIUS_KM, getBerlinDate, getBerlinDateTime } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WhatsOnRegion } from '@/api/whats-on';
import { FilterSheet } from '@/components/filter/filter-sheet';
import { TabHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/stack';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';

interface WhatsOnHeaderProps {
  region: WhatsOnRegion;
  loadedAt: string | undefined;
  onRadiusChange: (radiusKm: number | undefined) => void;
}

export function WhatsOnHeader({
  region: { origin, radiusKm },
  loadedAt,
  onRadiusChange,
}: WhatsOnHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatRadius, formatInstant } = useFormat();
  const today = getBerlinDate(useNow());
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);

  function describeLoadTime(timestamp: string): string {
    const { date, time } = getBerlinDateTime(timestamp);
    return t('whatsOn.updatedAt', { time: date === today ? time : formatInstant(timestamp) });
  }

  const coversWholeTown = Boolean(origin?.town) && radiusKm === undefined;
  const subtitle = joinParts(
    origin?.town?.name ?? t('discover.nearMe'),
    !coversWholeTown && formatRadius(radiusKm ?? DEFAULT_RADIUS_KM),
    loadedAt && describeLoadTime(loadedAt),
  );

  return (
    <>
      <TabHeader
        title={t('common.tabs.whatsOn')}
        subtitle={origin ? subtitle : undefined}
        action={
          <Row>
            <IconButton
              icon={MapPin}
              variant="surface"
              label={t('discover.changeLocation')}
              onPress={() => router.push('/towns')}
            />
            <IconButton
              icon={Crosshair}
              variant="surface"
              label={t('filter.radius')}
              onPress={() => setIsChoosingRadius(true)}
            />
          </Row>
        }
      />
      {isChoosingRadius && (
        <FilterSheet
          sections={['radius']}
          filter={{ radiusKm }}
          onChange={(filter) => onRadiusChange(filter.radiusKm)}
          onClose={() => setIsChoosingRadius(false)}
        />
      )}
    </>
  );
}
