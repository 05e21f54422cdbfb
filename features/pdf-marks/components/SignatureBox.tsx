import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useLiveRect } from '@/components/tool/cropper/cropArea';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_SIZE, RADII, THEMES } from '@/constants/theme';
import type { Rect } from '@/domain/geometry';
import { transformSignatureRect } from '@/domain/stampPlacement';

import { getOverlayStyle, type PageViewport } from '../pageViewport';
import { StampImage } from './StampImage';

const OUTLINE_WIDTH = 2;
const HANDLE_SIZE = 24;
const DRAG_THRESHOLD = 6;
/** The box is over a page, which is white in both themes. */
const PAPER_COLORS = THEMES.light.colors;

interface SignatureBoxProps {
  imageUri: string;
  /** In points of the page. */
  rect: Rect;
  viewport: PageViewport;
  onChange(rect: Rect): void;
}

/** Gestures work on the whole preview, since the signature can be smaller than a finger. */
export function SignatureBox({ imageUri, rect, viewport, onChange }: SignatureBoxProps) {
  const { t } = useTranslation();
  const { pageSize, dpPerPt } = viewport;
  const { liveRect, commitRect } = useLiveRect(rect, onChange);
  const isResizing = useSharedValue(false);

  function transformBox(scale: number, deltaXDp: number, deltaYDp: number) {
    'worklet';
    const change = { scale, deltaX: deltaXDp / dpPerPt, deltaY: deltaYDp / dpPerPt };
    liveRect.set(transformSignatureRect(liveRect.get(), change, pageSize));
  }

  function measureFromCenter(x: number, y: number) {
    'worklet';
    const { left, top, width, height } = getOverlayStyle(liveRect.get(), viewport);
    return { offsetX: x - left - width / 2, offsetY: y - top - height / 2, width, height };
  }

  const pan = usePanGesture({
    averageTouches: true,
    minDistance: DRAG_THRESHOLD,
    onBegin: ({ x, y }) => {
      const { offsetX, offsetY, width, height } = measureFromCenter(x, y);
      const handleDistance = Math.hypot(offsetX - width / 2, offsetY - height / 2);
      isResizing.set(handleDistance < Math.min(MIN_TOUCH_SIZE / 2, Math.hypot(offsetX, offsetY)));
    },
    onUpdate: ({ changeX, changeY }) => {
      if (!isResizing.get()) return transformBox(1, changeX, changeY);
      // The handle follows the drag along the box's diagonal, and the opposite corner stays fixed.
      const { width, height } = getOverlayStyle(liveRect.get(), viewport);
      transformBox(1 + (changeX * width + changeY * height) / (width ** 2 + height ** 2), 0, 0);
      const resized = getOverlayStyle(liveRect.get(), viewport);
      transformBox(1, (resized.width - width) / 2, (resized.height - height) / 2);
    },
    onDeactivate: commitRect,
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => transformBox(scaleChange, 0, 0),
    onDeactivate: commitRect,
  });
  const tap = useTapGesture({
    onActivate: ({ x, y }) => {
      const { offsetX, offsetY, width, height } = measureFromCenter(x, y);
      const isOnBox =
        Math.abs(offsetX) < (width + HANDLE_SIZE) / 2 &&
        Math.abs(offsetY) < (height + HANDLE_SIZE) / 2;
      if (isOnBox) return;
      transformBox(1, offsetX, offsetY);
      commitRect();
    },
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
  const boxStyle = useAnimatedStyle(() => getOverlayStyle(liveRect.get(), viewport));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          accessible
          role="img"
          aria-label={t('pdfMarks.sign.signature')}
          testID="stamp"
          style={[styles.box, boxStyle]}
        >
          <View style={styles.outline} />
          <StampImage uri={imageUri} />
          <View style={styles.handle}>
            <Icon name="arrow-top-left-bottom-right" size={14} color="white" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    inset: -2 * OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: 2 * OUTLINE_WIDTH,
    borderColor: PAPER_COLORS.selected,
  },
  handle: {
    position: 'absolute',
    right: -HANDLE_SIZE * 0.6,
    bottom: -HANDLE_SIZE * 0.6,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: OUTLINE_WIDTH,
    borderColor: PAPER_COLORS.white,
    backgroundColor: PAPER_COLORS.selected,
  },
});
