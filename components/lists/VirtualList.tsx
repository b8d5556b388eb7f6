import {
  useEffect,
  useCallback,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { SectionHeader } from '../layout/SectionHeader';
import { ScrollViewGetterContext } from '../learn/useScrollIntoView';

const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

interface Props<Item> {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
  /** Adds a section header above each item whose title differs from that of the previous item. */
  getSectionTitle?(item: Item): string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Displayed when `items` is empty. */
  empty?: ReactNode;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
}

/** The scrolling body of a list screen. It renders only the rows near the viewport. */
export function VirtualList<Item extends { id: string }>({
  items,
  renderItem,
  getSectionTitle,
  header,
  footer,
  empty,
  scrollResetKey,
}: Props<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const getScrollView = useCallback(
    () => listRef.current?.getNativeScrollRef() ?? null,
    [],
  );

  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollResetKey]);

  const renderRow = ({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement => {
    const sectionTitle = getSectionTitle?.(item);
    const startsSection =
      index === 0 || sectionTitle !== getSectionTitle?.(items[index - 1]);
    return (
      <>
        {sectionTitle && startsSection ? (
          <SectionHeader title={sectionTitle} />
        ) : null}
        {renderItem(item, index)}
      </>
    );
  };

  return (
    <ScrollViewGetterContext value={getScrollView}>
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderRow}
        ListHeaderComponent={<>{header}</>}
        ListFooterComponent={
          <>
            {items.length === 0 && empty}
            {footer}
          </>
        }
        keyboardShouldPersistTaps="handled"
        // On Android, clipping a row closes a sheet that the row has open.
        removeClippedSubviews={false}
        initialNumToRender={8}
        maxToRenderPerBatch={6}
        windowSize={5}
      />
      <Divider />
    </ScrollViewGetterContext>
  );
}
