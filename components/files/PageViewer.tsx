import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { OVERLAYS, RADII, SPACING } from '@/constants/theme';
import { clamp } from '@/domain/geometry';
import { usePreview, type PreviewFile } from '@/hooks/usePreview';
import { useTheme } from '@/hooks/useTheme';

import { ZoomableImage, type ZoomHandle } from './ZoomableImage';

const VIEWER_SIDE_PX = 2400;

interface PageViewerProps {
  file: PreviewFile;
  pageCount: number;
  initialPageIndex?: number;
}

/** One page at a time, with pinch zoom and swipe paging, and a button for each. */
export function PageViewer({ file, pageCount, initialPageIndex = 0 }: PageViewerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const zoomRef = useRef<ZoomHandle>(null);
  const preview = usePreview(file, pageIndex, VIEWER_SIDE_PX);
  const pageLabel = t('common.pageOf', { number: pageIndex + 1, total: pageCount });
  const stepPage = (direction: number) =>
    setPageIndex(clamp(pageIndex + direction, 0, pageCount - 1));

  return (
    <View style={styles.viewer}>
      {preview.status === 'ready' ? (
        <ZoomableImage ref={zoomRef} image={preview} label={pageLabel} onSwipe={stepPage} />
      ) : (
        <View style={styles.placeholder}>
          {preview.status === 'loading' ? (
            <ActivityIndicator size="large" color={colors.white} />
          ) : (
            <Text color="white">{t('result.previewFailed')}</Text>
          )}
        </View>
      )}
      <Row gap="sm" style={styles.controls}>
        {pageCount > 1 && (
          <Row gap="xs" style={styles.pager}>
            <IconButton
              icon="chevron-left"
              label={t('common.previousPage')}
              color="white"
              disabled={pageIndex === 0}
              onPress={() => stepPage(-1)}
            />
            <Text variant="row" color="white" aria-live="polite">
              {pageLabel}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t('common.nextPage')}
              color="white"
              disabled={pageIndex === pageCount - 1}
              onPress={() => stepPage(1)}
            />
          </Row>
        )}
        <IconButton
          icon="magnify-plus-outline"
          label={t('common.zoom')}
          overlay="onGradient"
          onPress={() => zoomRef.current?.toggleZoom()}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: OVERLAYS.viewer },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  controls: { justifyContent: 'center', padding: SPACING.sm },
  pager: { borderRadius: RADII.button, backgroundColor: OVERLAYS.onGradient },
});
