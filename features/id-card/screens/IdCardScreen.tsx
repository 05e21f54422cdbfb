import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackStep } from '@/components/tool/BackStep';
import { confirmSignatureLoss } from '@/components/tool/confirmSignatureLoss';
import { FormatCard } from '@/components/tool/FormatCard';
import { OptionalLimitFields } from '@/components/tool/LimitFields';
import { ResultView } from '@/components/tool/ResultView';
import { OptionsScreen, ToolFlow } from '@/components/tool/ToolFlow';
import type { CardLayout } from '@/domain/cardLayout';
import { buildFileName } from '@/domain/fileNames';
import { FORMAT_LABELS, PDF_MIME, type OutputMime } from '@/domain/files';
import { useLimitForm } from '@/hooks/useLimitForm';
import { writeCardPage } from '@/operations/idCard/writeCardPage';
import { listLossNotices } from '@/operations/pdf/results';

import { CardTypeCard } from '../components/CardTypeCard';
import { CropStep } from '../components/CropStep';
import { LayoutCard } from '../components/LayoutCard';
import { SidesStep } from '../components/SidesStep';
import { useCardSides } from '../hooks/useCardSides';
import { useCardType } from '../hooks/useCardType';

export function IdCardScreen() {
  const { t } = useTranslation();
  const card = useCardSides();
  const { tool, sideList, cropInput } = card;
  const images = sideList.map(({ image }) => image);
  const cardType = useCardType(images.map(({ uri }) => uri));
  const [layout, setLayout] = useState<CardLayout>('cardSize');
  const [mime, setMime] = useState<OutputMime>(PDF_MIME);
  const limitForm = useLimitForm(tool.route.limit);

  async function runLayout() {
    const form = limitForm.submit();
    const sources = [...new Set(sideList.map(({ source }) => source))];
    if (!form || !(await confirmSignatureLoss(sources))) return;
    const { limit } = form;
    await tool.run(async (context) => {
      const file = await writeCardPage(images, { layout, mime, limit }, context);
      return { file: { ...file, notices: [...listLossNotices(sources), ...file.notices] }, limit };
    });
  }

  function renderStep() {
    if (cropInput) return <CropStep card={card} input={cropInput} />;
    if (!card.isAtLayout) return <SidesStep card={card} />;
    return (
      <BackStep onBack={() => card.setIsAtLayout(false)}>
        <OptionsScreen
          runLabel={t('scan.create', { format: FORMAT_LABELS[mime] })}
          onRun={runLayout}
        >
          <CardTypeCard cardType={cardType} />
          <LayoutCard images={images} layout={layout} onChange={setLayout} />
          <FormatCard mime={mime} onChange={setMime} />
          <OptionalLimitFields form={limitForm} />
        </OptionsScreen>
      </BackStep>
    );
  }

  return (
    <ToolFlow
      tool={tool}
      requiresSource={false}
      renderResult={({ file, limit }) => {
        // Named here, so that the job never waits for OCR and a late detection still counts.
        const name = buildFileName(cardType.fileStem, file.mime);
        const result = { ...file, name, cardType: cardType.label };
        return <ResultView results={[result]} limit={limit} onBack={tool.job.reset} />;
      }}
    >
      {renderStep()}
    </ToolFlow>
  );
}
