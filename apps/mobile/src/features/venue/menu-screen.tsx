import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVenue } from '@/api/venues';
import { Header } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';

import { BookingFooter } from './booking-footer';
import { MenuList } from './menu-list';
import { MenuSkeleton } from './venue-skeleton';

export function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useVenue(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen>
      <Header title={query.data?.name ?? t('venue.menu')} />
      <QueryView query={query} skeleton={<MenuSkeleton />}>
        {(venue) => (
          <>
            <MenuList menu={venue.menu} />
            <BookingFooter venue={venue} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
