import type { ManagedVenue } from '@restaurant-finder/domain';
import type { ReactElement, ReactNode } from 'react';
import { useManagedVenue } from '@/api/management';
import { Header } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { CardsSkeleton } from '@/components/skeleton';
import { useVenueParameters } from './venue-routes';

export interface VenueScreenProps {
  title: string;
  action?: ReactNode;
  skeleton?: ReactElement;
  children: (venue: ManagedVenue) => ReactNode;
}

export function OperatorScreen({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen>
      <Header title={title} action={action} />
      <SignInGate>{children}</SignInGate>
    </Screen>
  );
}

export function FormSkeleton(): ReactElement {
  return <CardsSkeleton height={72} cardCount={5} />;
}

function VenueContent({
  skeleton = <FormSkeleton />,
  children,
}: Pick<VenueScreenProps, 'skeleton' | 'children'>): ReactElement {
  const query = useManagedVenue(useVenueParameters().venueId);
  return (
    <QueryView query={query} skeleton={skeleton}>
      {children}
    </QueryView>
  );
}

/** A screen that shows the current state of the route's venue. */
export function VenueScreen({ title, action, ...props }: VenueScreenProps): ReactElement {
  return (
    <OperatorScreen title={title} action={action}>
      <VenueContent {...props} />
    </OperatorScreen>
  );
}
