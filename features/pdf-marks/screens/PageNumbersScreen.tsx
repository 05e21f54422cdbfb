import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PdfToolFlow } from '@/components/tool/PdfToolFlow';
import { usePdfTool } from '@/components/tool/usePdfTool';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { parseInteger } from '@/domain/digits';
import type { PdfSource } from '@/domain/files';
import {
  DEFAULT_PAGE_NUMBER_OPTIONS as DEFAULTS,
  formatPageNumber,
  PAGE_NUMBER_FORMATS,
} from '@/domain/pageNumbers';
import { addPageNumbers } from '@/operations/pdf/editTools';

import { PageNumberOverlay } from '../components/PageNumberOverlay';
import { PositionPicker } from '../components/PositionPicker';
import { PreviewOptions } from '../components/PreviewOptions';

const MIN_FIRST_NUMBER = 0;
const MAX_FIRST_NUMBER = 99_999;

export function PageNumbersScreen() {
  const { t } = useTranslation();
  const tool = usePdfTool();
  const [position, setPosition] = useState(DEFAULTS.position);
  const [format, setFormat] = useState(DEFAULTS.format);
  const [firstNumberText, setFirstNumberText] = useState(String(DEFAULTS.firstNumber));
  const [error, setError] = useState<string>();
  const firstNumber = parseInteger(firstNumberText, MIN_FIRST_NUMBER, MAX_FIRST_NUMBER);

  function runPageNumbers(pdf: PdfSource) {
    if (firstNumber === undefined) {
      const range = { minimum: MIN_FIRST_NUMBER, maximum: MAX_FIRST_NUMBER };
      return setError(t('pdfMarks.numberOutOfRange', range));
    }
    const options = { position, format, firstNumber };
    void tool.confirmAndRun((context) => addPageNumbers(pdf, options, context));
  }

  function renderOptions(pdf: PdfSource) {
    const pageCount = pdf.pageSizes.length;
    const formatChoices = PAGE_NUMBER_FORMATS.map((value) => ({
      value,
      label: formatPageNumber(0, pageCount, {
        format: value,
        firstNumber: firstNumber ?? DEFAULTS.firstNumber,
      }),
    }));
    return (
      <PreviewOptions
        key={pdf.id}
        pdf={pdf}
        onChangeSource={tool.pickSources}
        onRun={() => runPageNumbers(pdf)}
        renderOverlay={(viewport, pageIndex) =>
          firstNumber !== undefined && (
            <PageNumberOverlay
              text={formatPageNumber(pageIndex, pageCount, { format, firstNumber })}
              position={position}
              viewport={viewport}
            />
          )
        }
      >
        <Card>
          <TextField
            selectTextOnFocus
            label={t('pdfMarks.pageNumbers.firstNumber')}
            keyboardType="number-pad"
            value={firstNumberText}
            error={error}
            onChangeText={(text) => {
              setFirstNumberText(text);
              setError(undefined);
            }}
          />
          <PositionPicker value={position} onChange={setPosition} />
          <Column gap="xs">
            <Text variant="row">{t('pdfMarks.pageNumbers.format')}</Text>
            <ChipGroup
              label={t('pdfMarks.pageNumbers.format')}
              choices={formatChoices}
              value={format}
              onChange={setFormat}
            />
          </Column>
        </Card>
      </PreviewOptions>
    );
  }

  return <PdfToolFlow tool={tool}>{tool.pdf && renderOptions(tool.pdf)}</PdfToolFlow>;
}
