import type { ManagedPhoto, ManagedVenue } from '@restaurant-finder/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletePhoto, useReorderPhotos } from '@/api/venue-content';
import { ErrorNotice } from '@/components/error-notice';
import { ListGroup, ListRow } from '@/components/list-group';
import { Sheet } from '@/components/sheet';
import { VenuePicture } from '@/components/venue/venue-picture';
import { useIsOffline } from '@/state/use-connection';

import { DeleteRow } from '../editor/delete-row';
import { HiddenNotice } from '../editor/hidden-content';
import { moveItem } from '../editor/list-edits';

interface PhotoSheetProps {
  venue: ManagedVenue;
  photo: ManagedPhoto;
  onClose: () => void;
}

export function PhotoSheet({ venue, photo, onClose }: PhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const reorderPhotos = useReorderPhotos();
  const deletePhoto = useDeletePhoto();
  const isDisabled = useIsOffline() || reorderPhotos.isPending;
  const photoIds = venue.photos.map(({ id }) => id);
  const index = photoIds.indexOf(photo.id);
  const title = t('operator.photos.number', { number: index + 1 });

  function movePhoto(toIndex: number): void {
    reorderPhotos.mutate(
      { venueId: venue.id, version: venue.version, photoIds: moveItem(photoIds, index, toIndex) },
      { onSuccess: onClose },
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <VenuePicture venue={{ ...venue, coverPhoto: photo }} isRestricted />
      <HiddenNotice hiddenReason={photo.hiddenReason} onNavigate={onClose} />
      <ErrorNotice error={reorderPhotos.error} />
      <ListGroup>
        <ListRow
          icon={Star}
          label={t('operator.photos.makeCover')}
          trailingIcon={null}
          isDisabled={isDisabled || index === 0}
          onPress={() => movePhoto(0)}
        />
        <ListRow
          icon={ArrowLeft}
          label={t('operator.photos.moveForward')}
          trailingIcon={null}
          isDisabled={isDisabled || index === 0}
          onPress={() => movePhoto(index - 1)}
        />
        <ListRow
          icon={ArrowRight}
          label={t('operator.photos.moveBack')}
          trailingIcon={null}
          isDisabled={isDisabled || index === photoIds.length - 1}
          onPress={() => movePhoto(index + 1)}
        />
      </ListGroup>
      <DeleteRow
        label={t('operator.photos.delete')}
        name={title}
        mutation={deletePhoto}
        onDelete={() => deletePhoto.mutate({ venueId: venue.id, id: photo.id })}
      />
    </Sheet>
  );
}
