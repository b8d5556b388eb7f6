import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ChoiceModal } from '../../components/inputs/ChoiceModal';
import { ListRow } from '../../components/lists/ListRow';
import { Caption } from '../../components/text';
import { joinDetails } from '../../formatters/text';
import type { NameResolution } from '../../model/smartAdd/matchName';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { PreviewValue } from './PreviewValue';
import type { NameResolver } from './useNameResolver';

// Any other match is found by search, after choosing one of these.
const MAX_CANDIDATE_COUNT = 5;

const QuestionBox = styled.View<{ $color: ColorName }>`
  border: 1px solid ${({ theme, $color }) => theme.colors[$color]};
`;

const QuestionText = styled(Caption)`
  padding: 12px ${SPACING.medium}px 0px;
`;

interface Props<Item> {
  label: string;
  /** The name in the text. It is empty if the text gives none. */
  writtenName: string;
  resolver: NameResolver<Item>;
  /** What a name without a match becomes, such as "New venue". */
  newItemLabel: string;
  detail?: string;
  describeItem(item: Item): string;
  /** Marks an unanswered question as an error. */
  isSubmitted: boolean;
}

/** Displays what `writtenName` stands for, or asks when that is uncertain. */
export function NamePreview<Item extends { id: string; name: string }>({
  label,
  writtenName,
  resolver,
  newItemLabel,
  detail,
  describeItem,
  isSubmitted,
}: Props<Item>): ReactElement {
  const resolution = resolver.resolveName(writtenName);
  const setResolution = (next: NameResolution<Item>): void =>
    resolver.setResolution(writtenName, next);
  const selectItem = (id: string | null): void => {
    const item = resolver.items.find(candidate => candidate.id === id);
    setResolution(item ? { kind: 'existing', item } : { kind: 'omitted' });
  };

  if (resolution.kind === 'candidates') {
    const color = isSubmitted ? 'danger' : 'warning';
    return (
      <QuestionBox $color={color}>
        <QuestionText $color={color}>
          Which one is “{writtenName}”?
        </QuestionText>
        {resolution.candidates.slice(0, MAX_CANDIDATE_COUNT).map(item => (
          <ListRow
            key={item.id}
            icon="radiobox-blank"
            title={item.name}
            subtitle={describeItem(item)}
            onPress={() => selectItem(item.id)}
          />
        ))}
        <ListRow
          icon="plus"
          title={writtenName}
          subtitle={newItemLabel}
          onPress={() => setResolution({ kind: 'new', name: writtenName })}
        />
      </QuestionBox>
    );
  }

  const selectedItem = resolution.kind === 'existing' ? resolution.item : null;
  const newName = resolution.kind === 'new' ? resolution.name : null;
  return (
    <PreviewValue
      label={label}
      value={selectedItem?.name ?? newName}
      detail={joinDetails(newName && newItemLabel, detail)}
      renderEditor={closeEditor => (
        <ChoiceModal
          title={label}
          choices={resolver.items.map(item => ({
            id: item.id,
            title: item.name,
            subtitle: describeItem(item),
          }))}
          selectedId={selectedItem?.id ?? null}
          noneLabel="None"
          onSelect={selectItem}
          onCreate={name => setResolution({ kind: 'new', name })}
          onClose={closeEditor}
        />
      )}
    />
  );
}
