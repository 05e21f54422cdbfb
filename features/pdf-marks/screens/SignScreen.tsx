import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from '@/components/tool/JobScreens';
import { PdfToolFlow } from '@/components/tool/PdfToolFlow';
import { SignaturePad } from '@/components/tool/signature/SignaturePad';
import { ToolHeader } from '@/components/tool/ToolFlow';
import { usePdfTool } from '@/components/tool/usePdfTool';
import { EMPTY_SIGNATURE } from '@/domain/signature';
import { useJob } from '@/hooks/useJob';
import type { DrawnImage } from '@/operations/drawing/drawImage';
import { renderSignature } from '@/operations/drawing/renderSignature';
import { signPdf } from '@/operations/pdf/editTools';

import { PlaceStep } from '../components/PlaceStep';
import { ReviewStep } from '../components/ReviewStep';
import { SignStep } from '../components/SignStep';
import { useSignaturePlacement, type SignaturePlacement } from '../hooks/useSignaturePlacement';

export function SignScreen() {
  const { t } = useTranslation();
  const tool = usePdfTool();
  const [signature, setSignature] = useState(EMPTY_SIGNATURE);
  const [isReviewing, setIsReviewing] = useState(false);
  const imageJob = useJob<DrawnImage>(tool.jobDirectory);
  const { state: imageState } = imageJob;
  const image = imageState.status === 'done' ? imageState.result : undefined;
  const placement = useSignaturePlacement(tool.pdf, image);
  const hasStrokes = signature.strokes.length > 0;

  function finishDrawing() {
    void imageJob.run((context) =>
      renderSignature(signature, { background: 'transparent' }, context),
    );
  }

  function runSign({ pdf, imageUri, signedPageIndexes, getRect }: SignaturePlacement) {
    const placements = signedPageIndexes.map((pageIndex) => ({
      pageIndex,
      rect: getRect(pageIndex),
    }));
    void tool.confirmAndRun((context) => signPdf(pdf, { imageUri, placements }, context));
  }

  function describeResult({ isOnEveryPage, pageIndex }: SignaturePlacement) {
    return isOnEveryPage
      ? t('pdfMarks.sign.signedEveryPage')
      : t('pdfMarks.sign.signedOnePage', { number: pageIndex + 1 });
  }

  function renderStep() {
    if (!placement) {
      return (
        <SignStep
          name="draw"
          action={{
            label: t('common.done'),
            disabled: !hasStrokes,
            isBusy: imageState.status === 'running',
            onPress: finishDrawing,
          }}
        >
          <SignaturePad value={signature} onChange={setSignature} />
        </SignStep>
      );
    }
    return isReviewing ? (
      <ReviewStep
        placement={placement}
        onRun={() => runSign(placement)}
        onBack={() => setIsReviewing(false)}
      />
    ) : (
      <PlaceStep
        placement={placement}
        onChangeSource={tool.pickSources}
        onDone={() => setIsReviewing(true)}
        onBack={imageJob.reset}
      />
    );
  }

  if (imageState.status === 'failed') {
    return (
      <FailureScreen
        header={<ToolHeader />}
        errorCode={imageState.errorCode}
        onRetry={finishDrawing}
        onBack={imageJob.reset}
      />
    );
  }
  return (
    <PdfToolFlow
      tool={tool}
      hasEdits={hasStrokes && !placement}
      successMessage={placement && describeResult(placement)}
    >
      {renderStep()}
    </PdfToolFlow>
  );
}
