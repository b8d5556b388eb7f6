import type { ReactElement } from 'react';
import { useAccount, useTable } from '../../contexts/AccountContext';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { sortByText } from '../../model/common/textSearch';
import type { Contact } from '../../model/directory/contact';
import type { Venue } from '../../model/directory/venue';
import { buildUpsert } from '../../model/sync/change';
import { ChoiceField } from './ChoiceField';
import type { Choice } from './ChoiceModal';
import type { FieldFrameProps } from './FieldFrame';

interface Props extends FieldFrameProps {
  type: 'venue' | 'contact';
  value: string | null;
  onChange(id: string | null): void;
  /** The name to display when `value` is a deleted record. */
  retainedName?: string | null;
}

function buildChoice(record: Venue | Contact): Choice {
  return {
    id: record.id,
    title: record.name,
    subtitle: 'address' in record ? record.address : record.role,
  };
}

/** A field that picks a venue or a contact, or adds one by name. */
export function DirectoryField({
  type,
  retainedName,
  ...props
}: Props): ReactElement {
  const { generateId } = useAccount();
  const saveChanges = useSaveChanges();
  const table = useTable(type);
  const name = table.getById(props.value)?.name ?? retainedName ?? null;

  const createRecord = async (newName: string): Promise<void> => {
    const id = generateId();
    if (await saveChanges([buildUpsert(type, id, { name: newName })])) {
      props.onChange(id);
    }
  };

  return (
    <ChoiceField
      {...props}
      valueText={props.value === null ? null : name}
      noneLabel="None"
      listChoices={() =>
        sortByText(table.listAll().map(buildChoice), choice => choice.title)
      }
      onCreate={createRecord}
    />
  );
}
