import type { BookingSettings } from '@restaurant-finder/domain';
import type { ReactElement, ReactNode } from 'react';
import { useBookingSettings } from '@/api/booking-settings';
import { QueryView } from '@/components/query-view';
import { useVenueParameters } from '../editor/venue-routes';
import { FormSkeleton, OperatorScreen } from '../editor/venue-screen';

interface SettingsScreenProps {
  title: string;
  children: (settings: BookingSettings, venueId: string) => ReactNode;
}

function SettingsContent({ children }: Pick<SettingsScreenProps, 'children'>): ReactElement {
  const { venueId } = useVenueParameters();
  return (
    <QueryView query={useBookingSettings(venueId)} skeleton={<FormSkeleton />}>
      {(settings) => children(settings, venueId)}
    </QueryView>
  );
}

/** A screen that shows the booking settings of the route's venue. */
export function SettingsScreen({ title, children }: SettingsScreenProps): ReactElement {
  return (
    <OperatorScreen title={title}>
      <SettingsContent>{children}</SettingsContent>
    </OperatorScreen>
  );
}
