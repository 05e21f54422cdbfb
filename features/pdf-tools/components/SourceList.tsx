import { useWindowDimensions } from 'react-native';

import { getGridLayout } from '@/components/tool/pageGrid/gridLayout';
import { SortableGrid, type GridContent } from '@/components/tool/pageGrid/SortableGrid';
import type { Source } from '@/domain/files';

import { SourceTile, type SourceActions } from './SourceTile';

const ROW_HEIGHT = 64;

interface SourceListProps extends GridContent, SourceActions {
  sources: Source[];
}

/** The files of a job in one column, in an order that the user changes. */
export function SourceList({ sources, onMove, onRemove, ...content }: SourceListProps) {
  const rowHeight = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  return (
    <SortableGrid
      {...content}
      items={sources}
      getLayout={(width) =>
        getGridLayout(width, { columnCount: 1, itemCount: sources.length }, () => rowHeight)
      }
      renderTile={(tile) => (
        <SourceTile key={tile.item.id} {...tile} onMove={onMove} onRemove={onRemove} />
      )}
      onMove={onMove}
    />
  );
}
