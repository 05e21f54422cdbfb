import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useBackStep } from '@/hooks/useBackStep';

import type { SignaturePlacement } from '../hooks/useSignaturePlacement';
import { getOverlayStyle } from '../pageViewport';
import { PagePreview } from './PagePreview';
import { SignStep } from './SignStep';
import { StampImage } from './StampImage';

interface ReviewStepProps {
  placement: SignaturePlacement;
  onRun(): void;
  onBack(): void;
}

/** The pages as they will be saved. Paging here does not move the signature. */
export function ReviewStep({ placement, onRun, onBack }: ReviewStepProps) {
  const { t } = useTranslation();
  const { pdf, imageUri, isOnEveryPage, signedPageIndexes } = placement;
  const [pageIndex, setPageIndex] = useState(placement.pageIndex);
  const pageCount = pdf.pageSizes.length;
  useBackStep(onBack);
  return (
    <SignStep name="review" action={{ label: t('common.run'), onPress: onRun }}>
      <PagePreview
        pdf={pdf}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        renderOverlay={(viewport) =>
          signedPageIndexes.includes(pageIndex) && (
            <View testID="stamp" style={getOverlayStyle(placement.getRect(pageIndex), viewport)}>
              <StampImage uri={imageUri} />
            </View>
          )
        }
      />
      {pageCount > 1 && (
        <Card isList>
          <SwitchRow
            title={t('pdfMarks.sign.everyPage')}
            subtitle={
              isOnEveryPage
                ? t('pdfMarks.sign.onEveryPage', { total: pageCount })
                : t('pdfMarks.sign.onOnePage', { number: placement.pageIndex + 1 })
            }
            value={isOnEveryPage}
            onChange={placement.setIsOnEveryPage}
          />
        </Card>
      )}
      <Notice message={t('pdfMarks.sign.notDigital')} />
    </SignStep>
  );
}
