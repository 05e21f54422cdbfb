import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { moveRect, zoomRect } from '@/domain/crop';
import { rotateSize } from '@/domain/geometry';

import { fitInsideRounded, useLiveRect, type CropAreaProps } from './cropArea';
import { CropFrame } from './CropFrame';
import { RotatedImage } from './RotatedImage';

/** A fixed frame, under which the image is dragged and pinched. */
export function LockedCropArea(props: CropAreaProps & { aspectRatio: number }) {
  const { imageUri, imageSize, crop, bounds, aspectRatio, onChange, children } = props;
  const { liveRect, commitRect } = useLiveRect(crop.rect, onChange);
  const frame = fitInsideRounded({ width: aspectRatio, height: 1 }, bounds);
  const { width, height } = fitInsideRounded(rotateSize(imageSize, crop.rotation), bounds);

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const rect = liveRect.get();
      const fractionPerDp = { x: rect.width / frame.width, y: rect.height / frame.height };
      liveRect.set(moveRect(rect, -changeX * fractionPerDp.x, -changeY * fractionPerDp.y));
    },
    onDeactivate: commitRect,
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focusX = (focalX - frame.x) / frame.width;
      const focusY = (focalY - frame.y) / frame.height;
      liveRect.set(zoomRect(liveRect.get(), scaleChange, focusX, focusY));
    },
    onDeactivate: commitRect,
  });
  const gesture = useSimultaneousGestures(pan, pinch);

  // A view scales about its centre, so the translation positions the image's centre.
  const imageStyle = useAnimatedStyle(() => {
    const rect = liveRect.get();
    const scaleX = frame.width / (rect.width * width);
    const scaleY = frame.height / (rect.height * height);
    return {
      transform: [
        { translateX: frame.x + (0.5 - rect.x) * width * scaleX - width / 2 },
        { translateY: frame.y + (0.5 - rect.y) * height * scaleY - height / 2 },
        { scaleX },
        { scaleY },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.layer, { width, height }, imageStyle]}>
          <RotatedImage uri={imageUri} rotation={crop.rotation} size={{ width, height }} />
        </Animated.View>
        <View
          testID="crop-frame"
          style={[
            styles.layer,
            { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
          ]}
        >
          <CropFrame>{children}</CropFrame>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
