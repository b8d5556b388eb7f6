import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { ReorderableRow } from './ReorderableRow';

const styles = StyleSheet.create({ fill: { flex: 1 } });

// Limits the drag gesture to the handles, so that the rest of a row scrolls the list.
const HANDLE_HIT_SLOP = { right: 0, width: MIN_TOUCH_SIZE };

interface Props<Item> {
  items: Item[];
  getTitle(item: Item): string;
  getSubtitle(item: Item): string;
  onPressItem(item: Item): void;
  /** Saves the new order, which is displayed until the promise settles. */
  onReorder(items: Item[]): Promise<unknown>;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The scrolling body of a screen whose rows move by drag, button or screen reader action. */
export function ReorderableList<Item extends { id: string }>({
  items,
  getTitle,
  getSubtitle,
  onPressItem,
  onReorder,
  header,
  footer,
}: Props<Item>): ReactElement {
  const [pendingItems, setPendingItems] = useState<Item[] | null>(null);
  const displayedItems = pendingItems ?? items;

  const moveItem = async (
    fromIndex: number,
    toIndex: number,
  ): Promise<void> => {
    if (pendingItems || fromIndex === toIndex || !items[toIndex]) {
      return;
    }
    const reorderedItems = [...items];
    reorderedItems.splice(fromIndex, 1);
    reorderedItems.splice(toIndex, 0, items[fromIndex]);
    setPendingItems(reorderedItems);
    await onReorder(reorderedItems).finally(() => setPendingItems(null));
  };

  const renderRow = ({
    item,
    drag,
    isActive,
  }: RenderItemParams<Item>): ReactElement => {
    const index = displayedItems.indexOf(item);
    return (
      <ReorderableRow
        title={getTitle(item)}
        subtitle={getSubtitle(item)}
        index={index}
        rowCount={displayedItems.length}
        isDragged={isActive}
        onPress={() => onPressItem(item)}
        onDragStart={drag}
        onMove={toIndex => moveItem(index, toIndex)}
      />
    );
  };

  return (
    <DraggableFlatList
      data={displayedItems}
      keyExtractor={item => item.id}
      renderItem={renderRow}
      onDragEnd={({ from, to }) => moveItem(from, to)}
      dragHitSlop={HANDLE_HIT_SLOP}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<>{footer}</>}
      containerStyle={styles.fill}
      style={styles.fill}
    />
  );
}
