import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, OVERLAYS, RADII, SPACING, THEMES } from '@/constants/theme';
import { getSourcePageSize, type Crop } from '@/domain/crop';
import type { Source } from '@/domain/files';
import type { Rect, Size } from '@/domain/geometry';
import { usePreview } from '@/hooks/usePreview';

import { CropButtons } from './CropButtons';
import { FreeCropArea } from './FreeCropArea';
import { LockedCropArea } from './LockedCropArea';

const CROP_PREVIEW_SIDE_PX = 1600;

const FRAME_MARGIN = 14;

export interface CropperProps {
  source: Source;
  /** Ignored for an image. */
  pageIndex?: number;
  /** Width divided by height. Without it the frame is free and has draggable corners. */
  aspectRatio?: number;
  /** Must match `aspectRatio`: start from `createCrop`, and turn it with `rotateCrop`. */
  crop: Crop;
  /** Called at the end of each gesture and for each button press. */
  onChange(crop: Crop): void;
  /** Replaces the default instruction. */
  hint?: string;
  /** A processed copy of the whole page, shown instead of it. */
  previewUri?: string;
  /** Drawn inside the frame, such as a FaceGuide. */
  guide?: ReactNode;
}

/** Takes the free height of its parent, which must not scroll. Most tools use CropScreen. */
export function Cropper(props: CropperProps) {
  const { source, pageIndex = 0, aspectRatio, crop, onChange, hint, previewUri, guide } = props;
  const { t } = useTranslation();
  const preview = usePreview(source, pageIndex, CROP_PREVIEW_SIDE_PX);
  const [viewport, setViewport] = useState<Size>();
  const [hasButtons, setHasButtons] = useState(false);
  const isLocked = aspectRatio !== undefined;
  const controlsHeight = (hasButtons ? 2 : 1) * MIN_TOUCH_SIZE;
  const changeRect = (rect: Rect) => onChange({ rotation: crop.rotation, rect });

  function renderArea(imageUri: string, { width, height }: Size) {
    const areaProps = {
      imageUri,
      imageSize: getSourcePageSize(source, pageIndex),
      crop,
      bounds: {
        x: FRAME_MARGIN,
        y: FRAME_MARGIN,
        width: Math.max(1, width - 2 * FRAME_MARGIN),
        height: Math.max(1, height - 2 * FRAME_MARGIN - controlsHeight),
      },
      onChange: changeRect,
      children: guide,
    };
    return isLocked ? (
      <LockedCropArea {...areaProps} aspectRatio={aspectRatio} />
    ) : (
      <FreeCropArea {...areaProps} />
    );
  }

  return (
    <View style={styles.cropper} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
      {preview.status === 'loading' && (
        <ActivityIndicator size="large" color={THEMES.light.colors.white} />
      )}
      {preview.status === 'failed' && (
        <Text color="white" centered role="alert" aria-live="polite">
          {t('cropper.previewFailed')}
        </Text>
      )}
      {preview.status === 'ready' && viewport && (
        <>
          {renderArea(previewUri ?? preview.uri, viewport)}
          <Column style={styles.controls}>
            {hasButtons && (
              <CropButtons rect={crop.rect} isLocked={isLocked} onChange={changeRect} />
            )}
            <Row gap="sm" style={styles.hintBar}>
              <Text
                variant="tag"
                color="white"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.hint}
              >
                {hint ?? t(isLocked ? 'cropper.lockedHint' : 'cropper.freeHint')}
              </Text>
              <IconButton
                icon={hasButtons ? 'close' : 'arrow-all'}
                color="white"
                label={t(hasButtons ? 'cropper.hideButtons' : 'cropper.showButtons')}
                onPress={() => setHasButtons(!hasButtons)}
              />
            </Row>
          </Column>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cropper: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: THEMES.dark.colors.inset,
  },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: OVERLAYS.onPicture,
  },
  hintBar: { paddingLeft: SPACING.lg },
  hint: { flex: 1 },
});
