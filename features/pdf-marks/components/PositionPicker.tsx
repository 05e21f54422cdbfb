import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { PAGE_NUMBER_POSITIONS, type PageNumberPosition } from '@/domain/pageNumbers';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

const DOT_ALIGNMENTS: Record<PageNumberPosition, ViewStyle> = {
  topLeft: { justifyContent: 'flex-start', alignItems: 'flex-start' },
  topCenter: { justifyContent: 'flex-start', alignItems: 'center' },
  topRight: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  bottomLeft: { justifyContent: 'flex-end', alignItems: 'flex-start' },
  bottomCenter: { justifyContent: 'flex-end', alignItems: 'center' },
  bottomRight: { justifyContent: 'flex-end', alignItems: 'flex-end' },
};

interface PositionPickerProps {
  value: PageNumberPosition;
  onChange(position: PageNumberPosition): void;
}

/** A small page for each position, with a dot where the number goes. */
export function PositionPicker({ value, onChange }: PositionPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const label = t('pdfMarks.pageNumbers.position');
  return (
    <Column gap="xs">
      <Row style={styles.heading}>
        <Text variant="row">{label}</Text>
        <Text variant="caption" color="secondaryText">
          {t(`pdfMarks.pageNumbers.positions.${value}`)}
        </Text>
      </Row>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {PAGE_NUMBER_POSITIONS.map((position) => {
          const isSelected = position === value;
          const color = isSelected ? colors.white : colors.secondaryText;
          return (
            <SpringPressable
              key={position}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`pdfMarks.pageNumbers.positions.${position}`)}
              onPress={() => onChange(position)}
              style={[styles.choice, isSelected && styles.selected]}
            >
              <View style={[styles.page, DOT_ALIGNMENTS[position], { borderColor: color }]}>
                <View style={[styles.dot, { backgroundColor: color }]} />
              </View>
            </SpringPressable>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { justifyContent: 'space-between' },
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  choice: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - 2,
  },
  selected: { backgroundColor: colors.selected },
  page: { width: 26, height: 32, padding: 2, borderWidth: 1.5, borderRadius: SPACING.xs },
  dot: { width: 6, height: 6, borderRadius: RADII.round },
}));
