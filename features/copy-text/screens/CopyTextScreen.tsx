import { useTranslation } from 'react-i18next';

import { PageGrid } from '@/components/tool/pageGrid/PageGrid';
import { usePageList } from '@/components/tool/pageGrid/usePageList';
import { usePageSelection } from '@/components/tool/pageGrid/usePageSelection';
import { SourceCard } from '@/components/tool/SourceCard';
import { OptionsScreen, ToolFlow } from '@/components/tool/ToolFlow';
import { useTool } from '@/components/tool/useTool';
import { listSourcePages, type SourcePage } from '@/domain/sourcePages';
import { readPagesText } from '@/operations/recognize';

import { TextResult } from '../components/TextResult';

export function CopyTextScreen() {
  const { t } = useTranslation();
  const list = usePageList();
  const selection = usePageSelection(list.pages);
  const tool = useTool<string>({
    onSources([source]) {
      const pages = listSourcePages(source);
      tool.setSources([source]);
      tool.job.reset();
      list.setPages(pages);
      selection.setAllSelected(pages.length === 1);
      if (pages.length === 1) readPages(pages);
    },
  });

  function readPages(pages: SourcePage[]) {
    void tool.run((context) => readPagesText(pages, context));
  }

  return (
    <ToolFlow
      tool={tool}
      renderResult={(text) => (
        <TextResult
          recognizedText={text}
          source={tool.sources[0]}
          onChangeSource={tool.pickSources}
          onBack={list.pages.length > 1 ? tool.job.reset : undefined}
        />
      )}
    >
      <OptionsScreen
        isScrollable={false}
        runLabel={t('copyText.read')}
        isRunDisabled={selection.selectedPages.length === 0}
        onRun={() => readPages(selection.selectedPages)}
      >
        <PageGrid
          list={list}
          selection={selection}
          header={<SourceCard source={tool.sources[0]} onChange={tool.pickSources} />}
        />
      </OptionsScreen>
    </ToolFlow>
  );
}
