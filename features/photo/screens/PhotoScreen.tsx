import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultView } from '@/components/tool/ResultView';
import { ToolFlow } from '@/components/tool/ToolFlow';
import { useTool } from '@/components/tool/useTool';
import { Notice } from '@/components/ui/Notice';
import { getCropRegion, type Crop } from '@/domain/crop';
import type { ImageSource } from '@/domain/files';
import { isVisiblyEnlarged } from '@/domain/photoOutput';
import { EMPTY_SIGNATURE, type Signature } from '@/domain/signature';
import { useToolRoute } from '@/hooks/useAppNavigation';
import type { PhotoFile } from '@/operations/photo/encodePhoto';
import { makeDrawnSignature } from '@/operations/photo/makeDrawnSignature';
import { makePhoto } from '@/operations/photo/makePhoto';
import { makeStripPhoto } from '@/operations/photo/makeStripPhoto';

import { CropStep } from '../components/CropStep';
import { CustomSizeStep } from '../components/CustomSizeStep';
import { DrawStep } from '../components/DrawStep';
import { PresetChips, PresetList } from '../components/PresetPickers';
import { StartStep } from '../components/StartStep';
import { useCropOptions } from '../hooks/useCropOptions';
import { useCustomSizeForm } from '../hooks/useCustomSizeForm';
import { useSizeChoice } from '../hooks/useSizeChoice';

/** The crop of the last run, which the crop step shows again after Back. */
interface UsedCrop {
  source: ImageSource;
  aspectRatio?: number;
  crop: Crop;
}

export function PhotoScreen() {
  const { t } = useTranslation();
  const { photoRule, files: routeFiles } = useToolRoute();
  // A signature can also be drawn, so that choice comes before any picker.
  const tool = useTool<PhotoFile>({
    picksOnOpen: !!photoRule && photoRule.subject !== 'signature',
  });
  const choice = useSizeChoice();
  const rule = photoRule ?? choice.rule;
  const options = useCropOptions(rule);
  const customForm = useCustomSizeForm();
  const [isEditingCustom, setIsEditingCustom] = useState(false);
  const [signature, setSignature] = useState<Signature>();
  const [usedCrop, setUsedCrop] = useState<UsedCrop>();

  const source = tool.sources.find((candidate) => candidate.kind === 'image');
  const { aspectRatio, isCleaned, strip } = options;
  const isCropCurrent = usedCrop?.source === source && usedCrop?.aspectRatio === aspectRatio;
  const crop = isCropCurrent ? usedCrop?.crop : undefined;
  const pickerProps = { choice, onEditCustom: () => setIsEditingCustom(true) };

  function runCrop(imageSource: ImageSource, chosenCrop: Crop) {
    setUsedCrop({ source: imageSource, aspectRatio, crop: chosenCrop });
    const request = { source: imageSource, rule, crop: chosenCrop, isCleaned };
    void tool.run((context) =>
      strip ? makeStripPhoto(request, strip, context) : makePhoto(request, context),
    );
  }

  function renderStep() {
    if (isEditingCustom) {
      return (
        <CustomSizeStep
          form={customForm}
          choice={choice}
          onClose={() => setIsEditingCustom(false)}
        />
      );
    }
    if (signature) {
      return (
        <DrawStep
          rule={rule}
          signature={signature}
          onChange={(update) => setSignature((current) => current && update(current))}
          onDone={() => tool.run((context) => makeDrawnSignature(signature, rule, context))}
          onBack={() => setSignature(undefined)}
        />
      );
    }
    if (source) {
      return (
        <CropStep
          source={source}
          rule={rule}
          options={options}
          initialCrop={crop}
          presetChips={!photoRule && <PresetChips {...pickerProps} />}
          onDone={(chosenCrop) => runCrop(source, chosenCrop)}
          onBack={routeFiles ? undefined : () => tool.setSources([])}
        />
      );
    }
    return (
      <StartStep
        rule={rule}
        presetList={!photoRule && <PresetList {...pickerProps} />}
        onPick={() => tool.pickSources({ title: t('photo.choosePhoto') })}
        onDraw={() => setSignature(EMPTY_SIGNATURE)}
      />
    );
  }

  return (
    <ToolFlow
      tool={tool}
      requiresSource={false}
      renderResult={(file) => (
        <ResultView results={[file]} limit={rule.limit} onBack={tool.job.reset}>
          {source && crop && isVisiblyEnlarged(getCropRegion(crop, source), file) && (
            <Notice tone="warning" message={t('photo.enlarged')} />
          )}
        </ResultView>
      )}
    >
      {renderStep()}
    </ToolFlow>
  );
}
