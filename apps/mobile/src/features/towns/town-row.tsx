import type { TownWithVenueCount } from '@restaurant-finder/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTownSearch } from '@/api/towns';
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

/** A town that had no venues when it was saved may have some by now. */
export function SavedTownRow({ town, ...props }: TownRowProps): ReactElement {
  const matches = useTownSearch(town.venueCount === 0 ? town.name : '').data?.items;
  return <TownRow town={matches?.find(({ id }) => id === town.id) ?? town} {...props} />;
}
