import { countMenuItems, MAX_MENU_ITEMS } from '@restaurant-finder/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';

import { EntryList } from '../editor/entry-list';
import { VenueScreen } from '../editor/operator-screen';
import { EntryListSkeleton } from '../editor/skeletons';
import { openVenuePage } from '../editor/venue-routes';
import { DishList } from './dish-list';

export function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueScreen
      title={t('operator.menu.title')}
      skeleton={<EntryListSkeleton />}
      renderAction={({ id, menu }) =>
        menu.length > 0 && (
          <IconButton
            icon={ArrowUpDown}
            label={t('operator.menu.arrange')}
            onPress={() => openVenuePage(id, 'menu-order')}
          />
        )
      }
    >
      {({ id, menu }) => (
        <EntryList
          isEmpty={menu.length === 0}
          isFull={countMenuItems(menu) >= MAX_MENU_ITEMS}
          emptyState={{
            illustration: 'soup',
            title: t('operator.menu.emptyTitle'),
            message: t('operator.menu.emptyMessage'),
          }}
          addLabel={t('operator.menu.add')}
          onAdd={() => openVenuePage(id, 'dish')}
          secondaryAction={{
            label: t('operator.menu.import'),
            onPress: () => openVenuePage(id, 'menu-import'),
          }}
        >
          <DishList sections={menu} onPressDish={(dish) => openVenuePage(id, 'dish', dish.id)} />
        </EntryList>
      )}
    </VenueScreen>
  );
}
