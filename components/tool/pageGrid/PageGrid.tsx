import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { getPageKey } from '@/domain/pageList';
import type { SourcePage } from '@/domain/sourcePages';

import { EditableTile } from './EditableTile';
import { getGridLayout } from './gridLayout';
import { getPictureHeight } from './PagePicture';
import { SelectableTile } from './SelectableTile';
import { showPageMenu, type PageAction } from './showPageMenu';
import { SortableGrid, type GridContent, type GridTile } from './SortableGrid';
import type { PageList } from './usePageList';
import type { PageSelection } from './usePageSelection';

const COLUMN_COUNT = 2;

interface PageGridProps extends GridContent {
  list: PageList;
  /** When set, a tap selects a page, and pages cannot be moved, rotated or deleted. */
  selection?: PageSelection;
  /** Entries that a tool adds to the menu of a page. */
  getPageActions?(page: SourcePage): PageAction[];
}

function SelectionBar({ selection, pageCount }: { selection: PageSelection; pageCount: number }) {
  const { t } = useTranslation();
  const selectedCount = selection.selectedPages.length;
  const areAllSelected = selectedCount === pageCount;
  return (
    <Row>
      <Text variant="title" aria-live="polite" style={styles.fill}>
        {t('pageGrid.selected', { selected: selectedCount, total: pageCount })}
      </Text>
      <Button
        variant="text"
        label={t(areAllSelected ? 'pageGrid.selectNone' : 'pageGrid.selectAll')}
        onPress={() => selection.setAllSelected(!areAllSelected)}
      />
    </Row>
  );
}

/** Page thumbnails in a SortableGrid, to edit or to select. */
export function PageGrid({ list, selection, getPageActions, header, ...content }: PageGridProps) {
  const { t } = useTranslation();
  const { pages } = list;
  const getLayout = (width: number) =>
    getGridLayout(
      width,
      { columnCount: COLUMN_COUNT, itemCount: pages.length },
      (tileWidth) => getPictureHeight(tileWidth) + (selection ? 0 : MIN_TOUCH_SIZE),
    );

  function renderTile({ item: page, index, layout, drag }: GridTile<SourcePage>) {
    const tile = { page, index, layout };
    return selection ? (
      <SelectableTile
        key={getPageKey(page)}
        {...tile}
        isSelected={selection.isSelected(page)}
        onPress={() => selection.togglePage(page)}
      />
    ) : (
      <EditableTile
        key={getPageKey(page)}
        {...tile}
        list={list}
        drag={drag}
        onPress={() => showPageMenu(page, list, getPageActions?.(page) ?? [])}
      />
    );
  }

  return (
    <SortableGrid
      {...content}
      items={pages}
      getLayout={getLayout}
      renderTile={renderTile}
      onMove={list.movePage}
      header={
        <>
          {header}
          {selection && <SelectionBar selection={selection} pageCount={pages.length} />}
          {!selection && pages.length > 1 && (
            <Notice icon="gesture-tap-hold" message={t('pageGrid.hint')} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
