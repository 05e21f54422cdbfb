import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ROW_PRESSED_SCALE, SpringPressable } from '@/components/ui/SpringPressable';
import { RADII, SPACING } from '@/constants/theme';
import type { SourcePage } from '@/domain/sourcePages';
import { createThemedStyles } from '@/hooks/useTheme';

import type { GridLayout } from './gridLayout';
import { PagePicture } from './PagePicture';
import { TileFrame } from './TileFrame';

interface SelectableTileProps {
  page: SourcePage;
  index: number;
  layout: GridLayout;
  isSelected: boolean;
  onPress(): void;
}

export function SelectableTile({ page, index, layout, isSelected, onPress }: SelectableTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TileFrame index={index} layout={layout} isHighlighted={isSelected}>
      <SpringPressable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('pageGrid.page', { number: index + 1 })}
        pressedScale={ROW_PRESSED_SCALE}
        onPress={onPress}
      >
        <PagePicture page={page} pageNumber={index + 1} width={layout.tileWidth} />
        <View style={[styles.badge, isSelected && styles.selectedBadge]}>
          {isSelected && <Icon name="check-bold" size={16} color="white" />}
        </View>
      </SpringPressable>
    </TileFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    backgroundColor: colors.card,
  },
  selectedBadge: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
