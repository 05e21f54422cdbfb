import { Canvas, Path } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING, THEMES } from '@/constants/theme';
import { clamp } from '@/domain/geometry';
import {
  buildStrokePath,
  INK_COLORS,
  PEN_WIDTHS_DP,
  type Signature,
  type Stroke,
} from '@/domain/signature';

/** The pad is paper, so it is white in both themes. */
const PAPER_COLORS = THEMES.light.colors;

interface SignatureCanvasProps {
  signature: Signature;
  onStroke(stroke: Stroke): void;
}

export function SignatureCanvas({ signature, onStroke }: SignatureCanvasProps) {
  const { t } = useTranslation();
  const { strokes, ink, pen } = signature;
  const [{ width, height }, setSize] = useState({ width: Infinity, height: Infinity });
  const liveStroke = useSharedValue<Stroke>([]);
  const isDrawing = useSharedValue(false);
  const livePath = useDerivedValue(() => buildStrokePath([liveStroke.get()]));

  // A finished stroke stays live until `strokes` has it, so that it never disappears for a frame.
  useEffect(() => {
    if (!isDrawing.get()) liveStroke.set([]);
  }, [strokes, isDrawing, liveStroke]);

  const pan = usePanGesture({
    minDistance: 0,
    onBegin: ({ x, y }) => {
      isDrawing.set(true);
      liveStroke.set([{ x, y }]);
    },
    onUpdate: ({ x, y }) =>
      liveStroke.set([...liveStroke.get(), { x: clamp(x, 0, width), y: clamp(y, 0, height) }]),
    onFinalize: () => {
      if (isDrawing.get()) scheduleOnRN(onStroke, liveStroke.get());
      isDrawing.set(false);
    },
  });

  const penProps = {
    style: 'stroke',
    strokeCap: 'round',
    strokeJoin: 'round',
    strokeWidth: PEN_WIDTHS_DP[pen],
    color: INK_COLORS[ink],
  } as const;
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('signaturePad.label')}
        style={styles.paper}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <View style={styles.baseline}>
          {strokes.length === 0 && (
            <Text variant="caption" centered style={styles.placeholder}>
              {t('signaturePad.placeholder')}
            </Text>
          )}
        </View>
        <Canvas style={styles.canvas}>
          <Path path={buildStrokePath(strokes)} {...penProps} />
          <Path path={livePath} {...penProps} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    maxHeight: 300,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: PAPER_COLORS.track,
    backgroundColor: PAPER_COLORS.white,
  },
  baseline: {
    position: 'absolute',
    top: '72%',
    left: SPACING.xl,
    right: SPACING.xl,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: PAPER_COLORS.track,
    pointerEvents: 'none',
  },
  placeholder: { color: PAPER_COLORS.secondaryText },
  canvas: { flex: 1, pointerEvents: 'none' },
});
