import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';

import type { Batch } from '../hooks/useBatch';
import { BatchRow } from './BatchRow';

interface BatchListProps {
  batch: Batch;
  header: ReactNode;
  footer?: ReactNode;
}

export function BatchList({ batch, header, footer }: BatchListProps) {
  return (
    <FlatList
      data={batch.entries}
      renderItem={({ item }) => <BatchRow entry={item} batch={batch} />}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
        </Column>
      }
      ListFooterComponent={
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { marginBottom: SPACING.sm },
  footer: { marginTop: SPACING.sm },
});
