import type { ManagedVenue } from '@restaurant-finder/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useManagedVenue } from '@/api/managed-venues';
import { Header } from '@/components/header';
import { getAvailableData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';

import { useVenueParameters } from './venue-routes';

interface OperatorScreenProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function OperatorScreen({ title, action, children }: OperatorScreenProps): ReactElement {
  return (
    <Screen>
      <Header title={title} action={action} />
      <SignInGate>{children}</SignInGate>
    </Screen>
  );
}

export interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  skeleton: ReactElement;
  /** Returns the button of the header, once the data is available. */
  renderAction?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryScreen<Data>({
  title,
  renderAction,
  ...props
}: QueryScreenProps<Data>): ReactElement {
  const data = getAvailableData(props.query);
  return (
    <OperatorScreen title={title} action={data && renderAction?.(data)}>
      <QueryView {...props} />
    </OperatorScreen>
  );
}

export type VenueScreenProps = Omit<QueryScreenProps<ManagedVenue>, 'query'>;

export function useRouteVenue(): UseQueryResult<ManagedVenue> {
  return useManagedVenue(useVenueParameters().venueId);
}

/** A screen that shows the current state of the route's venue. */
export function VenueScreen(props: VenueScreenProps): ReactElement {
  return <QueryScreen query={useRouteVenue()} {...props} />;
}
