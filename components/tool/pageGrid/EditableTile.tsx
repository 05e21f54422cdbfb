import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ROW_PRESSED_SCALE, SpringPressable } from '@/components/ui/SpringPressable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { SourcePage } from '@/domain/sourcePages';

import { getDisplayIndex, type GridLayout } from './gridLayout';
import { PagePicture } from './PagePicture';
import { TileFrame } from './TileFrame';
import { useDragGesture } from './useDragGesture';
import type { GridDrag } from './useGridDrag';
import type { PageList } from './usePageList';

const HOLD_DURATION_MS = 250;

interface EditableTileProps {
  page: SourcePage;
  index: number;
  layout: GridLayout;
  list: PageList;
  drag: GridDrag;
  onPress(): void;
}

/** A page that is dragged by its handle at once, or by its picture after a hold. */
export function EditableTile({ page, index, layout, list, drag, onPress }: EditableTileProps) {
  const { t } = useTranslation();
  const pictureDrag = useDragGesture(drag, index, { activateAfterLongPress: HOLD_DURATION_MS });
  const handleDrag = useDragGesture(drag, index, { minDistance: 0 });
  const isDragged = drag.move?.fromIndex === index;
  const displayIndex = getDisplayIndex(index, drag.move);
  const number = displayIndex + 1;
  return (
    <TileFrame
      index={displayIndex}
      layout={layout}
      isHighlighted={isDragged}
      dragOrigin={isDragged ? drag.origin : undefined}
    >
      <GestureDetector gesture={pictureDrag} touchAction="pan-y">
        <SpringPressable
          aria-label={t('pageGrid.page', { number })}
          pressedScale={ROW_PRESSED_SCALE}
          delayLongPress={HOLD_DURATION_MS}
          // A hold starts a drag, so its release is not a press.
          onLongPress={() => undefined}
          onPress={onPress}
        >
          <PagePicture page={page} pageNumber={number} width={layout.tileWidth} />
        </SpringPressable>
      </GestureDetector>
      <View style={styles.buttons}>
        <GestureDetector gesture={handleDrag}>
          <View testID={`drag-handle-${number}`} collapsable={false} style={styles.handle}>
            <Icon name="drag" size={24} color="secondaryText" />
          </View>
        </GestureDetector>
        <IconButton
          icon="rotate-right"
          label={t('pageGrid.rotate', { number })}
          color="primary"
          onPress={() => list.rotatePage(page)}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('pageGrid.delete', { number })}
          color="error"
          onPress={() => list.deletePage(page)}
        />
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  handle: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: SPACING.md },
});
