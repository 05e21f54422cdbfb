import { useTranslation } from 'react-i18next';

import { PageStrip } from '@/components/tool/PageStrip';
import { PdfToolFlow } from '@/components/tool/PdfToolFlow';
import { SourceCard } from '@/components/tool/SourceCard';
import { OptionsScreen } from '@/components/tool/ToolFlow';
import { usePdfTool } from '@/components/tool/usePdfTool';
import type { PdfSource } from '@/domain/files';
import { splitPdf } from '@/operations/pdf/pageTools';
import { splitPdfBySize } from '@/operations/pdf/splitPdfBySize';

import { SplitFields } from '../components/SplitFields';
import { UnsuitableSourceScreen } from '../components/UnsuitableSourceScreen';
import { useSplitForm } from '../hooks/useSplitForm';

export function SplitScreen() {
  const { t } = useTranslation();
  const tool = usePdfTool();
  const form = useSplitForm(tool.pdf?.pageSizes.length ?? 0, tool.route.limit);
  const canSplit = form.pageCount > 1;

  function runSplit(pdf: PdfSource) {
    const options = form.submit();
    if (!options) return;
    void tool.confirmAndRun(
      (context) =>
        'ranges' in options
          ? splitPdf(pdf, options, context)
          : splitPdfBySize(pdf, options.limit, context),
      options.limit,
    );
  }

  function renderOptions(pdf: PdfSource) {
    if (!canSplit) {
      return (
        <UnsuitableSourceScreen
          source={pdf}
          icon="file-outline"
          title={t('pdfTools.split.onePage.title')}
          message={t('pdfTools.split.onePage.message')}
          onChangeSource={tool.pickSources}
        />
      );
    }
    return (
      <OptionsScreen onRun={() => runSplit(pdf)}>
        <SourceCard source={pdf} onChange={tool.pickSources} />
        <SplitFields form={form} />
        {form.mode !== 'size' && <PageStrip result={{ ...pdf, pageCount: form.pageCount }} />}
      </OptionsScreen>
    );
  }

  return (
    <PdfToolFlow
      tool={tool}
      hasEdits={canSplit && form.rangeText !== ''}
      overLimitAdvice={t(
        form.mode === 'ranges' ? 'pdfTools.split.rangesOver' : 'pdfTools.pagesOver',
      )}
    >
      {tool.pdf && renderOptions(tool.pdf)}
    </PdfToolFlow>
  );
}
