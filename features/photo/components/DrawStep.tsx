import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignaturePad } from '@/components/tool/signature/SignaturePad';
import { ToolHeader } from '@/components/tool/ToolFlow';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/dialogs';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import type { PhotoRule } from '@/domain/photoRule';
import type { Signature } from '@/domain/signature';
import { useBackStep } from '@/hooks/useBackStep';

import { RulePills } from './RulePills';

interface DrawStepProps {
  rule: PhotoRule;
  signature: Signature;
  onChange(update: (current: Signature) => Signature): void;
  onDone(): void;
  onBack(): void;
}

export function DrawStep({ rule, signature, onChange, onDone, onBack }: DrawStepProps) {
  const { t } = useTranslation();
  const isEmpty = signature.strokes.length === 0;
  useBackStep(async () => {
    if (isEmpty || (await confirmDiscard())) onBack();
  });
  return (
    <Screen
      isScrollable={false}
      header={<ToolHeader subtitle={t('photo.steps.draw')} />}
      footer={
        <Button
          label={t('common.done')}
          trailingIcon="arrow-right"
          disabled={isEmpty}
          onPress={onDone}
        />
      }
    >
      <Column fill gap="sm" style={styles.content}>
        <RulePills rule={rule} />
        <SignaturePad value={signature} onChange={onChange} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
