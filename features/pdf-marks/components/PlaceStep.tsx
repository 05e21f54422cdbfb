import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useBackStep } from '@/hooks/useBackStep';

import type { SignaturePlacement } from '../hooks/useSignaturePlacement';
import { PagePreview } from './PagePreview';
import { SignatureBox } from './SignatureBox';
import { SignatureButtons } from './SignatureButtons';
import { SignStep } from './SignStep';

interface PlaceStepProps {
  placement: SignaturePlacement;
  onChangeSource(): void;
  onDone(): void;
  onBack(): void;
}

export function PlaceStep({ placement, onChangeSource, onDone, onBack }: PlaceStepProps) {
  const { t } = useTranslation();
  const { pdf, imageUri, pageIndex, setPageIndex, setRect } = placement;
  const rect = placement.getRect(pageIndex);
  useBackStep(onBack);
  return (
    <SignStep
      name="place"
      action={{ label: t('pdfMarks.sign.placeHere'), onPress: onDone }}
      headerActions={
        <IconButton
          icon="file-replace-outline"
          overlay="onGradient"
          label={t('pdfMarks.sign.changeSource')}
          onPress={onChangeSource}
        />
      }
    >
      <Text variant="caption" color="secondaryText" centered>
        {t('pdfMarks.sign.hint')}
      </Text>
      <PagePreview
        pdf={pdf}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        renderOverlay={(viewport) => (
          <SignatureBox imageUri={imageUri} rect={rect} viewport={viewport} onChange={setRect} />
        )}
      />
      <SignatureButtons rect={rect} pageSize={pdf.pageSizes[pageIndex]} onChange={setRect} />
    </SignStep>
  );
}
