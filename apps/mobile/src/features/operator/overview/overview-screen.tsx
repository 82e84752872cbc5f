import { listUnmetRequirements, type ManagedVenue } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteVenue } from '@/api/managed-venues';
import { IconButton } from '@/components/icon-button';
import { ScrollBody } from '@/components/scroll-body';
import { SkeletonBlock } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import { useRefreshControl } from '@/components/use-refresh-control';
import { useUser } from '@/state/use-session';

import { VenueHeading, VenueHeadingSkeleton } from '../console/venue-heading';
import { DeleteRow } from '../editor/delete-row';
import { HiddenNotice } from '../editor/hidden-content';
import { QueryScreen, useRouteVenue } from '../editor/operator-screen';
import { ScreenSkeleton } from '../editor/skeletons';
import { BookingTiles } from './booking-tiles';
import { EditorLinks } from './editor-links';
import { PublishFooter, UnpublishRow } from './publication-actions';
import { PublicationChecklist } from './publication-checklist';

function OverviewSkeleton(): ReactElement {
  return (
    <ScreenSkeleton hasFooter={false}>
      <Column gap="lg">
        <VenueHeadingSkeleton />
        <Row gap="sm">
          <SkeletonBlock flex={1} height={78} />
          <SkeletonBlock flex={1} height={78} />
        </Row>
        <SkeletonBlock height={211} />
        <SkeletonBlock height={211} />
      </Column>
    </ScreenSkeleton>
  );
}

interface OverviewProps {
  venue: ManagedVenue;
  onRefresh: () => Promise<unknown>;
}

function Overview({ venue, onRefresh }: OverviewProps): ReactElement {
  const { t } = useTranslation();
  const deleteVenue = useDeleteVenue();
  const refreshControl = useRefreshControl(onRefresh);
  const unmetRequirements = listUnmetRequirements(venue, useUser()?.role ?? 'guest');
  const { id, status } = venue;

  return (
    <>
      <ScrollBody refreshControl={refreshControl}>
        <Row>
          <VenueHeading venue={venue} />
        </Row>
        <HiddenNotice hiddenReason={venue.hiddenReason} />
        {status === 'draft' ? (
          <PublicationChecklist venue={venue} unmetRequirements={unmetRequirements} />
        ) : (
          <BookingTiles venueId={id} />
        )}
        <EditorLinks venue={venue} />
        {status === 'published' && <UnpublishRow venueId={id} />}
        <DeleteRow
          label={t('operator.overview.delete')}
          name={venue.name}
          message={t('operator.overview.deleteMessage')}
          mutation={deleteVenue}
          onDelete={() =>
            deleteVenue.mutate({ id }, { onSuccess: () => router.dismissTo('/operator') })
          }
        />
      </ScrollBody>
      {status === 'draft' && (
        <PublishFooter venueId={id} isReady={unmetRequirements.length === 0} />
      )}
    </>
  );
}

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRouteVenue();
  return (
    <QueryScreen
      title={t('operator.overview.title')}
      query={query}
      skeleton={<OverviewSkeleton />}
      renderAction={({ id }) => (
        <IconButton
          icon={Eye}
          label={t('operator.overview.preview')}
          onPress={() => router.navigate(`/venues/${id}`)}
        />
      )}
    >
      {(venue) => <Overview venue={venue} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
