import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING, type Tone } from '@/constants/theme';

import { IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step, usually one Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <Column gap="lg" style={styles.container}>
      <IconTile name={icon} size={80} tone={tone} />
      <Column gap="xs" role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
        <Text variant="title" centered>
          {title}
        </Text>
        {message && (
          <Text color="secondaryText" centered>
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
});
