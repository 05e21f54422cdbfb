import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** A card with a divider between its children, under an optional heading. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title && (
        <Text variant="label" color="secondaryText" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card isList>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
