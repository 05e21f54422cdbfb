import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import type { FileRecord } from '@/domain/records';

export type Selection = ReturnType<typeof useSelection>;

/**
 * Selection mode, which hardware Back and leaving the screen end. Only `visibleRecords` count as
 * selected, so an action never includes a file that the search or the filter hides.
 */
export function useSelection(visibleRecords: FileRecord[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isActive = selectedIds !== undefined;
  const recordsById = new Map(visibleRecords.map((record) => [record.id, record]));
  const records = [...(selectedIds ?? [])].flatMap((id) => recordsById.get(id) ?? []);
  const select = (selected: FileRecord[]) => setSelectedIds(new Set(selected.map(({ id }) => id)));

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(undefined);
        return true;
      });
      return () => {
        subscription.remove();
        setSelectedIds(undefined);
      };
    }, [isActive]),
  );

  return {
    isActive,
    /** In the order of selection, which Merge keeps. */
    records,
    /** Starts selection mode if needed. */
    select,
    stop: () => setSelectedIds(undefined),
    isSelected: (record: FileRecord) => selectedIds?.has(record.id) ?? false,
    toggle(record: FileRecord) {
      const nextIds = new Set(selectedIds);
      if (!nextIds.delete(record.id)) nextIds.add(record.id);
      setSelectedIds(nextIds);
    },
  };
}
