import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Android's ViewConfiguration.getDoubleTapTimeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** A later change of screen is not the effect of the tap. */
const MAX_RENDER_DELAY_MS = 1000;
const SHIELD_RADIUS = 32;

interface TapPoint {
  pageX: number;
  pageY: number;
}

const useShieldStore = create<{ center?: TapPoint }>(() => ({}));
let lastTap: (TapPoint & { timeMs: number }) | undefined;

/** Returns false for the second tap of a double tap, which was queued before the shield rendered. */
export function registerTap({ pageX, pageY }: TapPoint): boolean {
  const { center } = useShieldStore.getState();
  if (center && Math.hypot(center.pageX - pageX, center.pageY - pageY) < SHIELD_RADIUS) {
    return false;
  }
  // A press by keyboard or screen reader has no position.
  lastTap = pageX || pageY ? { pageX, pageY, timeMs: Date.now() } : undefined;
  return true;
}

function shieldLastTap(): void {
  const center = lastTap;
  lastTap = undefined;
  if (!center || Date.now() - center.timeMs > MAX_RENDER_DELAY_MS) return;
  useShieldStore.setState({ center });
  setTimeout(() => {
    if (useShieldStore.getState().center === center) useShieldStore.setState({ center: undefined });
  }, DOUBLE_TAP_TIMEOUT_MS);
}

/**
 * For a screen or a sheet. When a tap mounts or unmounts it, another control is then under the
 * finger, such as Cancel where Run was, and a second tap must not press that.
 */
export function useDoubleTapShield(): void {
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, []);
}

/** Absorbs touches around the shielded tap. Each window renders one, above its content. */
export function DoubleTapShield() {
  const center = useShieldStore((state) => state.center);
  if (!center) return null;
  const position = { left: center.pageX - SHIELD_RADIUS, top: center.pageY - SHIELD_RADIUS };
  return <View onStartShouldSetResponder={() => true} style={[styles.shield, position]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * SHIELD_RADIUS, height: 2 * SHIELD_RADIUS },
});
