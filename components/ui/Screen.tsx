import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOCK, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { useDoubleTapShield } from './DoubleTapShield';
import { Snackbar } from './Snackbar';

/** The height at the bottom of a screen without a footer that the dock or the system bar covers. */
export function useBottomClearance(): number {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isTab ? DOCK.height + DOCK.margin : 0);
}

interface ScreenProps {
  header: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for a list or a canvas, which then owns its padding and its `useBottomClearance`. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const isFocused = useIsFocused();
  useDoubleTapShield();
  const contentClearance = footer ? 0 : bottomClearance;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers what the footer otherwise clears.
      keyboardVerticalOffset={footer ? -bottomClearance : 0}
      style={styles.screen}
    >
      <View style={{ paddingTop: insets.top }}>{header}</View>
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: contentClearance + SPACING.lg },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {isFocused && <Snackbar bottom={contentClearance + SPACING.md} />}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomClearance + SPACING.md }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
