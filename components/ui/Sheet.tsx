import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { OVERLAYS, RADII, SCREEN_TRANSITION_MS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { DoubleTapShield, useDoubleTapShield } from './DoubleTapShield';
import { useIsSheetVisible } from './showSheet';
import { Text } from './Text';

const ENTER_OFFSET = 120;
const DISMISS_DISTANCE = 80;

export interface SheetProps {
  title?: string;
  subtitle?: string;
  onDismiss(): void;
  /** False when `children` is a virtualised list. */
  isScrollable?: boolean;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Visible while mounted. Open it with `showSheet`. */
export function Sheet({
  title,
  subtitle,
  onDismiss,
  isScrollable = true,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isVisible = useIsSheetVisible();
  useDoubleTapShield();
  const offset = useSharedValue(ENTER_OFFSET);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: SCREEN_TRANSITION_MS })), [offset]);

  const dragGesture = usePanGesture({
    onUpdate: (event) => offset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      // Also after a dismissal, which `onDismiss` may decline.
      offset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
    },
  });

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onDismiss()}
    >
      {/* An Android Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
        >
          <Animated.View
            style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }, panelStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.heading}>
                <View style={styles.handle} />
                {title && (
                  <Text variant="header" role="heading" numberOfLines={3}>
                    {title}
                  </Text>
                )}
                {subtitle && <Text color="secondaryText">{subtitle}</Text>}
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <DoubleTapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: OVERLAYS.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  heading: { gap: 2, paddingHorizontal: 20, paddingBottom: SPACING.md },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: colors.track,
  },
  content: { gap: SPACING.sm, paddingHorizontal: 20 },
  footer: { paddingTop: SPACING.lg },
}));
