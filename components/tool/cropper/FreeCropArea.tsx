import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADII, THEMES } from '@/constants/theme';
import { moveCorner, moveRect, type Corner } from '@/domain/crop';
import { rotateSize } from '@/domain/geometry';

import { fitInsideRounded, useLiveRect, type CropAreaProps } from './cropArea';
import { CropFrame } from './CropFrame';
import { RotatedImage } from './RotatedImage';

const HANDLE_SIZE = 22;
const HANDLE_OFFSET = -HANDLE_SIZE / 2;
const HANDLE_POSITIONS = [
  { left: HANDLE_OFFSET, top: HANDLE_OFFSET },
  { right: HANDLE_OFFSET, top: HANDLE_OFFSET },
  { left: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
  { right: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
];

/** A fixed image, over which the frame or one of its corners is dragged. */
export function FreeCropArea(props: CropAreaProps) {
  const { imageUri, imageSize, crop, bounds, onChange, children } = props;
  const { liveRect, commitRect } = useLiveRect(crop.rect, onChange);
  const draggedCorner = useSharedValue<Corner | null>(null);
  const image = fitInsideRounded(rotateSize(imageSize, crop.rotation), bounds);

  function findCorner(touchX: number, touchY: number): Corner | null {
    'worklet';
    const rect = liveRect.get();
    const offsetX = touchX - image.x - (rect.x + rect.width / 2) * image.width;
    const offsetY = touchY - image.y - (rect.y + rect.height / 2) * image.height;
    const distance = Math.hypot(
      Math.abs(offsetX) - (rect.width * image.width) / 2,
      Math.abs(offsetY) - (rect.height * image.height) / 2,
    );
    return distance <= MIN_TOUCH_SIZE ? { isLeft: offsetX < 0, isTop: offsetY < 0 } : null;
  }

  const pan = usePanGesture({
    maxPointers: 1,
    minDistance: 0,
    onBegin: ({ x, y }) => draggedCorner.set(findCorner(x, y)),
    onUpdate: ({ changeX, changeY }) => {
      const corner = draggedCorner.get();
      const deltaX = changeX / image.width;
      const deltaY = changeY / image.height;
      const rect = liveRect.get();
      liveRect.set(
        corner ? moveCorner(rect, corner, deltaX, deltaY) : moveRect(rect, deltaX, deltaY),
      );
    },
    onDeactivate: commitRect,
  });

  const frameStyle = useAnimatedStyle(() => {
    const rect = liveRect.get();
    return {
      left: image.x + rect.x * image.width,
      top: image.y + rect.y * image.height,
      width: rect.width * image.width,
      height: rect.height * image.height,
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View
          style={[
            styles.layer,
            { left: image.x, top: image.y, width: image.width, height: image.height },
          ]}
        >
          <RotatedImage uri={imageUri} rotation={crop.rotation} size={image} />
        </View>
        <Animated.View testID="crop-frame" style={[styles.layer, frameStyle]}>
          <CropFrame>{children}</CropFrame>
          {HANDLE_POSITIONS.map((position, index) => (
            <View key={index} style={[styles.handle, position]} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: THEMES.light.colors.white,
    backgroundColor: THEMES.light.colors.selected,
  },
});
