import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useSetVenueStatus } from '@/api/managed-venues';
import { ErrorNotice } from '@/components/error-notice';
import { Footer } from '@/components/footer';
import { ListGroup, ListRow } from '@/components/list-group';
import { SubmitButton } from '@/components/submit-button';
import { useIsOffline } from '@/state/use-connection';

export function PublishFooter({
  venueId,
  isReady,
}: {
  venueId: string;
  isReady: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { toast, haptics } = useAdapters();
  const setStatus = useSetVenueStatus();

  function confirmPublication(): void {
    haptics.play('success');
    toast.show(t('operator.overview.published'), 'success');
  }

  return (
    <Footer>
      <SubmitButton
        label={t('operator.overview.publish')}
        mutation={setStatus}
        isDisabled={!isReady}
        onPress={() =>
          setStatus.mutate({ id: venueId, status: 'published' }, { onSuccess: confirmPublication })
        }
      />
    </Footer>
  );
}

export function UnpublishRow({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const { alert } = useAdapters();
  const isOffline = useIsOffline();
  const setStatus = useSetVenueStatus();

  async function unpublishVenue(): Promise<void> {
    const isConfirmed = await alert.confirm({
      title: t('operator.overview.unpublishTitle'),
      message: t('operator.overview.unpublishMessage'),
      confirmLabel: t('operator.overview.unpublish'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) setStatus.mutate({ id: venueId, status: 'draft' });
  }

  return (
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
  );
}
