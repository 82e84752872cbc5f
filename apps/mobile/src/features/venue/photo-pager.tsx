import type { Photo } from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/text';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

interface PhotoPagerProps {
  photos: Photo[];
  initialIndex?: number;
  /** The distance of the "1 / 6" counter from the bottom edge. */
  counterOffset: number;
  renderPhoto: (photo: Photo, index: number) => ReactElement;
}

/** Pages of the window's width. Only the neighbours of the current photo are loaded. */
export function PhotoPager({
  photos,
  initialIndex = 0,
  counterOffset,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <>
      <FlatList
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item, index }) => <View style={{ width }}>{renderPhoto(item, index)}</View>}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
      {photos.length > 1 && (
        <View aria-hidden style={[styles.counter, { bottom: counterOffset }]}>
          <Text
            variant="label"
            color="onScrim"
            isTabular
          >{`${currentIndex + 1} / ${photos.length}`}</Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  counter: {
    position: 'absolute',
    right: spacing.lg,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
}));
