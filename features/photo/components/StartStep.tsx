import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SUBJECT_ICONS } from '@/components/tool/describeRule';
import { ToolHeader } from '@/components/tool/ToolFlow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { PhotoRule } from '@/domain/photoRule';

import { RulePills } from './RulePills';

interface StartStepProps {
  rule: PhotoRule;
  /** Absent when a form kit has fixed the rule. */
  presetList?: ReactNode;
  onPick(): void;
  onDraw(): void;
}

export function StartStep({ rule, presetList, onPick, onDraw }: StartStepProps) {
  const { t } = useTranslation();
  const { subject } = rule;
  const tip = t(`photo.tips.${subject}`);
  return (
    <Screen
      header={<ToolHeader subtitle={t(presetList ? 'photo.steps.size' : 'photo.steps.source')} />}
      footer={
        <>
          {subject === 'signature' && (
            <Button variant="secondary" icon="draw" label={t('photo.draw')} onPress={onDraw} />
          )}
          <Button icon="camera-plus-outline" label={t('photo.choosePhoto')} onPress={onPick} />
        </>
      }
    >
      {presetList ? (
        <>
          {presetList}
          <Notice tone="primary" icon="lightbulb-on-outline" message={tip} />
          <Notice message={t('common.checkRules')} />
        </>
      ) : (
        <EmptyState
          icon={SUBJECT_ICONS[subject]}
          title={t(`photo.subjects.${subject}`)}
          message={tip}
        >
          <RulePills rule={rule} />
        </EmptyState>
      )}
    </Screen>
  );
}
