import type { Photo, PhotoUsage } from '@restaurant-finder/domain';
import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFailureCode, isTransientFailure } from '@/api/errors';
import { useUploadPhoto } from '@/api/photo-upload';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { applyOpacity } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

interface UploadTileProps {
  venueId: string;
  usage: PhotoUsage;
  photoUri: string;
  onUploaded: (photo: Photo) => void;
  onDiscard: () => void;
}

/** Uploads the photo when it mounts, and shows the progress or the failure. It fills its parent. */
export function UploadTile({
  venueId,
  usage,
  photoUri,
  onUploaded,
  onDiscard,
}: UploadTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mutate, error } = useUploadPhoto();
  const [progress, setProgress] = useState(0);

  function startUpload(): void {
    mutate(
      { venueId, usage, photoUri, onProgress: setProgress },
      { onSuccess: (photo) => photo && onUploaded(photo) },
    );
  }

  function retryUpload(): void {
    setProgress(0);
    startUpload();
  }

  const handleMount = useEffectEvent(startUpload);
  useEffect(() => handleMount(), []);

  const percent = Math.round(progress * 100);
  return (
    <>
      <Image source={{ uri: photoUri }} accessible={false} alt="" style={StyleSheet.absoluteFill} />
      <View style={styles.overlay}>
        {error ? (
          <>
            <Text
              role="alert"
              variant="label"
              color="onScrim"
              isCentered
              maxFontSizeMultiplier={1.2}
            >
              {isTransientFailure(error)
                ? t('operator.photos.uploadFailed')
                : t(`errors.${getFailureCode(error)}`)}
            </Text>
            <Row gap="sm">
              <IconButton
                icon={RotateCw}
                variant="floating"
                label={t('common.retry')}
                onPress={retryUpload}
              />
              <IconButton
                icon={X}
                variant="floating"
                label={t('common.discard.confirm')}
                onPress={onDiscard}
              />
            </Row>
          </>
        ) : (
          <>
            <Text variant="label" color="onScrim">
              {t('operator.photos.uploading')}
            </Text>
            <View
              accessible
              role="progressbar"
              aria-label={t('operator.photos.uploading')}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              style={styles.track}
            >
              <View style={[styles.bar, { width: `${percent}%` }]} />
            </View>
          </>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    flexGrow: 1,
    padding: spacing.sm,
    gap: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  track: {
    width: '70%',
    height: 6,
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: applyOpacity(colors.onScrim, 0.3),
  },
  bar: { height: '100%', backgroundColor: colors.onScrim },
}));
