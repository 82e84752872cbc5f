import type { Photo } from '@restaurant-finder/domain';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { RemotePhoto } from '@/components/venue/remote-photo';
import { spacing } from '@/theme/tokens';

import { PhotoPager } from './photo-pager';

const MAX_ZOOM = 4;

/** Magnifies `children` around the fingers while they pinch. */
function PinchZoom({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));
  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set([focalX, focalY, 0]))
    .onUpdate((event) => scale.set(Math.min(MAX_ZOOM, Math.max(1, event.scale))))
    .onFinalize(() => scale.set(withTiming(1)));
  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <Animated.View style={zoomStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  isRestricted: boolean;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  initialIndex,
  isRestricted,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar style="light" />
        <PhotoPager
          photos={photos}
          initialIndex={initialIndex}
          counterOffset={insets.bottom + spacing.lg}
          renderPhoto={(photo) => (
            <PinchZoom>
              <RemotePhoto
                photo={photo}
                size="full"
                contentFit="contain"
                isRestricted={isRestricted}
                style={{ height }}
              />
            </PinchZoom>
          )}
        />
        <View style={[styles.close, { top: insets.top + spacing.xs }]}>
          <IconButton icon={X} variant="floating" label={t('common.close')} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: '#000000' },
  close: { position: 'absolute', left: spacing.lg },
});
