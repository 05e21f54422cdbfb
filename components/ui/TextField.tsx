import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { getFontStyle } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { MAX_FONT_SCALE, Text } from './Text';

/** By then a new sheet's window has the input focus, without which Android opens no keyboard. */
const KEYBOARD_RETRY_DELAY_MS = 400;
/** One line of error text and its gap. */
const ERROR_HEIGHT = 24;

type Input = ComponentRef<typeof TextInput>;

/** `focus` alone does nothing while `input` has the focus, which outlasts the keyboard on Android. */
function refocusInput(input: Input | null): void {
  input?.blur();
  input?.focus();
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose card or placeholder already names it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Inside the field. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Beside the field, above its error. */
  sibling?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, error, hint, leading, trailing, sibling, style, ...inputProps } =
    props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getFontStyle('input', props.value || props.placeholder || '');
  const inputRef = useRef<Input>(null);
  // Focus scrolls the field into view, so that an error below the fold is seen.
  useEffect(() => {
    if (error) refocusInput(inputRef.current);
  }, [error]);
  useEffect(() => {
    if (!props.autoFocus) return undefined;
    const timer = setTimeout(() => {
      if (inputRef.current?.isFocused() && !Keyboard.isVisible()) refocusInput(inputRef.current);
    }, KEYBOARD_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [props.autoFocus]);
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="row">{label}</Text>}
      <Row gap="sm">
        <View style={[styles.field, isFocused && styles.focused, !!error && styles.invalid]}>
          {leading && <View style={styles.leading}>{leading}</View>}
          <TextInput
            ref={inputRef}
            aria-label={label}
            autoCorrect={false}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.primary}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              props.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              props.onBlur?.(event);
            }}
            style={[styles.input, { fontFamily, fontSize }, !!error && styles.overError, style]}
          />
          {trailing}
        </View>
        {sibling}
      </Row>
      {error && (
        <Text variant="caption" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {hint && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="off"
      importantForAutofill="no"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  leading: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    color: colors.text,
  },
  // Android scrolls only as far as the input's own bounds, so they extend over the error.
  overError: {
    minHeight: MIN_TOUCH_SIZE + ERROR_HEIGHT,
    paddingBottom: SPACING.sm + ERROR_HEIGHT,
    marginBottom: -ERROR_HEIGHT,
  },
}));
