import type { Photo } from '@restaurant-finder/domain';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { RemotePhoto } from '@/components/venue/remote-photo';
import { VENUE_PICTURE_ASPECT_RATIO } from '@/components/venue/venue-picture';
import { useIsOffline } from '@/state/use-connection';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { UploadTile } from '../photos/upload-tile';
import { usePickPhotos } from '../photos/use-pick-photos';
import type { EventControl } from './event-values';

interface EventPhotoFieldProps {
  control: EventControl;
  venueId: string;
  /** The picked photo while it is not yet uploaded. */
  pendingUri: string | null;
  onChangePendingUri: (uri: string | null) => void;
}

export function EventPhotoField({
  control,
  venueId,
  pendingUri,
  onChangePendingUri,
}: EventPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { pickPhotos, isPicking } = usePickPhotos();
  const { field } = useController({ control, name: 'photo' });

  async function pickPhoto(): Promise<void> {
    const [uri = null] = await pickPhotos(1);
    onChangePendingUri(uri);
  }

  function attachPhoto(photo: Photo): void {
    field.onChange(photo);
    onChangePendingUri(null);
  }

  if (pendingUri) {
    return (
      <View style={styles.frame}>
        <UploadTile
          venueId={venueId}
          usage="event"
          photoUri={pendingUri}
          onUploaded={attachPhoto}
          onDiscard={() => onChangePendingUri(null)}
        />
      </View>
    );
  }
  if (!field.value) {
    return (
      <Button
        variant="secondary"
        icon={ImagePlus}
        label={t('operator.events.addPhoto')}
        isBusy={isPicking}
        isDisabled={isOffline}
        onPress={pickPhoto}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <RemotePhoto
        photo={field.value}
        size="thumbnail"
        isRestricted
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.removeButton}>
        <IconButton
          icon={Trash2}
          variant="floating"
          label={t('operator.events.removePhoto')}
          onPress={() => field.onChange(null)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    aspectRatio: VENUE_PICTURE_ASPECT_RATIO,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  removeButton: { alignSelf: 'flex-end', padding: spacing.sm },
}));
