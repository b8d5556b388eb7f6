import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { Choice } from '../inputs/ChoiceModal';
import { ListRow } from './ListRow';
import { VirtualList } from './VirtualList';

interface Props {
  choices: readonly Choice[];
  /** In the order in which they were chosen. */
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): void;
  empty?: ReactNode;
}

/** A list in which chosen rows are highlighted and move to the top. */
export function MultiSelectList({
  choices,
  selectedIds,
  onChange,
  empty,
}: Props): ReactElement {
  const sortedChoices = useMemo(() => {
    const ranks = new Map(selectedIds.map((id, index) => [id, index]));
    const getRank = ({ id }: Choice): number =>
      ranks.get(id) ?? selectedIds.length;
    return [...choices].sort((left, right) => getRank(left) - getRank(right));
  }, [choices, selectedIds]);

  const renderChoice = ({ id, title, subtitle }: Choice): ReactElement => {
    const isChecked = selectedIds.includes(id);
    return (
      <ListRow
        icon={isChecked ? 'checkbox-marked-outline' : 'checkbox-blank-outline'}
        title={title}
        subtitle={subtitle}
        isChecked={isChecked}
        onPress={() =>
          onChange(
            isChecked
              ? selectedIds.filter(otherId => otherId !== id)
              : [...selectedIds, id],
          )
        }
      />
    );
  };

  return (
    <VirtualList
      items={sortedChoices}
      renderItem={renderChoice}
      empty={empty}
    />
  );
}
