import { Image } from 'expo-image';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { OVERLAYS, RADII, SPACING } from '@/constants/theme';
import { rotateSize } from '@/domain/geometry';
import type { SourcePage } from '@/domain/sourcePages';
import { usePreview } from '@/hooks/usePreview';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

const THUMBNAIL_SIDE_PX = 480;
const ASPECT_RATIO = 0.7;
const PADDING = 6;

export function getPictureHeight(width: number): number {
  return Math.round(width / ASPECT_RATIO);
}

interface PagePictureProps {
  page: SourcePage;
  pageNumber: number;
  width: number;
}

/** The thumbnail of a page, as rotated, with its number. It is rendered while mounted. */
export function PagePicture({ page, pageNumber, width }: PagePictureProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const preview = usePreview(page.source, page.pageIndex, THUMBNAIL_SIDE_PX);
  const size = { width, height: getPictureHeight(width) };
  const bounds = { width: size.width - 2 * PADDING, height: size.height - 2 * PADDING };
  return (
    <View aria-hidden pointerEvents="none" style={[styles.frame, size]}>
      {preview.status === 'loading' && <ActivityIndicator color={colors.secondaryText} />}
      {preview.status === 'failed' && <Icon name="image-off-outline" color="secondaryText" />}
      {preview.status === 'ready' && (
        <Image
          source={{ uri: preview.uri }}
          contentFit="contain"
          cachePolicy="none"
          style={[
            rotateSize(bounds, page.rotation),
            { transform: [{ rotate: `${page.rotation}deg` }] },
          ]}
        />
      )}
      <View style={styles.number}>
        <Text variant="tag" color="white">
          {pageNumber}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.inset },
  number: {
    position: 'absolute',
    bottom: SPACING.sm,
    left: SPACING.sm,
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: OVERLAYS.onPicture,
  },
}));
