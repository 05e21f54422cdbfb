import { StyleSheet, Text as NativeText, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING, THEMES } from '@/constants/theme';
import {
  getPageNumberLayout,
  PAGE_NUMBER_BACKING_OPACITY,
  type PageNumberPosition,
} from '@/domain/pageNumbers';

import { getOverlayStyle, type PageViewport } from '../pageViewport';

/** Android rounds a font size to whole pixels, so the number is laid out larger and scaled down. */
const LAYOUT_FONT_SIZE = 20;
const CALLOUT_COLOR = THEMES.light.colors.selected;

const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface PageNumberOverlayProps {
  text: string;
  position: PageNumberPosition;
  viewport: PageViewport;
}

/** The number at its true size, which is too small to read, and a callout that repeats it. */
export function PageNumberOverlay({ text, position, viewport }: PageNumberOverlayProps) {
  const { rect, textAlign, fontSize } = getPageNumberLayout(viewport.pageSize, position);
  const line = getOverlayStyle(rect, viewport);
  const scale = (fontSize * viewport.dpPerPt) / LAYOUT_FONT_SIZE;
  const alignItems = FLEX_ALIGNMENTS[textAlign];
  const isTop = position.startsWith('top');
  const calloutOffset = line.height + SPACING.sm;
  return (
    <View style={line}>
      <View
        aria-hidden
        style={[
          styles.line,
          { width: line.width / scale, height: line.height / scale },
          { alignItems, transform: [{ scale }] },
        ]}
      >
        <NativeText testID="stamp" allowFontScaling={false} style={styles.number}>
          {text}
        </NativeText>
      </View>
      <View
        style={[
          styles.callout,
          { alignItems },
          isTop
            ? { top: calloutOffset }
            : { bottom: calloutOffset, flexDirection: 'column-reverse' },
        ]}
      >
        <View style={styles.pointer} />
        <Text variant="tag" color="white" centered style={styles.calloutText}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', justifyContent: 'center', transformOrigin: 'top left' },
  number: {
    // Roboto's digits are as wide as those of Helvetica, which the PDF uses.
    fontFamily: 'sans-serif',
    fontSize: LAYOUT_FONT_SIZE,
    includeFontPadding: false,
    color: 'black',
    backgroundColor: `rgba(255, 255, 255, ${PAGE_NUMBER_BACKING_OPACITY})`,
  },
  callout: { position: 'absolute', left: -SPACING.sm, right: -SPACING.sm },
  pointer: {
    width: SPACING.sm,
    height: SPACING.sm,
    marginHorizontal: 6,
    marginVertical: -SPACING.xs,
    backgroundColor: CALLOUT_COLOR,
    transform: [{ rotate: '45deg' }],
  },
  calloutText: {
    minWidth: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control / 2,
    backgroundColor: CALLOUT_COLOR,
  },
});
