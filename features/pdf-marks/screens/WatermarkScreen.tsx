import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PdfToolFlow } from '@/components/tool/PdfToolFlow';
import { usePdfTool } from '@/components/tool/usePdfTool';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import type { PdfSource } from '@/domain/files';
import { DEFAULT_WATERMARK_STYLE, getWatermarkRect } from '@/domain/stampPlacement';
import { addWatermark } from '@/operations/pdf/editTools';

import { PreviewOptions } from '../components/PreviewOptions';
import { StampImage } from '../components/StampImage';
import { WatermarkSliders } from '../components/WatermarkSliders';
import { renderWatermark, useWatermarkImage } from '../hooks/useWatermarkImage';
import { getOverlayStyle, type PageViewport } from '../pageViewport';

export function WatermarkScreen() {
  const { t } = useTranslation();
  const tool = usePdfTool();
  const defaultText: string = t('pdfMarks.watermark.defaultText');
  const [typedText, setTypedText] = useState(defaultText);
  const [style, setStyle] = useState(DEFAULT_WATERMARK_STYLE);
  const [error, setError] = useState<string>();
  const text = typedText.trim();
  const preview = useWatermarkImage(text, tool.jobDirectory);

  function runWatermark(pdf: PdfSource) {
    if (text === '') return setError(t('pdfMarks.watermark.textEmpty'));
    void tool.confirmAndRun(async (context) =>
      addWatermark(pdf, { ...style, image: await renderWatermark(text, context) }, context),
    );
  }

  function renderOverlay(viewport: PageViewport) {
    if (!preview.image) return null;
    const rect = getWatermarkRect(viewport.pageSize, preview.image, style);
    return (
      <View
        testID="stamp"
        style={[
          getOverlayStyle(rect, viewport),
          { opacity: style.opacity, transform: [{ rotate: `${style.angleDegrees}deg` }] },
        ]}
      >
        <StampImage uri={preview.image.uri} />
      </View>
    );
  }

  const { pdf } = tool;
  return (
    <PdfToolFlow tool={tool} hasEdits={text !== '' && text !== defaultText}>
      {pdf && (
        <PreviewOptions
          key={pdf.id}
          pdf={pdf}
          onChangeSource={tool.pickSources}
          onRun={() => runWatermark(pdf)}
          renderOverlay={renderOverlay}
        >
          {preview.hasFailed && <Notice tone="warning" message={t('result.previewFailed')} />}
          <Card>
            <TextField
              label={t('pdfMarks.watermark.text')}
              placeholder={t('pdfMarks.watermark.placeholder')}
              value={typedText}
              error={error}
              onChangeText={(nextText) => {
                setTypedText(nextText);
                setError(undefined);
              }}
            />
            <WatermarkSliders value={style} onChange={setStyle} />
          </Card>
        </PreviewOptions>
      )}
    </PdfToolFlow>
  );
}
