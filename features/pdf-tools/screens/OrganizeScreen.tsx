import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageGrid } from '@/components/tool/pageGrid/PageGrid';
import { usePageList } from '@/components/tool/pageGrid/usePageList';
import { usePageSelection } from '@/components/tool/pageGrid/usePageSelection';
import { PdfToolFlow } from '@/components/tool/PdfToolFlow';
import { SourceCard } from '@/components/tool/SourceCard';
import { OptionsScreen } from '@/components/tool/ToolFlow';
import { usePdfTool, type PdfTool } from '@/components/tool/usePdfTool';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { dismissSnackbar } from '@/components/ui/Snackbar';
import { addRotation } from '@/domain/geometry';
import { listSourcePages } from '@/domain/sourcePages';
import { extractPages, organizePages } from '@/operations/pdf/pageTools';

import { GridHeading } from '../components/GridHeading';
import { LimitRow } from '../components/LimitRow';

const MODES = ['arrange', 'extract'] as const;

function OrganizeFlow({ tool }: { tool: PdfTool }) {
  const { t } = useTranslation();
  const [originalPages] = useState(() => (tool.pdf ? listSourcePages(tool.pdf) : []));
  const [mode, setMode] = useState<(typeof MODES)[number]>('arrange');
  const [limit, setLimit] = useState(tool.route.limit);
  const list = usePageList(originalPages);
  const selection = usePageSelection(list.pages);
  const isExtracting = mode === 'extract';
  const outputPages = isExtracting ? selection.selectedPages : list.pages;
  const hasEdits = list.pages !== originalPages || selection.selectedPages.length > 0;

  function runOrganize() {
    const writePages = isExtracting ? extractPages : organizePages;
    void tool.confirmAndRun((context) => writePages(outputPages, { limit }, context), limit);
  }

  function rotateAllPages() {
    list.setPages((pages) =>
      pages.map((page) => ({ ...page, rotation: addRotation(page.rotation, 90) })),
    );
  }

  function restorePages() {
    // The Undo of the last deletion would now move that page.
    dismissSnackbar();
    list.setPages(originalPages);
  }

  async function changeSource() {
    if (!hasEdits || (await confirmDiscard())) await tool.pickSources();
  }

  const header = tool.pdf && (
    <>
      <SourceCard source={tool.pdf} onChange={changeSource}>
        <LimitRow limit={limit} onChange={setLimit} />
      </SourceCard>
      <SegmentedControl
        label={t('pdfTools.organize.mode')}
        choices={MODES.map((value) => ({ value, label: t(`pdfTools.organize.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {!isExtracting && list.pages.length > 0 && (
        <GridHeading
          pageCount={list.pages.length}
          action={{
            icon: 'rotate-right',
            label: t('pdfTools.organize.rotateAll'),
            onPress: rotateAllPages,
          }}
        />
      )}
    </>
  );
  const footer = list.pages.length === 0 && (
    <EmptyState icon="file-remove-outline" title={t('pdfTools.organize.noPages')}>
      <Button variant="secondary" label={t('pdfTools.organize.restore')} onPress={restorePages} />
    </EmptyState>
  );

  return (
    <PdfToolFlow tool={tool} hasEdits={hasEdits}>
      <OptionsScreen
        isScrollable={false}
        isRunDisabled={outputPages.length === 0}
        onRun={runOrganize}
      >
        <PageGrid
          list={list}
          selection={isExtracting ? selection : undefined}
          header={header}
          footer={footer}
        />
      </OptionsScreen>
    </PdfToolFlow>
  );
}

export function OrganizeScreen() {
  const tool = usePdfTool();
  return <OrganizeFlow key={tool.pdf?.id} tool={tool} />;
}
