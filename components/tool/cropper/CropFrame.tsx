import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OVERLAYS, THEMES } from '@/constants/theme';

/** Reaches past every edge of the cropper from any position of the frame. */
const SHADE_WIDTH = 1200;
const OUTLINE_WIDTH = 2;

/** Fills its parent with an outline, and shades everything around it. */
export function CropFrame({ children }: { children?: ReactNode }) {
  return (
    <>
      <View style={styles.shade} />
      <View style={styles.outline} />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    inset: -SHADE_WIDTH,
    borderWidth: SHADE_WIDTH,
    borderColor: OVERLAYS.scrim,
  },
  outline: {
    position: 'absolute',
    inset: -OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: THEMES.light.colors.white,
  },
});
