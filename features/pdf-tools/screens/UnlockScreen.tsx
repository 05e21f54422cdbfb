import { useTranslation } from 'react-i18next';

import { PdfToolFlow } from '@/components/tool/PdfToolFlow';
import { SourceCard } from '@/components/tool/SourceCard';
import { OptionsScreen } from '@/components/tool/ToolFlow';
import { usePdfTool } from '@/components/tool/usePdfTool';
import { EmptyState } from '@/components/ui/EmptyState';
import { TOOLS } from '@/constants/tools';
import type { PdfSource } from '@/domain/files';
import { unlockPdf } from '@/operations/pdf/editTools';

import { UnsuitableSourceScreen } from '../components/UnsuitableSourceScreen';

/** It has no password field: the import has already asked for the password and checked it. */
export function UnlockScreen() {
  const { t } = useTranslation();
  const tool = usePdfTool();

  function renderOptions(pdf: PdfSource) {
    if (!pdf.isEncrypted) {
      return (
        <UnsuitableSourceScreen
          source={pdf}
          icon={TOOLS.unlock.icon}
          title={t('pdfTools.unlock.none.title')}
          message={t('pdfTools.unlock.none.message')}
          onChangeSource={tool.pickSources}
        />
      );
    }
    const protection = pdf.password ? 'password' : 'restrictions';
    return (
      <OptionsScreen onRun={() => tool.confirmAndRun((context) => unlockPdf(pdf, context))}>
        <SourceCard source={pdf} onChange={tool.pickSources} />
        <EmptyState
          icon={pdf.password ? 'lock-check-outline' : 'lock-alert-outline'}
          tone={pdf.password ? 'success' : 'primary'}
          title={t(`pdfTools.unlock.${protection}.title`)}
          message={t(`pdfTools.unlock.${protection}.message`)}
        />
      </OptionsScreen>
    );
  }

  return <PdfToolFlow tool={tool}>{tool.pdf && renderOptions(tool.pdf)}</PdfToolFlow>;
}
