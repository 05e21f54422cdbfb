import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING, THEMES } from '@/constants/theme';
import type { PdfSource } from '@/domain/files';
import { fitInside, type Size } from '@/domain/geometry';
import { usePreview } from '@/hooks/usePreview';
import { createThemedStyles } from '@/hooks/useTheme';

import type { PageViewport } from '../pageViewport';
import { Pager } from './Pager';

const PREVIEW_SIDE_PX = 1400;
/** Leaves room for the resize handle of a signature in the page's corner. */
const PAGE_MARGIN = 14;
/** Below this height to width ratio, a portrait page is larger with the pager beside it. */
const SIDE_PAGER_MAX_RATIO = 1.25;
/** A page is white in both themes. */
const PAPER_COLORS = THEMES.light.colors;

interface PagePreviewProps {
  pdf: PdfSource;
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  /** Absolutely positioned views over the page. */
  renderOverlay(viewport: PageViewport): ReactNode;
}

/** One page, as large as fits in the free height of the parent. */
export function PagePreview({ pdf, pageIndex, onPageChange, renderOverlay }: PagePreviewProps) {
  const styles = useStyles();
  const [hasSidePager, setHasSidePager] = useState(false);
  const [areaSize, setAreaSize] = useState<Size>({ width: 0, height: 0 });
  const pageCount = pdf.pageSizes.length;
  const pageSize = pdf.pageSizes[pageIndex];
  const frame = fitInside(pageSize, {
    x: PAGE_MARGIN,
    y: PAGE_MARGIN,
    width: areaSize.width - 2 * PAGE_MARGIN,
    height: areaSize.height - 2 * PAGE_MARGIN,
  });
  const { x: left, y: top, width, height } = frame;
  return (
    <View
      style={[styles.card, hasSidePager && styles.row]}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasSidePager(layout.height < SIDE_PAGER_MAX_RATIO * layout.width)
      }
    >
      <View
        testID="preview-area"
        style={styles.area}
        onLayout={(event) => setAreaSize(event.nativeEvent.layout)}
      >
        {width > 0 && (
          <>
            <View testID="page-preview" style={[styles.page, { left, top, width, height }]}>
              <PageImage pdf={pdf} pageIndex={pageIndex} />
            </View>
            {renderOverlay({ pageSize, frame, dpPerPt: width / pageSize.width })}
          </>
        )}
      </View>
      {pageCount > 1 && (
        <Pager
          pageIndex={pageIndex}
          pageCount={pageCount}
          isVertical={hasSidePager}
          onChange={onPageChange}
        />
      )}
    </View>
  );
}

function PageImage({ pdf, pageIndex }: Pick<PagePreviewProps, 'pdf' | 'pageIndex'>) {
  const { t } = useTranslation();
  const preview = usePreview(pdf, pageIndex, PREVIEW_SIDE_PX);
  switch (preview.status) {
    case 'loading':
      return <ActivityIndicator color={PAPER_COLORS.primary} />;
    case 'failed':
      return (
        <Text variant="caption" centered style={{ color: PAPER_COLORS.secondaryText }}>
          {t('result.previewFailed')}
        </Text>
      );
    case 'ready':
      return (
        <Image
          source={{ uri: preview.uri }}
          contentFit="fill"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      );
  }
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  area: { flex: 1, backgroundColor: colors.inset },
  page: {
    position: 'absolute',
    justifyContent: 'center',
    padding: SPACING.xs,
    backgroundColor: PAPER_COLORS.white,
    boxShadow: '0 1px 4px rgba(15, 23, 42, 0.2)',
  },
}));
