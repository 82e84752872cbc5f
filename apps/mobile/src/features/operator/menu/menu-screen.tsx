import { countMenuItems, MAX_MENU_ITEMS } from '@restaurant-finder/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useManagedVenue } from '@/api/management';
import { IconButton } from '@/components/icon-button';
import { EntryList } from '../editor/entry-list';
import { openVenuePage, useVenueParameters } from '../editor/venue-routes';
import { VenueScreen } from '../editor/venue-screen';
import { DishList } from './dish-list';

export function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useVenueParameters();
  const hasMenu = Boolean(useManagedVenue(venueId).data?.menu.length);
  return (
    <VenueScreen
      title={t('operator.menu.title')}
      action={
        hasMenu && (
          <IconButton
            icon={ArrowUpDown}
            label={t('operator.menu.arrange')}
            onPress={() => openVenuePage(venueId, 'menu-order')}
          />
        )
      }
    >
      {({ menu }) => (
        <EntryList
          isEmpty={menu.length === 0}
          isFull={countMenuItems(menu) >= MAX_MENU_ITEMS}
          emptyState={{
            illustration: 'soup',
            title: t('operator.menu.emptyTitle'),
            message: t('operator.menu.emptyMessage'),
          }}
          addLabel={t('operator.menu.add')}
          onAdd={() => openVenuePage(venueId, 'dish')}
          secondaryAction={{
            label: t('operator.menu.import'),
            onPress: () => openVenuePage(venueId, 'menu-import'),
          }}
        >
          <DishList
            sections={menu}
            onPressDish={(dish) => openVenuePage(venueId, 'dish', dish.id)}
          />
        </EntryList>
      )}
    </VenueScreen>
  );
}
