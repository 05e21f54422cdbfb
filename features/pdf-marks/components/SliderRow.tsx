import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { clamp } from '@/domain/geometry';
import { createThemedStyles } from '@/hooks/useTheme';

const THUMB_SIZE = 20;
/** A vertical drag scrolls the options instead. */
const DRAG_THRESHOLD = 6;

interface SliderRowProps {
  label: string;
  unit: string;
  /** `minimum`, `maximum` and `value` are multiples of `step`. */
  range: { minimum: number; maximum: number; step: number };
  value: number;
  onChange(value: number): void;
}

/** A slider between a minus and a plus button, which screen readers use instead of it. */
export function SliderRow({ label, unit, range, value, onChange }: SliderRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { minimum, maximum, step } = range;
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_SIZE);
  const thumbLeft = (travel * (value - minimum)) / (maximum - minimum);

  function selectValue({ x }: { x: number }) {
    'worklet';
    const fraction = clamp((x - THUMB_SIZE / 2) / travel, 0, 1);
    scheduleOnRN(onChange, minimum + Math.round((fraction * (maximum - minimum)) / step) * step);
  }
  const pan = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: selectValue,
  });
  const tap = useTapGesture({ maxDistance: DRAG_THRESHOLD, onActivate: selectValue });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <Row style={styles.row}>
      <Column accessible aria-live="polite" style={styles.label}>
        <Text variant="row">{label}</Text>
        <Text variant="caption" color="secondaryText">{`${value}${unit}`}</Text>
      </Column>
      <IconButton
        icon="minus"
        color="primary"
        label={t('pdfMarks.decrease', { label })}
        disabled={value <= minimum}
        onPress={() => onChange(value - step)}
      />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID={`slider-${label}`}
          style={styles.slider}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: thumbLeft + THUMB_SIZE / 2 }]} />
          </View>
          <View style={[styles.thumb, { left: thumbLeft }]} />
        </View>
      </GestureDetector>
      <IconButton
        icon="plus"
        color="primary"
        label={t('pdfMarks.increase', { label })}
        disabled={value >= maximum}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 0, marginRight: -10 },
  label: { minWidth: 64 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 6, borderRadius: RADII.round, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: RADII.round, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
}));
