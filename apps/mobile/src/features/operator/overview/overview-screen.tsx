import { listUnmetRequirements, type ManagedVenue } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/context';
import { useDeleteVenue, useManagedVenue, useSetVenueStatus } from '@/api/management';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/error-notice';
import { Footer } from '@/components/footer';
import { IconButton } from '@/components/icon-button';
import { ListGroup, ListRow } from '@/components/list-group';
import { ScrollBody } from '@/components/scroll-body';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import { useRefreshControl } from '@/components/use-refresh-control';
import { useIsOffline } from '@/state/use-connection';
import { useUser } from '@/state/use-session';
import { VenueHeading } from '../console/venue-heading';
import { DeleteRow } from '../editor/delete-row';
import { HiddenNotice } from '../editor/hidden-content';
import { useVenueParameters } from '../editor/venue-routes';
import { VenueScreen } from '../editor/venue-screen';
import { BookingTiles } from './booking-tiles';
import { EditorLinks } from './editor-links';
import { PublicationChecklist } from './publication-checklist';

function OverviewSkeleton(): ReactElement {
  return (
    <Column gap="lg">
      <RowsSkeleton rowCount={1} />
      <Skeleton>
        <SkeletonBlock height={76} />
        <SkeletonBlock height={208} />
        <SkeletonBlock height={208} />
      </Skeleton>
    </Column>
  );
}

function Overview({ venue }: { venue: ManagedVenue }): ReactElement {
  const { t } = useTranslation();
  const { alert, toast, haptics } = useAdapters();
  const isOffline = useIsOffline();
  const role = useUser()?.role ?? 'guest';
  const setStatus = useSetVenueStatus();
  const deleteVenue = useDeleteVenue();
  const unmetRequirements = listUnmetRequirements(venue, role);
  const { id, status } = venue;
  const refreshControl = useRefreshControl(useManagedVenue(id).refetch);

  function publishVenue(): void {
    setStatus.mutate(
      { id, status: 'published' },
      {
        onSuccess() {
          haptics.play('success');
          toast.show(t('operator.overview.published'), 'success');
        },
      },
    );
  }

  async function unpublishVenue(): Promise<void> {
    const isConfirmed = await alert.confirm({
      title: t('operator.overview.unpublishTitle'),
      message: t('operator.overview.unpublishMessage'),
      confirmLabel: t('operator.overview.unpublish'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) setStatus.mutate({ id, status: 'draft' });
  }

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
        {status === 'published' && (
          <>
            <ErrorNotice error={setStatus.error} />
            <ListGroup>
              <ListRow
                icon={EyeOff}
                label={t('operator.overview.unpublish')}
                trailingIcon={null}
                isDisabled={isOffline || setStatus.isPending}
                onPress={unpublishVenue}
              />
            </ListGroup>
          </>
        )}
        <DeleteRow
          label={t('operator.overview.delete')}
          name={venue.name}
          message={t('operator.overview.deleteMessage')}
          isBusy={deleteVenue.isPending}
          onDelete={() =>
            deleteVenue.mutate({ id }, { onSuccess: () => router.dismissTo('/operator') })
          }
        />
      </ScrollBody>
      {status === 'draft' && (
        <Footer>
          <ErrorNotice error={setStatus.error} />
          <Button
            label={t('operator.overview.publish')}
            isBusy={setStatus.isPending}
            isDisabled={isOffline || unmetRequirements.length > 0}
            onPress={publishVenue}
          />
        </Footer>
      )}
    </>
  );
}

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useVenueParameters();
  return (
    <VenueScreen
      title={t('operator.overview.title')}
      skeleton={<OverviewSkeleton />}
      action={
        <IconButton
          icon={Eye}
          label={t('operator.overview.preview')}
          onPress={() => router.navigate(`/venues/${venueId}`)}
        />
      }
    >
      {(venue) => <Overview venue={venue} />}
    </VenueScreen>
  );
}
