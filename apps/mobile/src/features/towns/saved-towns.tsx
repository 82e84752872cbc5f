import { MAX_PREFERRED_TOWNS, type TownWithVenueCount } from '@restaurant-finder/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferredTowns, useRemoveTown } from '@/api/towns';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Section } from '@/components/section';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsSyncBlocked } from '@/state/use-connection';
import { useSearchOrigin } from '@/state/use-location';

import { NearMeRow } from './near-me-row';
import { SavedTownRow } from './town-row';

export function SavedTowns({
  onSelect,
}: {
  onSelect: (town: TownWithVenueCount) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { items } = usePreferredTowns();
  const selectedTownId = useSearchOrigin()?.town?.id;
  const removeTown = useRemoveTown();
  const isBlocked = useIsSyncBlocked();
  return (
    <>
      <NearMeRow />
      {items.length === 0 ? (
        <EmptyState
          illustration="town"
          title={t('towns.empty.title')}
          message={t('towns.empty.message')}
        />
      ) : (
        <Section
          title={t('towns.saved')}
          action={
            <Text variant="secondary" color="textSecondary">
              {t('towns.savedCount', { count: items.length, max: MAX_PREFERRED_TOWNS })}
            </Text>
          }
        >
          <Column>
            {items.map((town) => (
              <SavedTownRow
                key={town.id}
                town={town}
                isActive={town.id === selectedTownId}
                onPress={() => onSelect(town)}
                action={
                  <IconButton
                    icon={Trash}
                    variant="outlined"
                    color="textSecondary"
                    label={t('towns.remove', { town: town.name })}
                    isDisabled={isBlocked}
                    onPress={() => removeTown(town)}
                  />
                }
              />
            ))}
          </Column>
        </Section>
      )}
    </>
  );
}
