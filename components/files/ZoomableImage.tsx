import { Image } from 'expo-image';
import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp, fitInside, type Size } from '@/domain/geometry';

const MAX_ZOOM = 6;
const STEP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

export interface ZoomHandle {
  toggleZoom(): void;
}

interface ZoomableImageProps {
  ref?: Ref<ZoomHandle>;
  image: Size & { uri: string };
  label: string;
  /** A horizontal swipe while not zoomed: 1 for the next page, -1 for the previous one. */
  onSwipe(direction: number): void;
}

export function ZoomableImage({ ref, image, label, onSwipe }: ZoomableImageProps) {
  const [viewport, setViewport] = useState<Size>({ width: 1, height: 1 });
  const fitted = fitInside(image, viewport);
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  /** Limits the offset so that no edge of the image moves inside the viewport's edge. */
  function clampView(zoom: number, x: number, y: number) {
    'worklet';
    const maxX = Math.max(0, (fitted.width * zoom - viewport.width) / 2);
    const maxY = Math.max(0, (fitted.height * zoom - viewport.height) / 2);
    return { zoom, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** The view at `requestedZoom` in which the viewport point (focalX, focalY) stays fixed. */
  function getZoomedView(requestedZoom: number, focalX: number, focalY: number) {
    'worklet';
    const current = view.get();
    const zoom = clamp(requestedZoom, 1, MAX_ZOOM);
    const ratio = zoom / current.zoom;
    const x = focalX - viewport.width / 2;
    const y = focalY - viewport.height / 2;
    return clampView(zoom, x + (current.x - x) * ratio, y + (current.y - y) * ratio);
  }

  function toggleZoomAt(x: number, y: number) {
    'worklet';
    view.set(withTiming(getZoomedView(view.get().zoom > 1 ? 1 : STEP_ZOOM, x, y)));
  }

  useImperativeHandle(ref, () => ({
    toggleZoom: () => toggleZoomAt(viewport.width / 2, viewport.height / 2),
  }));

  const pinch = usePinchGesture({
    onUpdate: (event) =>
      view.set(getZoomedView(view.get().zoom * event.scaleChange, event.focalX, event.focalY)),
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: (event) => {
      const { zoom, x, y } = view.get();
      view.set(clampView(zoom, x + event.changeX, y + event.changeY));
    },
    onDeactivate: (event) => {
      const isSwipe = !event.canceled && Math.abs(event.translationX) > SWIPE_DISTANCE;
      if (isSwipe && view.get().zoom === 1) scheduleOnRN(onSwipe, -Math.sign(event.translationX));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: (event) => toggleZoomAt(event.x, event.y),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const imageStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.viewport}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
      >
        <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, imageStyle]}>
          <Image
            source={{ uri: image.uri }}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
