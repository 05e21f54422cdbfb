import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { THEMES } from '@/constants/theme';
import { getStripFraction } from '@/domain/photoStrip';

/** The font size at which a line fills its share of the strip, as in the result. */
const FONT_SIZE_PER_LINE_HEIGHT = 0.62;
/** The cropper collapses behind the keyboard, and Android crashes on a font size of 0. */
const MIN_LINE_HEIGHT = 4;

/** The strip as it will cover the bottom of the cropper's frame. */
export function StripPreview({ lines }: { lines: string[] }) {
  const [height, setHeight] = useState(0);
  const lineHeight = height / lines.length;
  return (
    <View
      style={[styles.strip, { height: `${100 * getStripFraction(lines.length)}%` }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {lineHeight >= MIN_LINE_HEIGHT &&
        lines.map((line, index) => (
          <Text
            key={index}
            variant="label"
            centered
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={[styles.line, { lineHeight, fontSize: lineHeight * FONT_SIZE_PER_LINE_HEIGHT }]}
          >
            {line}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden', backgroundColor: THEMES.light.colors.white },
  line: { color: THEMES.light.colors.text },
});
