import { useTranslation } from 'react-i18next';

import { summarizeSource } from '@/components/files/describeFile';
import { OptionalLimitFields } from '@/components/tool/LimitFields';
import { PdfToolFlow } from '@/components/tool/PdfToolFlow';
import { OptionsScreen } from '@/components/tool/ToolFlow';
import { usePdfTool } from '@/components/tool/usePdfTool';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { showSnackbar } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { sumSizeBytes, type Source } from '@/domain/files';
import { formatSize } from '@/domain/formatSize';
import { useLimitForm } from '@/hooks/useLimitForm';
import { mergeSources } from '@/operations/pdf/pageTools';

import { SourceList } from '../components/SourceList';

const MIN_SOURCE_COUNT = 2;

function MergeSummary({ sources }: { sources: Source[] }) {
  const { t } = useTranslation();
  const pageCount = sources.reduce((sum, source) => sum + summarizeSource(source).pageCount, 0);
  const totalBytes = sumSizeBytes(sources);
  const totals = [
    t('common.fileCount', { count: sources.length }),
    t('common.pageCount', { count: pageCount }),
    formatSize(totalBytes),
  ];
  return (
    <Column aria-live="polite">
      <Text variant="title" role="heading">
        {totals.join(' · ')}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t(sources.length < MIN_SOURCE_COUNT ? 'pdfTools.merge.needsMore' : 'pdfTools.merge.hint')}
      </Text>
    </Column>
  );
}

export function MergeScreen() {
  const { t } = useTranslation();
  const tool = usePdfTool();
  const { sources, setSources } = tool;
  const limitForm = useLimitForm(tool.route.limit);
  const canMerge = sources.length >= MIN_SOURCE_COUNT;

  function insertSource(source: Source, index: number) {
    setSources((current) => {
      const others = current.filter((other) => other !== source);
      return [...others.slice(0, index), source, ...others.slice(index)];
    });
  }

  function removeSource(source: Source) {
    const index = sources.indexOf(source);
    setSources((current) => current.filter((other) => other !== source));
    showSnackbar({
      message: t('pdfTools.merge.removed'),
      action: { label: t('common.undo'), onPress: () => insertSource(source, index) },
    });
  }

  function runMerge() {
    const options = limitForm.submit();
    if (!options) return;
    void tool.confirmAndRun((context) => mergeSources(sources, options, context), options.limit);
  }

  return (
    <PdfToolFlow tool={tool} hasEdits={canMerge}>
      <OptionsScreen isScrollable={false} isRunDisabled={!canMerge} onRun={runMerge}>
        <SourceList
          sources={sources}
          onMove={insertSource}
          onRemove={removeSource}
          header={<MergeSummary sources={sources} />}
          footer={
            <>
              <Button
                variant="secondary"
                icon="plus"
                label={t('pdfTools.merge.add')}
                onPress={tool.pickSources}
              />
              <OptionalLimitFields form={limitForm} />
            </>
          }
        />
      </OptionsScreen>
    </PdfToolFlow>
  );
}
