import { BOOKING_TYPES } from '@restaurant-finder/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVenue } from '@/api/venues';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { navigateBack } from '@/components/navigate-back';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';

import { BookingSkeleton } from '../booking-skeleton';
import { BookingForm } from './booking-form';

export function BookingFormScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ id: string; type?: string; partySize?: string }>();
  const type = BOOKING_TYPES.find((candidate) => candidate === parameters.type) ?? 'table';
  const partySize = parameters.partySize ? Number.parseInt(parameters.partySize, 10) : undefined;
  return (
    <Screen>
      <Header title={t(`booking.request.${type}`)} dismissal="close" />
      <QueryView query={useVenue(parameters.id)} skeleton={<BookingSkeleton />}>
        {(venue) =>
          venue.bookingTypes.includes(type) ? (
            <BookingForm venue={venue} type={type} partySize={partySize} />
          ) : (
            <EmptyState
              illustration="serviceBell"
              title={t('common.notFound.title')}
              message={t('errors.BOOKING_TYPE_NOT_OFFERED')}
              action={{ label: t('common.back'), onPress: navigateBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
