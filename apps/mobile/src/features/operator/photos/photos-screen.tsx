import { type ManagedVenue, MAX_VENUE_PHOTOS } from '@restaurant-finder/domain';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { ScrollBody } from '@/components/scroll-body';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDiscardConfirmation } from '@/components/use-discard-confirmation';
import { RemotePhoto } from '@/components/venue/remote-photo';
import { VENUE_PICTURE_ASPECT_RATIO } from '@/components/venue/venue-picture';
import { radius } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { EntryList } from '../editor/entry-list';
import { HiddenBadge } from '../editor/hidden-content';
import { VenueScreen } from '../editor/operator-screen';
import { ParagraphSkeleton, ScreenSkeleton } from '../editor/skeletons';
import { PhotoSheet } from './photo-sheet';
import { UploadTile } from './upload-tile';
import { usePickPhotos } from './use-pick-photos';

function Gallery({ venue }: { venue: ManagedVenue }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickPhotos, isPicking } = usePickPhotos();
  const [pendingUris, setPendingUris] = useState<string[]>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { photos } = venue;
  const selectedPhoto = photos.find((photo) => photo.id === selectedId);
  const freeCount = MAX_VENUE_PHOTOS - photos.length - pendingUris.length;
  useDiscardConfirmation(pendingUris.length > 0);

  async function addPhotos(): Promise<void> {
    const pickedUris = await pickPhotos(freeCount);
    setPendingUris((uris) => [...new Set([...uris, ...pickedUris])]);
  }

  function removePending(photoUri: string): void {
    setPendingUris((uris) => uris.filter((uri) => uri !== photoUri));
  }

  const [coverTile, ...otherTiles] = photos.map((photo, index) => (
    <Touchable
      key={photo.id}
      aria-label={t('operator.photos.number', { number: index + 1 })}
      accessibilityHint={photo.hiddenReason ? t('operator.status.hidden') : undefined}
      onPress={() => setSelectedId(photo.id)}
      style={[styles.tile, index === 0 && styles.cover]}
    >
      <RemotePhoto photo={photo} size="thumbnail" isRestricted style={StyleSheet.absoluteFill} />
      <View style={styles.badge}>
        {photo.id === venue.coverPhoto?.id && (
          <Badge tone="neutral" icon={Star} label={t('operator.photos.cover')} />
        )}
        <HiddenBadge hiddenReason={photo.hiddenReason} />
      </View>
    </Touchable>
  ));

  return (
    <EntryList
      isEmpty={freeCount === MAX_VENUE_PHOTOS}
      isFull={freeCount <= 0}
      emptyState={{
        illustration: 'camera',
        title: t('operator.photos.emptyTitle'),
        message: t('operator.photos.emptyMessage'),
      }}
      addLabel={t('operator.photos.add')}
      onAdd={addPhotos}
      isAdding={isPicking}
    >
      <ScrollBody>
        <Text variant="secondary" color="textSecondary">
          {t('operator.photos.hint', { count: photos.length, maxCount: MAX_VENUE_PHOTOS })}
        </Text>
        <View style={styles.grid}>
          {coverTile}
          {/* Uploads follow the cover, where they are visible without scrolling. */}
          {pendingUris.map((photoUri) => (
            <View key={photoUri} style={[styles.tile, styles.upload]}>
              <UploadTile
                venueId={venue.id}
                usage="gallery"
                photoUri={photoUri}
                onUploaded={() => removePending(photoUri)}
                onDiscard={() => removePending(photoUri)}
              />
            </View>
          ))}
          {otherTiles}
        </View>
      </ScrollBody>
      {selectedPhoto && (
        <PhotoSheet venue={venue} photo={selectedPhoto} onClose={() => setSelectedId(null)} />
      )}
    </EntryList>
  );
}

function GallerySkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <ScreenSkeleton>
      <ParagraphSkeleton />
      <View style={styles.grid}>
        {Array.from({ length: 5 }, (_, index) => (
          <View key={index} style={[styles.tile, index === 0 && styles.cover]} />
        ))}
      </View>
    </ScreenSkeleton>
  );
}

export function PhotosScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueScreen title={t('operator.photos.title')} skeleton={<GallerySkeleton />}>
      {(venue) => <Gallery venue={venue} />}
    </VenueScreen>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 10 },
  tile: {
    width: '48.5%',
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  cover: { width: '100%', aspectRatio: VENUE_PICTURE_ASPECT_RATIO },
  // An error message may need more height than a photo.
  upload: { aspectRatio: undefined, minHeight: 120 },
  badge: { padding: 10 },
}));
