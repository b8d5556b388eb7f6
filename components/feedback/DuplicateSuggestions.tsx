import { useMemo, type ReactElement } from 'react';
import { findSimilarItems } from '../../model/common/findSimilarItems';
import { Button } from '../buttons/Button';
import { Stack } from '../layout/containers';
import { Caption } from '../text';

interface Props<Item> {
  /** The name that the user is typing for a new item. */
  name: string;
  items: readonly Item[];
  getName(item: Item): string;
  onSelect(item: Item): void;
}

/** Offers the closest existing items before the user creates another. */
export function DuplicateSuggestions<Item extends { id: string }>({
  name,
  items,
  getName,
  onSelect,
}: Props<Item>): ReactElement | null {
  const similarItems = useMemo(
    () => findSimilarItems(items, getName, name),
    [items, getName, name],
  );
  if (similarItems.length === 0) {
    return null;
  }
  return (
    <Stack>
      <Caption $color="warning">Is it one you already have?</Caption>
      {similarItems.map(item => (
        <Button
          key={item.id}
          label={getName(item)}
          variant="muted"
          onPress={() => onSelect(item)}
        />
      ))}
    </Stack>
  );
}
