import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { ModalScreen } from '../../../components/layout/ModalScreen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { SectionNote } from '../../../components/layout/SectionNote';
import { LinkRow } from '../../../components/lists/ListRow';
import { VirtualList } from '../../../components/lists/VirtualList';
import { formatCount } from '../../../formatters/text';
import { SPACING } from '../../../theme/metrics';

const INLINE_ROW_COUNT = 8;

// List rows have their own side margins, so this cancels those of EditorScreen.
const FullWidth = styled.View`
  margin: 0px -${SPACING.medium}px;
`;

interface Props<Item> {
  title: string;
  note?: string;
  /** A LinkButton beside the title. */
  action?: ReactNode;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
}

/** The first rows of `items`, with a link to a virtualized list of them all. */
export function PreviewSection<Item extends { id: string }>({
  title,
  note,
  action,
  items,
  renderItem,
}: Props<Item>): ReactElement | null {
  const [isListOpen, setIsListOpen] = useState(false);
  if (items.length === 0) {
    return null;
  }
  return (
    <FullWidth>
      <SectionHeader title={title}>{action}</SectionHeader>
      {note && <SectionNote>{note}</SectionNote>}
      {items.slice(0, INLINE_ROW_COUNT).map(item => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length > INLINE_ROW_COUNT && (
        <LinkRow
          title={`See all ${formatCount(items.length, 'row')}`}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && (
        <ModalScreen title={title} onClose={() => setIsListOpen(false)}>
          <VirtualList items={items} renderItem={renderItem} />
        </ModalScreen>
      )}
    </FullWidth>
  );
}
