import { useTranslation } from 'react-i18next';

import { ToolHeader } from '@/components/tool/ToolFlow';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { promptText } from '@/components/ui/promptText';
import { Screen } from '@/components/ui/Screen';
import { getErrorCode } from '@/domain/errors';
import { MAX_PRESET_LABEL_LENGTH, type PresetValues } from '@/domain/sizePreset';
import { useBackStep } from '@/hooks/useBackStep';

import type { CustomSizeForm } from '../hooks/useCustomSizeForm';
import type { SizeChoice } from '../hooks/useSizeChoice';
import { CustomSizeFields } from './CustomSizeFields';

interface CustomSizeStepProps {
  form: CustomSizeForm;
  choice: SizeChoice;
  onClose(): void;
}

export function CustomSizeStep({ form, choice, onClose }: CustomSizeStepProps) {
  const { t } = useTranslation();
  useBackStep(onClose);

  function applySize() {
    const values = form.submit();
    if (!values) return;
    choice.selectCustom(values);
    onClose();
  }

  /** Resolves to the reason why the preset was not saved. */
  async function trySavePreset(label: string, values: PresetValues) {
    if (!label) return t('photo.custom.errors.labelEmpty');
    if (choice.presets.some((preset) => preset.label.toLowerCase() === label.toLowerCase())) {
      return t('photo.custom.errors.labelTaken');
    }
    return choice.savePreset(label, values).then(
      () => undefined,
      (error: unknown) => t(`errors.${getErrorCode(error)}.message`),
    );
  }

  async function promptPresetLabel() {
    const values = form.submit();
    if (!values) return;
    const label = await promptText({
      title: t('photo.custom.saveTitle'),
      label: t('photo.custom.label'),
      hint: t('photo.custom.labelHint'),
      maxLength: MAX_PRESET_LABEL_LENGTH,
      submitLabel: t('photo.custom.save'),
      validate: (text) => trySavePreset(text.trim(), values),
    });
    if (label !== undefined) onClose();
  }

  return (
    <Screen
      header={<ToolHeader subtitle={t('photo.custom.title')} />}
      footer={
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            icon="bookmark-plus-outline"
            label={t('photo.custom.save')}
            onPress={promptPresetLabel}
          />
          <Button fill label={t('photo.custom.use')} onPress={applySize} />
        </Row>
      }
    >
      <CustomSizeFields form={form} />
    </Screen>
  );
}
