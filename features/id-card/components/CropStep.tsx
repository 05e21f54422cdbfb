import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CropScreen } from '@/components/tool/cropper/CropScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useBackStep } from '@/hooks/useBackStep';

import {
  FRAME_RATIOS,
  type CardSides,
  type FrameShape,
  type SideInput,
} from '../hooks/useCardSides';

const FRAME_SHAPES = Object.keys(FRAME_RATIOS) as FrameShape[];

export function CropStep({ card, input }: { card: CardSides; input: SideInput }) {
  const { t } = useTranslation();
  const { name, source, pageIndex, shape } = input;
  const pageCount = source.kind === 'pdf' ? source.pageSizes.length : 1;
  const changeInput = (changes: Partial<SideInput>) =>
    card.setCropInput({ ...input, ...changes, crop: undefined });
  useBackStep(() => card.setCropInput(undefined));

  const pageStepper = (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('common.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => changeInput({ pageIndex: pageIndex - 1 })}
      />
      <Text variant="row" centered aria-live="polite" style={styles.pageNumber}>
        {t('common.pageOf', { number: pageIndex + 1, total: pageCount })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('common.nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => changeInput({ pageIndex: pageIndex + 1 })}
      />
    </Row>
  );
  return (
    <CropScreen
      key={pageIndex}
      subtitle={t(`idCard.${name}.crop`)}
      source={source}
      pageIndex={pageIndex}
      aspectRatio={FRAME_RATIOS[shape]}
      initialCrop={input.crop}
      hint={shape === 'free' ? undefined : t('idCard.cropHint')}
      above={
        <SegmentedControl
          label={t('idCard.shape')}
          choices={FRAME_SHAPES.map((value) => ({ value, label: t(`idCard.shapes.${value}`) }))}
          value={shape}
          onChange={(value) => changeInput({ shape: value })}
        />
      }
      below={pageCount > 1 && pageStepper}
      onDone={(crop) => card.applyCrop(input, crop)}
    />
  );
}

const styles = StyleSheet.create({ pageNumber: { flex: 1 } });
