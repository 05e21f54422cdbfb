import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageGrid } from '@/components/tool/pageGrid/PageGrid';
import { usePageList } from '@/components/tool/pageGrid/usePageList';
import { usePageSelection } from '@/components/tool/pageGrid/usePageSelection';
import { PdfToolFlow } from '@/components/tool/PdfToolFlow';
import { SourceCard } from '@/components/tool/SourceCard';
import { OptionsScreen } from '@/components/tool/ToolFlow';
import { usePdfTool, type PdfTool } from '@/components/tool/usePdfTool';
import { listSourcePages } from '@/domain/sourcePages';
import { convertPagesToJpeg } from '@/operations/pdf/convertPagesToJpeg';

import { LimitRow } from '../components/LimitRow';

function PdfToJpgFlow({ tool }: { tool: PdfTool }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(tool.route.limit);
  const list = usePageList(() => (tool.pdf ? listSourcePages(tool.pdf) : []));
  const selection = usePageSelection(list.pages, { startsSelected: true });
  const pages = selection.selectedPages;

  function runConversion() {
    void tool.confirmAndRun((context) => convertPagesToJpeg(pages, { limit }, context), limit);
  }

  return (
    <PdfToolFlow tool={tool} overLimitAdvice={t('pdfTools.pagesOver')}>
      <OptionsScreen isScrollable={false} isRunDisabled={pages.length === 0} onRun={runConversion}>
        <PageGrid
          list={list}
          selection={selection}
          header={
            tool.pdf && (
              <SourceCard source={tool.pdf} onChange={tool.pickSources}>
                <LimitRow limit={limit} isPerFile onChange={setLimit} />
              </SourceCard>
            )
          }
        />
      </OptionsScreen>
    </PdfToolFlow>
  );
}

export function PdfToJpgScreen() {
  const tool = usePdfTool();
  return <PdfToJpgFlow key={tool.pdf?.id} tool={tool} />;
}
