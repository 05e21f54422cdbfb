import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { formatLimit } from '@/domain/formatSize';
import { LIMIT_PRESETS_KB } from '@/domain/sizeLimit';
import type { LimitForm } from '@/hooks/useLimitForm';

const PRESET_CHOICES = LIMIT_PRESETS_KB.map((value) => ({ value, label: formatLimit(value) }));
const UNIT_CHOICES = (['KB', 'MB'] as const).map((value) => ({ value, label: value }));

function MaximumFields({ form: { draft, errors, update } }: { form: LimitForm }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup<number>
        label={t('limit.title')}
        choices={PRESET_CHOICES}
        value={draft.maximumText ? undefined : draft.presetKB}
        onChange={(presetKB) => update({ presetKB, maximumText: '' })}
      />
      <TextField
        label={t('limit.typeLimit')}
        isLabelHidden
        placeholder={t('limit.typeLimit')}
        inputMode="decimal"
        value={draft.maximumText}
        error={errors.maximum && t(`limit.errors.${errors.maximum}`)}
        onChangeText={(maximumText) => update({ maximumText })}
        sibling={
          <SegmentedControl
            label={t('limit.unit')}
            choices={UNIT_CHOICES}
            value={draft.unit}
            onChange={(unit) => update({ unit })}
            style={styles.unit}
          />
        }
      />
    </>
  );
}

function MinimumCard({ form: { draft, errors, update } }: { form: LimitForm }) {
  const { t } = useTranslation();
  const error = errors.minimum === 'tooSmall' ? 'minimumTooSmall' : errors.minimum;
  return (
    <Card isList>
      <SwitchRow
        title={t('limit.hasMinimum')}
        subtitle={t('limit.hasMinimumHint')}
        value={draft.hasMinimum}
        onChange={(hasMinimum) => update({ hasMinimum })}
      />
      {draft.hasMinimum && (
        <Column style={styles.expanded}>
          <TextField
            label={t('limit.minimum')}
            inputMode="decimal"
            value={draft.minimumText}
            error={error && t(`limit.errors.${error}`)}
            onChangeText={(minimumText) => update({ minimumText })}
          />
        </Column>
      )}
    </Card>
  );
}

/** A required limit: presets, a typed value, and an optional minimum. */
export function LimitFields({ form }: { form: LimitForm }) {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('limit.title')}>
        <MaximumFields form={form} />
      </Card>
      <MinimumCard form={form} />
    </>
  );
}

/** The same fields behind a switch. `isPerFile` is for a tool that writes several files. */
export function OptionalLimitFields({ form, isPerFile }: { form: LimitForm; isPerFile?: boolean }) {
  const { t } = useTranslation();
  const { isEnabled } = form.draft;
  return (
    <>
      <Card isList>
        <SwitchRow
          title={t('limit.optional')}
          subtitle={t(isPerFile ? 'limit.optionalPerFileHint' : 'limit.optionalHint')}
          value={isEnabled}
          onChange={(value) => form.update({ isEnabled: value })}
        />
        {isEnabled && (
          <Column gap="md" style={styles.expanded}>
            <MaximumFields form={form} />
          </Column>
        )}
      </Card>
      {isEnabled && <MinimumCard form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  unit: { width: 116 },
  expanded: { paddingBottom: SPACING.md },
});
