import { useTranslation } from 'react-i18next';

import { LimitFields } from '@/components/tool/LimitFields';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COMPRESS_LEVELS } from '@/domain/compressGoal';

import type { GoalForm } from '../hooks/useGoalForm';

const MODES = ['target', 'level'] as const;

export function GoalFields({ form }: { form: GoalForm }) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('compress.mode')}
        choices={MODES.map((value) => ({ value, label: t(`compress.modes.${value}`) }))}
        value={form.mode}
        onChange={form.setMode}
      />
      {form.mode === 'target' ? (
        <LimitFields form={form.limitForm} />
      ) : (
        <Card title={t('compress.levelTitle')}>
          <Column gap="sm" role="radiogroup">
            {COMPRESS_LEVELS.map((level) => (
              <RadioRow
                key={level}
                isInset
                title={t(`compress.levels.${level}.title`)}
                subtitle={t(`compress.levels.${level}.subtitle`)}
                isSelected={level === form.level}
                onPress={() => form.setLevel(level)}
              />
            ))}
          </Column>
        </Card>
      )}
      <Notice message={t('common.checkRules')} />
    </>
  );
}
