import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { SearchBox } from '../../components/inputs/SearchBox';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { MultiSelectList } from '../../components/lists/MultiSelectList';
import { Caption } from '../../components/text';
import { useAccount, useTable } from '../../contexts/AccountContext';
import { useDiscardGuard } from '../../contexts/editing/useDiscardGuard';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { formatCount, joinDetails } from '../../formatters/text';
import { createTextMatcher } from '../../model/common/textSearch';
import {
  listImportableContacts,
  type DeviceContact,
} from '../../model/directory/listImportableContacts';
import { buildUpsert } from '../../model/sync/change';

/** The contacts import, once the address book is read. */
export function ContactImportPicker({
  deviceContacts,
}: {
  deviceContacts: DeviceContact[];
}): ReactElement {
  const { generateId } = useAccount();
  const saveChanges = useSaveChanges();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [addedCount, setAddedCount] = useState(0);

  const table = useTable('contact');
  const contacts = useMemo(
    () => listImportableContacts(deviceContacts, table.listAll()),
    [deviceContacts, table],
  );
  const choices = useMemo(() => {
    const matchesQuery = createTextMatcher(query);
    return contacts
      .map(({ id, name, phone, email }) => ({
        id,
        title: name,
        subtitle: joinDetails(phone, email),
      }))
      .filter(({ title, subtitle }) => matchesQuery(`${title} ${subtitle}`));
  }, [contacts, query]);
  const selection = contacts.filter(({ id }) => selectedIds.includes(id));
  const leaveScreen = useDiscardGuard(selection.length > 0);

  const addContacts = async (): Promise<void> => {
    const changes = selection.map(({ name, phone, email }) =>
      buildUpsert('contact', generateId(), { name, phone, email }),
    );
    if (await saveChanges(changes)) {
      setAddedCount(addedCount + changes.length);
      setSelectedIds([]);
      setQuery('');
    }
  };

  return (
    <Screen>
      <HeaderPanel title="Add Contacts">
        <SearchBox
          label="Search phone contacts"
          value={query}
          onChange={setQuery}
        />
        {addedCount > 0 ? (
          <StatusMessage
            tone="success"
            title={`Added ${formatCount(addedCount, 'contact')}`}
            detail="You can put them in a lineup now."
          />
        ) : (
          <Caption $align="center">
            Only those you pick leave this phone.
          </Caption>
        )}
      </HeaderPanel>
      <MultiSelectList
        choices={choices}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        empty={
          <EmptyState
            icon="contacts-outline"
            title={query ? 'Nobody new matches' : 'Nobody left to add'}
            message="Those you already added are under Venues & Contacts."
          />
        }
      />
      <ActionBar>
        {selection.length > 0 ? (
          <Button
            label={`Add ${formatCount(selection.length, 'contact')}`}
            variant="primary"
            onPress={addContacts}
          />
        ) : (
          <Button label="Done" onPress={() => leaveScreen()} />
        )}
      </ActionBar>
    </Screen>
  );
}
