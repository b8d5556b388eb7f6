import { useMemo, useState, type ReactElement } from 'react';
import { findSimilarItems } from '../../model/common/findSimilarItems';
import {
  createTextMatcher,
  normalizeText,
} from '../../model/common/textSearch';
import { Icon } from '../Icon';
import { PaddedStack } from '../layout/containers';
import { ModalScreen } from '../layout/ModalScreen';
import { ListRow } from '../lists/ListRow';
import { VirtualList } from '../lists/VirtualList';
import { Caption } from '../text';
import { SearchBox } from './SearchBox';

export interface Choice {
  id: string;
  title: string;
  subtitle?: string;
}

interface Props {
  title: string;
  choices: readonly Choice[];
  selectedId: string | null;
  onSelect(id: string | null): void;
  /** Adds a first row with this text, which selects null. */
  noneLabel?: string;
  /** Adds a row that creates an item named after the search text. */
  onCreate?(name: string): void;
  onClose(): void;
}

/** Returns the choices that contain `query`, or else those that resemble it, so a typo finds them. */
function filterChoices(choices: readonly Choice[], query: string): Choice[] {
  const matchesQuery = createTextMatcher(query);
  const matches = choices.filter(choice =>
    matchesQuery(`${choice.title} ${choice.subtitle ?? ''}`),
  );
  return matches.length > 0
    ? matches
    : findSimilarItems(choices, choice => choice.title, query);
}

/** A searchable list from which one item is chosen. */
export function ChoiceModal({
  title,
  choices,
  selectedId,
  onSelect,
  noneLabel,
  onCreate,
  onClose,
}: Props): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterChoices(choices, query),
    [choices, query],
  );
  const newName = query.trim();
  const canCreate =
    onCreate !== undefined &&
    newName !== '' &&
    !matches.some(
      choice => normalizeText(choice.title) === normalizeText(newName),
    );

  const selectChoice = (id: string | null): void => {
    onClose();
    onSelect(id);
  };
  const createChoice = (): void => {
    onClose();
    onCreate?.(newName);
  };

  return (
    <ModalScreen
      title={title}
      onClose={onClose}
      toolbar={
        <SearchBox
          label={`Search ${title}`}
          placeholder={onCreate ? 'Search or add a name' : 'Search'}
          value={query}
          onChange={setQuery}
        />
      }
    >
      <VirtualList
        items={matches}
        renderItem={choice => (
          <ListRow
            title={choice.title}
            subtitle={choice.subtitle}
            trailing={choice.id === selectedId && <Icon name="check" />}
            onPress={() => selectChoice(choice.id)}
          />
        )}
        header={
          noneLabel !== undefined &&
          newName === '' && (
            <ListRow title={noneLabel} onPress={() => selectChoice(null)} />
          )
        }
        footer={
          canCreate && (
            <ListRow
              icon="plus"
              title={`Add “${newName}”`}
              onPress={createChoice}
            />
          )
        }
        empty={
          !canCreate && (
            <PaddedStack>
              <Caption>
                {onCreate
                  ? 'Type a name above to add the first one.'
                  : 'Nothing to choose from here.'}
              </Caption>
            </PaddedStack>
          )
        }
      />
    </ModalScreen>
  );
}
