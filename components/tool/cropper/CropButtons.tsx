import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { moveCorner, moveRect, zoomRect } from '@/domain/crop';
import type { Rect } from '@/domain/geometry';

/** The part of the frame's side that one press moves. */
const MOVE_STEP = 0.05;
const ZOOM_STEP = 1.15;

const DIRECTIONS = [
  { name: 'left', x: -1, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
  { name: 'right', x: 1, y: 0 },
] as const;

interface CropButtonsProps {
  rect: Rect;
  isLocked: boolean;
  onChange(rect: Rect): void;
}

/** The alternative to gestures. The arrows move a locked crop's image, or a free crop's corner. */
export function CropButtons({ rect, isLocked, onChange }: CropButtonsProps) {
  const { t } = useTranslation();
  const [isTopLeft, setIsTopLeft] = useState(true);

  function moveBy(deltaX: number, deltaY: number) {
    const corner = { isLeft: isTopLeft, isTop: isTopLeft };
    onChange(
      isLocked ? moveRect(rect, -deltaX, -deltaY) : moveCorner(rect, corner, deltaX, deltaY),
    );
  }

  return (
    <Row style={styles.row}>
      {DIRECTIONS.map(({ name, x, y }) => (
        <IconButton
          key={name}
          icon={`chevron-${name}`}
          color="white"
          label={t(`cropper.move.${name}`)}
          onPress={() => moveBy(x * MOVE_STEP * rect.width, y * MOVE_STEP * rect.height)}
        />
      ))}
      {isLocked ? (
        <>
          <IconButton
            icon="magnify-minus-outline"
            color="white"
            label={t('cropper.zoomOut')}
            onPress={() => onChange(zoomRect(rect, 1 / ZOOM_STEP, 0.5, 0.5))}
          />
          <IconButton
            icon="magnify-plus-outline"
            color="white"
            label={t('cropper.zoomIn')}
            onPress={() => onChange(zoomRect(rect, ZOOM_STEP, 0.5, 0.5))}
          />
        </>
      ) : (
        <IconButton
          icon={
            isTopLeft ? 'arrow-top-left-bold-box-outline' : 'arrow-bottom-right-bold-box-outline'
          }
          color="white"
          label={t(isTopLeft ? 'cropper.topLeftCorner' : 'cropper.bottomRightCorner')}
          onPress={() => setIsTopLeft(!isTopLeft)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 0, justifyContent: 'space-evenly' } });
