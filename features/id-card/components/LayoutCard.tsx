import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PageThumbnail } from '@/components/files/Thumbnail';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { CARD_LAYOUTS, getCardPage, type CardLayout } from '@/domain/cardLayout';
import type { ImageSource } from '@/domain/files';
import { fitInside } from '@/domain/geometry';
import { createThemedStyles } from '@/hooks/useTheme';

/** Of the window. On a small phone it leaves the top of the next card in view. */
const PREVIEW_HEIGHT_FRACTION = 0.26;
const MAX_PREVIEW_WIDTH = 240;
const SIDE_PREVIEW_PX = 600;

interface LayoutCardProps {
  images: ImageSource[];
  layout: CardLayout;
  onChange(layout: CardLayout): void;
}

/** The layout choice above a live preview of the page. */
export function LayoutCard({ images, layout, onChange }: LayoutCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { size, rects } = getCardPage(images, layout);
  const maxHeight = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const { width, height } = fitInside(size, { width: MAX_PREVIEW_WIDTH, height: maxHeight });
  const scale = width / size.width;
  return (
    <Card>
      <SegmentedControl
        label={t('idCard.layout')}
        choices={CARD_LAYOUTS.map((value) => ({
          value,
          label: t(`idCard.layouts.${value}.title`),
        }))}
        value={layout}
        onChange={onChange}
      />
      <View
        accessible
        role="img"
        aria-label={t('idCard.preview')}
        style={[styles.stage, { height: maxHeight + 2 * SPACING.md }]}
      >
        <View style={[styles.page, { width, height }]}>
          {rects.map((rect, index) => (
            <PageThumbnail
              key={images[index].id}
              file={images[index]}
              maxSidePx={SIDE_PREVIEW_PX}
              style={[
                styles.side,
                {
                  left: rect.x * scale,
                  top: rect.y * scale,
                  width: rect.width * scale,
                  height: rect.height * scale,
                },
              ]}
            />
          ))}
        </View>
      </View>
      <Text variant="caption" color="secondaryText" centered>
        {t(`idCard.layouts.${layout}.hint`)}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.track,
  },
  page: { backgroundColor: colors.white },
  side: { position: 'absolute', borderRadius: 0, borderWidth: 0 },
}));
