import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { describeRule, SUBJECT_ICONS } from '@/components/tool/describeRule';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon, IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { RadioRow } from '@/components/ui/RadioRow';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { fitInside } from '@/domain/geometry';
import { getPresetRule, type SizePreset } from '@/domain/sizePreset';
import { createThemedStyles } from '@/hooks/useTheme';

import type { SizeChoice } from '../hooks/useSizeChoice';

const SHAPE_BOUNDS = { width: 44, height: 44 };
const MIN_SHAPE_SIDE = 22;

interface PresetPickerProps {
  choice: SizeChoice;
  onEditCustom(): void;
}

/** An outline in the preset's proportions. */
function PresetShape({ preset }: { preset: SizePreset }) {
  const themedStyles = useStyles();
  const { width, height } = fitInside(
    { width: preset.widthPx, height: preset.heightPx },
    SHAPE_BOUNDS,
  );
  const icon = preset.subject === 'portrait' ? 'account' : SUBJECT_ICONS[preset.subject];
  return (
    <View style={[styles.centered, SHAPE_BOUNDS]}>
      <View style={[styles.centered, themedStyles.shape, { width, height }]}>
        <Icon name={icon} color="primary" size={Math.max(18, 0.7 * Math.min(width, height))} />
      </View>
    </View>
  );
}

function PresetRow({ preset, choice }: { preset: SizePreset; choice: SizeChoice }) {
  const { t } = useTranslation();
  return (
    <RadioRow
      title={preset.label}
      subtitle={describeRule(t, getPresetRule(preset)).join(' · ')}
      leading={<PresetShape preset={preset} />}
      isSelected={preset.id === choice.presetId}
      onPress={() => choice.selectPreset(preset)}
      trailing={
        !preset.builtIn && (
          <IconButton
            icon="trash-can-outline"
            label={t('photo.deletePreset', { label: preset.label })}
            onPress={() => choice.deletePreset(preset).catch(showErrorSnackbar)}
          />
        )
      }
    />
  );
}

export function PresetList({ choice, onEditCustom }: PresetPickerProps) {
  const { t } = useTranslation();
  const isCustom = choice.presetId === undefined;
  const renderRow = (preset: SizePreset) => (
    <PresetRow key={preset.id} preset={preset} choice={choice} />
  );
  const savedPresets = choice.presets.filter((preset) => !preset.builtIn);
  return (
    <Column gap="md" role="radiogroup" aria-label={t('photo.size')}>
      <Card isList>
        {choice.presets.filter((preset) => preset.builtIn).map(renderRow)}
        <RadioRow
          title={t('photo.presets.custom')}
          subtitle={isCustom ? describeRule(t, choice.rule).join(' · ') : t('photo.custom.hint')}
          leading={<IconTile name="tune-variant" size={SHAPE_BOUNDS.width} />}
          isSelected={isCustom}
          onPress={onEditCustom}
        />
      </Card>
      {savedPresets.length > 0 && (
        <>
          <Text variant="title" role="heading">
            {t('photo.savedSizes')}
          </Text>
          <Card isList>{savedPresets.map(renderRow)}</Card>
        </>
      )}
    </Column>
  );
}

export function PresetChips({ choice, onEditCustom }: PresetPickerProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('photo.size')}
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {choice.presets.map((preset) => (
        <Chip
          key={preset.id}
          label={preset.label}
          isSelected={preset.id === choice.presetId}
          onPress={() => choice.selectPreset(preset)}
        />
      ))}
      <Chip
        label={t('photo.presets.custom')}
        isSelected={choice.presetId === undefined}
        onPress={onEditCustom}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  chipScroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
});

const useStyles = createThemedStyles((colors) => ({
  shape: {
    minWidth: MIN_SHAPE_SIDE,
    minHeight: MIN_SHAPE_SIDE,
    borderRadius: RADII.control / 2,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
