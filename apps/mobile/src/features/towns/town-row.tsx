import type { TownWithVenueCount } from '@restaurant-finder/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '@/i18n/format-dates';
import { LocationRow, type LocationRowProps } from './location-row';

interface TownRowProps extends Omit<LocationRowProps, 'icon' | 'title' | 'description'> {
  town: TownWithVenueCount;
}

export function TownRow({ town, ...props }: TownRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, district, state, venueCount } = town;
  return (
    <LocationRow
      icon={MapPin}
      title={name}
      description={joinParts(district !== name && district, state)}
      warning={venueCount === 0 ? t('discover.empty.noVenuesTitle') : undefined}
      {...props}
    />
  );
}
