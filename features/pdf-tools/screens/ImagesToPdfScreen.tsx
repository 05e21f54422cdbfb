import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageGrid } from '@/components/tool/pageGrid/PageGrid';
import { usePageList } from '@/components/tool/pageGrid/usePageList';
import { PdfToolFlow } from '@/components/tool/PdfToolFlow';
import { OptionsScreen } from '@/components/tool/ToolFlow';
import { usePdfTool } from '@/components/tool/usePdfTool';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { IMAGE_PAGE_SIZES, listSourcePages, type ImagePageSize } from '@/domain/sourcePages';
import { convertImagesToPdf } from '@/operations/pdf/pageTools';

import { GridHeading } from '../components/GridHeading';
import { LimitRow } from '../components/LimitRow';

export function ImagesToPdfScreen() {
  const { t } = useTranslation();
  const list = usePageList();
  const tool = usePdfTool({
    heldFileCount: list.pages.length,
    onSources: (images) =>
      list.setPages((current) => [
        ...current,
        ...images.flatMap((image) => listSourcePages(image)),
      ]),
  });
  const [pageSize, setPageSize] = useState<ImagePageSize>('a4');
  const [limit, setLimit] = useState(tool.route.limit);
  const { pages } = list;

  function runConversion() {
    const options = { pageSize, limit };
    void tool.confirmAndRun((context) => convertImagesToPdf(pages, options, context), limit);
  }

  const header = (
    <>
      <SegmentedControl
        label={t('pdfTools.imagesToPdf.pageSize')}
        choices={IMAGE_PAGE_SIZES.map((value) => ({
          value,
          label: t(`pdfTools.imagesToPdf.pageSizes.${value}`),
        }))}
        value={pageSize}
        onChange={setPageSize}
      />
      <Card isList>
        <LimitRow limit={limit} onChange={setLimit} />
      </Card>
      <GridHeading
        pageCount={pages.length}
        action={{ icon: 'plus', label: t('pdfTools.imagesToPdf.add'), onPress: tool.pickSources }}
      />
    </>
  );

  return (
    <PdfToolFlow tool={tool} requiresSource={pages.length === 0} hasEdits>
      <OptionsScreen isScrollable={false} onRun={runConversion}>
        <PageGrid list={list} header={header} />
      </OptionsScreen>
    </PdfToolFlow>
  );
}
