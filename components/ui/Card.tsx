import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** For a card of ListRows, which bring their own vertical padding. */
  isList?: boolean;
}

export function Card({ title, isList, style, children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, isList && styles.list, style]}>
      {title && (
        <Text variant="title" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function PressableCard({ style, ...props }: SpringPressableProps) {
  const styles = useStyles();
  return <SpringPressable {...props} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  list: { gap: 0, paddingVertical: SPACING.xs },
}));
