import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { PageThumbnail } from '@/components/files/Thumbnail';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

import { showFullScreenPreview, type FullScreenPreviewOptions } from './showFullScreenPreview';

const THUMBNAIL_SIDE_PX = 360;

/** The pages of a file in a virtualised row. A tap opens that page full screen. */
export function PageStrip({ result, original }: Omit<FullScreenPreviewOptions, 'pageIndex'>) {
  const { t } = useTranslation();
  return (
    <FlatList
      horizontal
      data={Array.from({ length: result.pageCount }, (_, pageIndex) => pageIndex)}
      keyExtractor={String}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pages}
      renderItem={({ item: pageIndex }) => (
        <SpringPressable
          aria-label={t('common.pageOf', { number: pageIndex + 1, total: result.pageCount })}
          onPress={() => showFullScreenPreview({ result, original, pageIndex })}
        >
          <PageThumbnail
            file={result}
            pageIndex={pageIndex}
            maxSidePx={THUMBNAIL_SIDE_PX}
            contentFit="contain"
            style={styles.page}
          />
          <Text variant="caption" color="secondaryText" centered>
            {pageIndex + 1}
          </Text>
        </SpringPressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  pages: { gap: SPACING.sm },
  page: { width: 96, height: 136, marginBottom: SPACING.xs },
});
