import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getDisplayIndex } from '@/components/tool/pageGrid/gridLayout';
import type { GridTile } from '@/components/tool/pageGrid/SortableGrid';
import { TileFrame } from '@/components/tool/pageGrid/TileFrame';
import { useDragGesture } from '@/components/tool/pageGrid/useDragGesture';
import { SourceRow } from '@/components/tool/SourceCard';
import { showMenu } from '@/components/ui/dialogs';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { Source } from '@/domain/files';

export interface SourceActions {
  onMove(source: Source, toIndex: number): void;
  onRemove(source: Source): void;
}

/** A file that is dragged by its handle. A tap offers the same moves as buttons. */
export function SourceTile(props: GridTile<Source> & SourceActions) {
  const { item: source, index, layout, drag, onMove, onRemove } = props;
  const { t } = useTranslation();
  const dragGesture = useDragGesture(drag, index, { minDistance: 0 });
  const isDragged = drag.move?.fromIndex === index;
  const lastIndex = layout.itemCount - 1;

  async function showMoveMenu() {
    const moves = [
      index > 1 && ({ value: 0, icon: 'arrow-collapse-up', key: 'moveToTop' } as const),
      index > 0 && ({ value: index - 1, icon: 'arrow-up', key: 'moveUp' } as const),
      index < lastIndex && ({ value: index + 1, icon: 'arrow-down', key: 'moveDown' } as const),
      index < lastIndex - 1 &&
        ({ value: lastIndex, icon: 'arrow-collapse-down', key: 'moveToBottom' } as const),
    ].filter((move) => move !== false);
    const toIndex = await showMenu({
      title: t('common.fileOf', { number: index + 1, total: layout.itemCount }),
      subtitle: source.name,
      options: moves.map(({ key, ...move }) => ({ ...move, title: t(`pdfTools.merge.${key}`) })),
    });
    if (toIndex !== undefined) onMove(source, toIndex);
  }

  return (
    <TileFrame
      index={getDisplayIndex(index, drag.move)}
      layout={layout}
      isHighlighted={isDragged}
      dragOrigin={isDragged ? drag.origin : undefined}
    >
      <Row fill style={styles.row}>
        <GestureDetector gesture={dragGesture}>
          <View testID={`drag-handle-${index + 1}`} collapsable={false} style={styles.handle}>
            <Icon name="drag" size={24} color="secondaryText" />
          </View>
        </GestureDetector>
        <Column fill>
          <SourceRow
            source={source}
            onPress={lastIndex > 0 ? showMoveMenu : undefined}
            trailing={
              <IconButton
                icon="close"
                label={t('pdfTools.merge.remove', { name: source.name })}
                onPress={() => onRemove(source)}
              />
            }
          />
        </Column>
      </Row>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
