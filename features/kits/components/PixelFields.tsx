import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_DPI, MAX_PHOTO_SIDE_PX, MIN_DPI, MIN_PHOTO_SIDE_PX } from '@/domain/photoRule';

import type { SlotForm } from '../hooks/useSlotForm';

const SIZE_KINDS = ['any', 'exact', 'ratio'] as const;
const MINIMUM_LABEL_KEYS = {
  width: 'kits.editor.minWidth',
  height: 'kits.editor.minHeight',
} as const;

type NumberField = 'width' | 'height' | 'ratioWidth' | 'ratioHeight';

export function PixelFields({ form: { draft, errors, update } }: { form: SlotForm }) {
  const { t } = useTranslation();
  const isRatio = draft.sizeKind === 'ratio';

  function renderNumber(field: NumberField, label: string, error?: string) {
    return (
      <Column fill>
        <TextField
          label={label}
          inputMode="decimal"
          value={draft[field]}
          error={error}
          onChangeText={(text) => update({ [field]: text })}
        />
      </Column>
    );
  }

  function renderSide(side: 'width' | 'height') {
    const range = { minimum: MIN_PHOTO_SIDE_PX, maximum: MAX_PHOTO_SIDE_PX };
    const label = isRatio ? t(MINIMUM_LABEL_KEYS[side]) : t(`photo.custom.${side}`, { unit: 'px' });
    return renderNumber(side, label, errors[side] && t('kits.editor.wholeNumber', range));
  }

  return (
    <Card title={t('kits.editor.pixels')}>
      <SegmentedControl
        label={t('kits.editor.pixels')}
        choices={SIZE_KINDS.map((value) => ({ value, label: t(`kits.editor.sizeKinds.${value}`) }))}
        value={draft.sizeKind}
        onChange={(sizeKind) => update({ sizeKind })}
      />
      {isRatio && (
        <Column gap="xs">
          <Row gap="sm" style={styles.fields}>
            {renderNumber(
              'ratioWidth',
              t('kits.editor.ratioWidth'),
              errors.ratio && t('kits.editor.ratioInvalid'),
            )}
            {renderNumber('ratioHeight', t('kits.editor.ratioHeight'))}
          </Row>
          <Text variant="caption" color="secondaryText">
            {t('kits.editor.ratioHint')}
          </Text>
        </Column>
      )}
      {draft.sizeKind !== 'any' && (
        <Row gap="sm" style={styles.fields}>
          {renderSide('width')}
          {renderSide('height')}
        </Row>
      )}
      <TextField
        label={t('photo.custom.dpi')}
        hint={t('kits.editor.dpiHint')}
        inputMode="numeric"
        value={draft.dpi}
        error={errors.dpi && t('kits.editor.wholeNumber', { minimum: MIN_DPI, maximum: MAX_DPI })}
        onChangeText={(dpi) => update({ dpi })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
