import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import {
  createCrop,
  createCropAround,
  getSourcePageSize,
  rotateCrop,
  type Crop,
} from '@/domain/crop';
import type { Rect } from '@/domain/geometry';

import { ToolHeader } from '../ToolFlow';
import { Cropper, type CropperProps } from './Cropper';

interface CropScreenProps extends Omit<CropperProps, 'crop' | 'onChange'> {
  subtitle?: string;
  /** An earlier crop of the same page and aspect ratio. The default is the largest centred one. */
  initialCrop?: Crop;
  /** In fractions of the page. The crop frames it until the user changes the crop. */
  contentRect?: Rect;
  onDone(crop: Crop): void;
  /** Shown above and below the cropper. Keep them short: the screen does not scroll. */
  above?: ReactNode;
  below?: ReactNode;
}

/**
 * A tool's crop step: its header with Rotate, the Cropper, and "Use this crop". Give it a `key`
 * for each page. The caller handles Back, and applies the crop with `cropSource`.
 */
export function CropScreen(props: CropScreenProps) {
  const { subtitle, initialCrop, contentRect, onDone, above, below, ...cropperProps } = props;
  const { source, pageIndex = 0, aspectRatio } = cropperProps;
  const { t } = useTranslation();
  const pageSize = getSourcePageSize(source, pageIndex);
  const [edit, setEdit] = useState(initialCrop && { aspectRatio, crop: initialCrop });
  const setCrop = (crop: Crop) => setEdit({ aspectRatio, crop });

  function getCrop(): Crop {
    if (edit && edit.aspectRatio === aspectRatio) return edit.crop;
    const rotation = edit?.crop.rotation ?? 0;
    return contentRect && rotation === 0
      ? createCropAround(contentRect, pageSize, aspectRatio)
      : createCrop(pageSize, aspectRatio, rotation);
  }
  const crop = getCrop();

  const rotateButton = (
    <IconButton
      icon="rotate-right"
      overlay="onGradient"
      label={t('cropper.rotate')}
      onPress={() => setCrop(rotateCrop(crop, pageSize, aspectRatio))}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<ToolHeader subtitle={subtitle} actions={rotateButton} />}
      footer={
        <Button
          label={t('cropper.useCrop')}
          trailingIcon="arrow-right"
          onPress={() => onDone(crop)}
        />
      }
    >
      <Column fill gap="sm" style={styles.content}>
        {above}
        <Cropper {...cropperProps} crop={crop} onChange={setCrop} />
        {below}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
