import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CropScreen } from '@/components/tool/cropper/CropScreen';
import { FaceGuide } from '@/components/tool/cropper/FaceGuide';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { canCropHold, type Crop } from '@/domain/crop';
import type { ImageSource } from '@/domain/files';
import { isInkSubject, type PhotoRule } from '@/domain/photoRule';
import { getStripLines } from '@/domain/photoStrip';
import { useBackStep } from '@/hooks/useBackStep';

import { useCleanedPreview } from '../hooks/useCleanedPreview';
import type { CropOptions } from '../hooks/useCropOptions';
import { RulePills } from './RulePills';
import { StripPreview } from './StripPreview';

/** On a shorter screen the cropper needs the height more. */
const MIN_HEIGHT_FOR_RULE = 700;

function OptionChips({ rule, options }: { rule: PhotoRule; options: CropOptions }) {
  const { t } = useTranslation();
  const renderChip = (label: string, isSelected: boolean, onPress: () => void) => (
    <Chip
      role="checkbox"
      icon={isSelected ? 'check' : 'plus'}
      label={label}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
  return (
    <Row wrap gap="sm" style={styles.options}>
      {rule.subject === 'portrait' &&
        renderChip(t('photo.strip.title'), !!options.strip, options.toggleStrip)}
      {isInkSubject(rule.subject) &&
        renderChip(t('photo.cleanUp'), options.isCleaned, options.toggleCleanUp)}
      {options.cleanedSubject &&
        rule.size.kind !== 'any' &&
        renderChip(t('photo.freeShape'), options.isFreeShape, options.toggleFreeShape)}
    </Row>
  );
}

interface CropStepProps {
  source: ImageSource;
  rule: PhotoRule;
  options: CropOptions;
  initialCrop?: Crop;
  /** Absent when a form kit has fixed the rule. */
  presetChips?: ReactNode;
  onDone(crop: Crop): void;
  /** Without it, Back closes the tool. */
  onBack?(): void;
}

export function CropStep({ rule, options, presetChips, onBack, ...screenProps }: CropStepProps) {
  const { t } = useTranslation();
  const cleaned = useCleanedPreview(screenProps.source, options.cleanedSubject);
  const preview = cleaned.status === 'done' ? cleaned.result : undefined;
  const inkRect = preview?.inkRect ?? undefined;
  const hasRoomForRule = useWindowDimensions().height >= MIN_HEIGHT_FOR_RULE;
  const isPortrait = rule.subject === 'portrait';
  useBackStep(onBack);

  function getHint() {
    if (cleaned.status === 'running') return t('photo.hints.cleaning');
    if (cleaned.status === 'failed') return t('photo.hints.cleanUpFailed');
    if (preview && !inkRect) return t('photo.hints.noInk');
    if (inkRect && !canCropHold(inkRect, screenProps.source, options.aspectRatio)) {
      return t('photo.hints.tooLarge');
    }
    return isPortrait && options.aspectRatio ? t('photo.hints.face') : undefined;
  }

  return (
    <CropScreen
      {...screenProps}
      subtitle={t('photo.steps.crop')}
      aspectRatio={options.aspectRatio}
      hint={getHint()}
      previewUri={preview?.uri}
      contentRect={inkRect}
      guide={
        isPortrait && (
          <>
            <FaceGuide />
            {options.strip && <StripPreview lines={getStripLines(options.strip)} />}
          </>
        )
      }
      above={presetChips}
      below={
        <>
          {hasRoomForRule && <RulePills rule={rule} />}
          <OptionChips rule={rule} options={options} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ options: { justifyContent: 'center' } });
