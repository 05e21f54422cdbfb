import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageThumbnail } from '@/components/files/Thumbnail';
import { BackStep } from '@/components/tool/BackStep';
import { confirmSignatureLoss } from '@/components/tool/confirmSignatureLoss';
import { CropScreen } from '@/components/tool/cropper/CropScreen';
import { FormatCard } from '@/components/tool/FormatCard';
import { OptionalLimitFields } from '@/components/tool/LimitFields';
import { ResultView } from '@/components/tool/ResultView';
import { OptionsScreen, ToolFlow } from '@/components/tool/ToolFlow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import { FORMAT_LABELS, PDF_MIME, type OutputMime } from '@/domain/files';
import { listPageSources } from '@/domain/sourcePages';
import { useLimitForm } from '@/hooks/useLimitForm';
import { exportScan } from '@/operations/exportScan';

import { PagesStep } from '../components/PagesStep';
import { useScan } from '../hooks/useScan';

export function ScanScreen() {
  const { t } = useTranslation();
  const scan = useScan();
  const { tool, cropStep } = scan;
  const { pages } = scan.list;
  const [isAtOptions, setIsAtOptions] = useState(false);
  const [mime, setMime] = useState<OutputMime>(PDF_MIME);
  const limitForm = useLimitForm(tool.route.limit);
  const isPdf = mime === PDF_MIME;

  async function runExport() {
    const form = limitForm.submit();
    if (!form || !(await confirmSignatureLoss(listPageSources(pages)))) return;
    const { limit } = form;
    await tool.run(async (context) => ({
      files: await exportScan(pages, { mime, limit }, context),
      limit,
    }));
  }

  function renderStep() {
    if (cropStep) {
      return (
        <BackStep onBack={scan.closeCrop}>
          <CropScreen
            source={cropStep.source}
            subtitle={t('scan.crop')}
            initialCrop={cropStep.crop}
            onDone={scan.applyCrop}
          />
        </BackStep>
      );
    }
    // A kit slot has already set the format and the limit.
    const onNext = tool.route.kitSlot ? runExport : () => setIsAtOptions(true);
    if (!isAtOptions) return <PagesStep scan={scan} onNext={onNext} />;
    return (
      <BackStep onBack={() => setIsAtOptions(false)}>
        <OptionsScreen
          runLabel={t('scan.create', { format: FORMAT_LABELS[mime] })}
          onRun={runExport}
        >
          <Card isList>
            <ListRow
              hasChevron
              title={t('common.pageCount', { count: pages.length })}
              subtitle={t('scan.editPages')}
              leading={<PageThumbnail file={pages[0].source} pageIndex={pages[0].pageIndex} />}
              onPress={() => setIsAtOptions(false)}
            />
          </Card>
          <FormatCard
            mime={mime}
            hint={t(isPdf ? 'scan.pdfHint' : 'scan.jpgHint', { count: pages.length })}
            onChange={setMime}
          />
          <OptionalLimitFields form={limitForm} isPerFile={!isPdf && pages.length > 1} />
        </OptionsScreen>
      </BackStep>
    );
  }

  return (
    <ToolFlow
      tool={tool}
      requiresSource={false}
      renderResult={({ files, limit }) => (
        <ResultView
          results={files}
          limit={limit}
          onBack={tool.job.reset}
          onSaved={() => scan.draft.removeDraft().catch(showErrorSnackbar)}
        />
      )}
    >
      {renderStep()}
    </ToolFlow>
  );
}
