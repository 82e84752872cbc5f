import type { VenueDetail } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Divider } from '@/components/divider';
import { Text } from '@/components/text';
import { spacing } from '@/theme/tokens';

import { MenuItemRow } from './menu-item-row';
import { getMenuRows } from './menu-rows';

const PREVIEW_ITEM_COUNT = 5;

/** The first dishes, and the way to the whole menu with its filters. */
export function MenuPreview({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const rows = getMenuRows(venue.menu, {});
  return (
    <>
      {rows.slice(0, PREVIEW_ITEM_COUNT).map(({ item, sectionName, isFirstInSection }, index) => (
        <Fragment key={item.id}>
          {isFirstInSection ? (
            <Text
              role="heading"
              variant="secondaryStrong"
              color="accent"
              style={index > 0 && { marginTop: spacing.md }}
            >
              {sectionName}
            </Text>
          ) : (
            <Divider />
          )}
          <MenuItemRow item={item} />
        </Fragment>
      ))}
      <Button
        variant="secondary"
        label={t('venue.fullMenu', { count: rows.length })}
        onPress={() => router.navigate(`/venues/${venue.id}/menu`)}
      />
    </>
  );
}
