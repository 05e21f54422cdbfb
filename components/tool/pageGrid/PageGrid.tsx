import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { dismissSnackbar } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import { getPageKey } from '@/domain/pageList';
import type { SourcePage } from '@/domain/sourcePages';

import { EditableTile } from './EditableTile';
import { getGridLayout, getTileOrigin, isNearViewport } from './gridLayout';
import { SelectableTile } from './SelectableTile';
import { showPageMenu, type PageAction } from './showPageMenu';
import { usePageDrag } from './usePageDrag';
import type { PageList } from './usePageList';
import type { PageSelection } from './usePageSelection';

interface PageGridProps {
  list: PageList;
  /** When set, a tap selects a page, and pages cannot be moved, rotated or deleted. */
  selection?: PageSelection;
  /** Entries that a tool adds to the menu of a page. */
  getPageActions?(page: SourcePage): PageAction[];
  /** The index of the page that the grid opens at. */
  initialIndex?: number;
  /** Scrolls with the grid, above it. */
  header?: ReactNode;
  /** Scrolls with the grid, below it. */
  footer?: ReactNode;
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

/**
 * The body of a Screen with a footer and `isScrollable={false}`. Only the rows near the viewport
 * are mounted, so memory does not grow with the page count.
 */
export function PageGrid(props: PageGridProps) {
  const { list, selection, getPageActions, initialIndex = 0, header, footer } = props;
  const { t } = useTranslation();
  const { pages } = list;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const [viewport, setViewport] = useState<Size>();
  const [gridTop, setGridTop] = useState(0);
  const [firstVisibleRow, setFirstVisibleRow] = useState(0);
  const viewportHeight = viewport?.height ?? 0;
  const gridWidth = viewport ? viewport.width - 2 * SPACING.lg : 0;
  const layout = getGridLayout(gridWidth, pages.length, !selection);
  const drag = usePageDrag(
    layout,
    { scrollRef, scrollOffset, height: viewportHeight, gridTop },
    ({ fromIndex, toIndex }) => list.movePage(pages[fromIndex], toIndex),
  );

  useAnimatedReaction(
    () => Math.floor((scrollOffset.get() - gridTop) / layout.rowHeight),
    (row, previousRow) => {
      if (row !== previousRow) scheduleOnRN(setFirstVisibleRow, row);
    },
  );
  const isMeasured = viewport !== undefined && gridTop > 0;
  const scrollToInitialIndex = useEffectEvent(() => {
    const { y } = getTileOrigin(initialIndex, layout);
    if (y > 0) scrollRef.current?.scrollTo({ y: gridTop + y - SPACING.md, animated: false });
  });
  useEffect(() => {
    if (isMeasured) scrollToInitialIndex();
  }, [isMeasured]);
  // An Undo after the grid has closed would change pages that a job has already read.
  useEffect(() => dismissSnackbar, []);

  function renderTile(page: SourcePage, index: number) {
    const isMounted =
      index === drag.move?.fromIndex ||
      isNearViewport(index, { firstVisibleRow, viewportHeight }, layout);
    if (!isMounted) return null;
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
    <Animated.ScrollView
      ref={scrollRef}
      testID="page-grid"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      <Column
        gap="md"
        style={styles.header}
        onLayout={({ nativeEvent }) => setGridTop(nativeEvent.layout.height)}
      >
        {header}
        {selection && <SelectionBar selection={selection} pageCount={pages.length} />}
        {!selection && pages.length > 1 && (
          <Notice icon="gesture-tap-hold" message={t('pageGrid.hint')} />
        )}
      </Column>
      <View style={{ height: layout.height }}>{viewport && pages.map(renderTile)}</View>
      <Column gap="md" style={styles.footer}>
        {footer}
      </Column>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  header: { paddingVertical: SPACING.md },
  footer: { flexGrow: 1, paddingVertical: SPACING.md },
});
