import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton, Spinner } from '../ui';
import { FullScreenFrame } from './FullScreenFrame';
import { useMediaLook, type MediaProps } from './useMediaLook';
import { useZoom } from './useZoom';

const ZOOM_STEP = 2;

export function PictureViewer({ onClose, ...props }: MediaProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { picture } = useMediaLook(props, 'original');
  const { gesture, onLayout, transform, zoomBy } = useZoom();
  const zoomButtons = (
    <>
      <IconButton icon="remove" label={t('media.actions.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
      <IconButton icon="add" label={t('media.actions.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
    </>
  );
  return (
    <FullScreenFrame label={props.label} actions={zoomButtons} onClose={onClose}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.window}>
          <Animated.View style={[styles.fill, transform]}>
            {picture ? (
              <Image
                {...picture}
                accessible
                accessibilityLabel={props.label}
                contentFit="contain"
                draggable={false}
                style={styles.oversampled}
              />
            ) : (
              <Spinner />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  // expo-image decodes to the view's size, so a larger view keeps detail for zooming. Decoding in full is no option:
  // Android cannot draw a bitmap of much over 25 megapixels.
  oversampled: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
