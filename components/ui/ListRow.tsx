import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Column } from './Layout';
import { ROW_PRESSED_SCALE, SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

export interface ListRowProps extends Pick<
  SpringPressableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown at the end, inside the pressable area. */
  accessory?: ReactNode;
  /** A control of its own, beside the pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Keeps `title` on one line with a middle ellipsis, so that a file's extension stays visible. */
  isFileName?: boolean;
  /** An inset card, as in a sheet. */
  isInset?: boolean;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    leading,
    accessory,
    trailing,
    hasChevron,
    isFileName,
    isInset,
    ...pressProps
  } = props;
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="row" numberOfLines={isFileName ? 1 : undefined} ellipsizeMode="middle">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {accessory}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );
  const contentStyle = [styles.content, isInset && styles.inset];
  return (
    <View style={styles.row}>
      {pressProps.onPress ? (
        <SpringPressable {...pressProps} pressedScale={ROW_PRESSED_SCALE} style={contentStyle}>
          {content}
        </SpringPressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  inset: { paddingHorizontal: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.inset },
}));
