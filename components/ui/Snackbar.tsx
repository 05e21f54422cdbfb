import { t } from 'i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { create } from 'zustand';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { getErrorCode } from '@/domain/errors';
import { createThemedStyles } from '@/hooks/useTheme';

import { Column } from './Layout';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const DEFAULT_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

interface SnackbarContent {
  message: string;
  /** A second line. `message` then stays on one line, with a middle ellipsis. */
  detail?: string;
  action?: { label: string; onPress(): void };
}

const useSnackbarStore = create<{ content?: SnackbarContent }>(() => ({}));
let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissSnackbar(): void {
  clearTimeout(dismissTimer);
  useSnackbarStore.setState({ content: undefined });
}

/** An action such as Undo belongs to the screen that offered it. A plain message stays. */
export function dismissActionSnackbar(): void {
  if (useSnackbarStore.getState().content?.action) dismissSnackbar();
}

/** Replaces the current snackbar. It stays for 4 s, or for 7 s when it has an action. */
export function showSnackbar(content: SnackbarContent): void {
  clearTimeout(dismissTimer);
  useSnackbarStore.setState({ content });
  dismissTimer = setTimeout(
    dismissSnackbar,
    content.action ? ACTION_DURATION_MS : DEFAULT_DURATION_MS,
  );
}

export function showErrorSnackbar(error: unknown): void {
  showSnackbar({ message: t(`errors.${getErrorCode(error)}.title`) });
}

export function Snackbar({ bottom }: { bottom: number }) {
  const styles = useStyles();
  const content = useSnackbarStore((state) => state.content);
  if (!content) return null;
  const { message, detail, action } = content;
  return (
    <Animated.View
      entering={FadeInDown}
      role="status"
      aria-live="polite"
      style={[styles.pill, { bottom }]}
    >
      <Column fill style={styles.message}>
        <Text
          variant="row"
          color="inverseText"
          numberOfLines={detail ? 1 : 3}
          ellipsizeMode={detail ? 'middle' : 'tail'}
        >
          {message}
        </Text>
        {detail && (
          <Text variant="caption" color="inverseText">
            {detail}
          </Text>
        )}
      </Column>
      {action && (
        <SpringPressable
          style={styles.action}
          onPress={() => {
            dismissSnackbar();
            action.onPress();
          }}
        >
          <Text variant="label" color="inversePrimary">
            {action.label}
          </Text>
        </SpringPressable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.inverse,
  },
  message: { marginVertical: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
