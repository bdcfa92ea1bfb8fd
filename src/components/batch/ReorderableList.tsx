import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItem } from 'react-native-draggable-flatlist';
import { getText } from '../../i18n/getText';
import { ArrowDown, ArrowUp } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import type { MenuItem } from '../overlay/dialogs';

type MoveHandler = (fromIndex: number, toIndex: number) => void;
type ReorderableListProps<T> = { items: T[]; renderItem: RenderItem<T>; onMove: MoveHandler };

export function ReorderableList<T extends { id: string }>({
  items,
  renderItem,
  onMove,
}: ReorderableListProps<T>): ReactElement {
  const [isDragging, setIsDragging] = useState(false);
  // The list passes this on to its scroll gesture, which would otherwise cancel a quick drag.
  const scrollGestureProps = { enabled: !isDragging };
  return (
    <DraggableFlatList
      {...scrollGestureProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onDragBegin={() => setIsDragging(true)}
      onRelease={() => setIsDragging(false)}
      onDragEnd={({ from, to }) => from !== to && onMove(from, to)}
      containerStyle={LAYOUT.fill}
      contentContainerStyle={styles.content}
    />
  );
}

/** The alternative to dragging. */
export function createMoveMenuItems(
  index: number,
  count: number,
  onMove: MoveHandler,
): (MenuItem | false)[] {
  return [
    index > 0 && {
      icon: ArrowUp,
      title: getText('batch.moveUp'),
      onSelect: () => onMove(index, index - 1),
    },
    index < count - 1 && {
      icon: ArrowDown,
      title: getText('batch.moveDown'),
      onSelect: () => onMove(index, index + 1),
    },
  ];
}

const styles = StyleSheet.create({ content: { paddingVertical: 12 } });
