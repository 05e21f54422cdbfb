import { useTranslation } from 'react-i18next';

import { LimitFields, OptionalLimitFields } from '@/components/tool/LimitFields';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { formatPageRange } from '@/domain/pageRanges';

import { SPLIT_MODES, type SplitForm } from '../hooks/useSplitForm';

/** The field uses the full keyboard: some Android number pads lack the comma or the hyphen. */
function RangeCard({ form }: { form: SplitForm }) {
  const { t } = useTranslation();
  const { pageCount, rangeError, typedRanges } = form;
  return (
    <Card>
      <TextField
        label={t('pdfTools.split.rangeLabel', { pageCount })}
        placeholder="1-3, 5"
        autoCapitalize="none"
        hint={t('pdfTools.split.rangeHint')}
        value={form.rangeText}
        error={rangeError && t(`pdfTools.split.errors.${rangeError.code}`, { replace: rangeError })}
        onChangeText={form.changeRangeText}
      />
      {typedRanges.length > 0 && (
        <Row wrap gap="sm">
          {typedRanges.map((range, index) => (
            <Pill
              key={index}
              icon="file-outline"
              label={t('pdfTools.split.part', {
                count: range.lastNumber - range.firstNumber + 1,
                range: formatPageRange(range),
              })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function SplitFields({ form }: { form: SplitForm }) {
  const { t } = useTranslation();
  const { mode, pageCount } = form;
  return (
    <>
      <SegmentedControl
        label={t('pdfTools.split.mode')}
        choices={SPLIT_MODES.map((value) => ({ value, label: t(`pdfTools.split.modes.${value}`) }))}
        value={mode}
        onChange={form.setMode}
      />
      {mode === 'ranges' && <RangeCard form={form} />}
      {mode === 'everyPage' && (
        <Notice
          tone="primary"
          icon="file-multiple-outline"
          message={t('pdfTools.split.everyPageHint', { pageCount })}
        />
      )}
      {mode === 'size' ? (
        <>
          <Notice tone="primary" icon="auto-fix" message={t('pdfTools.split.sizeHint')} />
          <LimitFields form={form.requiredLimitForm} />
        </>
      ) : (
        <OptionalLimitFields form={form.optionalLimitForm} isPerFile />
      )}
    </>
  );
}
