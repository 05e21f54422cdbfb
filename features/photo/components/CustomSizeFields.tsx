import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { LENGTH_UNITS, parseCustomPixels } from '@/domain/customSize';
import {
  MAX_DPI,
  MAX_PHOTO_SIDE_PX,
  MIN_DPI,
  MIN_PHOTO_SIDE_PX,
  PHOTO_SUBJECTS,
} from '@/domain/photoRule';

import type { CustomSizeForm } from '../hooks/useCustomSizeForm';

const UNIT_CHOICES = LENGTH_UNITS.map((value) => ({ value, label: value }));
const SIDE_RANGE = { minimum: MIN_PHOTO_SIDE_PX, maximum: MAX_PHOTO_SIDE_PX };
const DPI_RANGE = { minimum: MIN_DPI, maximum: MAX_DPI };

export function CustomSizeFields({ form: { draft, errors, update } }: { form: CustomSizeForm }) {
  const { t } = useTranslation();
  const { pixels } = parseCustomPixels(draft);
  const minimumError = errors.minimum === 'tooSmall' ? 'minimumTooSmall' : errors.minimum;

  const renderField = (field: keyof typeof errors, error?: string, placeholder?: string) => (
    <Column fill>
      <TextField
        label={t(`photo.custom.${field}`, { unit: draft.unit })}
        inputMode="decimal"
        value={draft[field]}
        placeholder={placeholder}
        error={error}
        onChangeText={(text) => update({ [field]: text })}
      />
    </Column>
  );
  const renderSide = (side: 'width' | 'height') =>
    renderField(side, errors[side] && t(`photo.custom.errors.${errors[side]}`, SIDE_RANGE));

  return (
    <>
      <Card>
        <ChipGroup
          label={t('photo.custom.subject')}
          choices={PHOTO_SUBJECTS.map((value) => ({ value, label: t(`photo.subjects.${value}`) }))}
          value={draft.subject}
          onChange={(subject) => update({ subject })}
        />
      </Card>
      <Card>
        <SegmentedControl
          label={t('limit.unit')}
          choices={UNIT_CHOICES}
          value={draft.unit}
          onChange={(unit) => update({ unit })}
        />
        <Row gap="sm" style={styles.fields}>
          {renderSide('width')}
          {renderSide('height')}
        </Row>
        {pixels && draft.unit !== 'px' && (
          <Text variant="tag" color="primary" aria-live="polite">
            {t('photo.custom.converted', pixels)}
          </Text>
        )}
        <Row gap="sm" style={styles.fields}>
          {renderField(
            'minimum',
            minimumError && t(`limit.errors.${minimumError}`),
            t('photo.custom.optional'),
          )}
          {renderField('maximum', errors.maximum && t(`limit.errors.${errors.maximum}`))}
        </Row>
        <Row gap="sm" style={styles.fields}>
          {renderField('dpi', errors.dpi && t('photo.custom.errors.dpi', DPI_RANGE))}
          <Text variant="caption" color="secondaryText" style={styles.dpiHint}>
            {t('photo.custom.dpiHint')}
          </Text>
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  dpiHint: { flex: 1, marginTop: 30 },
});
