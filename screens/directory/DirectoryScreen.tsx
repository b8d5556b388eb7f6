import { useMemo, useState, type ReactElement } from 'react';
import { OutlinedIconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { buildOptions, OptionGrid } from '../../components/inputs/OptionGrid';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/lists/ListRow';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { VirtualList } from '../../components/lists/VirtualList';
import { useTable } from '../../contexts/AccountContext';
import { joinDetails } from '../../formatters/text';
import { createTextMatcher, sortByText } from '../../model/common/textSearch';
import type { Contact } from '../../model/directory/contact';
import type { Venue } from '../../model/directory/venue';
import type { ScreenProps } from '../../navigation/routes';

type DirectoryType = 'venue' | 'contact';

const TYPE_OPTIONS = buildOptions<DirectoryType>(['venue', 'contact'], {
  venue: 'Venues',
  contact: 'Contacts',
});
const TYPE_ICONS = {
  venue: 'map-marker-outline',
  contact: 'account-outline',
} as const;

function describeRecord(record: Venue | Contact): string {
  return 'address' in record
    ? record.address
    : joinDetails(record.role, record.phone, record.email);
}

export function DirectoryScreen({
  navigation,
}: ScreenProps<'Directory'>): ReactElement {
  const [type, setType] = useState<DirectoryType>('venue');
  const [query, setQuery] = useState('');
  const table = useTable(type);
  const records = useMemo(() => {
    const matchesQuery = createTextMatcher(query);
    return sortByText<Venue | Contact>(
      table.listAll(),
      record => record.name,
    ).filter(record =>
      matchesQuery(`${record.name} ${describeRecord(record)}`),
    );
  }, [table, query]);

  const openEditor = (id?: string): void =>
    type === 'venue'
      ? navigation.navigate('VenueEdit', { venueId: id })
      : navigation.navigate('ContactEdit', { contactId: id });

  return (
    <Screen>
      <HeaderPanel title="Venues & Contacts">
        <ListToolbar
          searchLabel={`Search ${type}s`}
          query={query}
          onQueryChange={setQuery}
        >
          <OutlinedIconButton
            icon="plus"
            label={`Add ${type}`}
            variant="primary"
            onPress={() => openEditor()}
          />
        </ListToolbar>
        <OptionGrid options={TYPE_OPTIONS} value={type} onChange={setType} />
      </HeaderPanel>
      <VirtualList
        items={records}
        renderItem={record => (
          <LinkRow
            icon={TYPE_ICONS[type]}
            title={record.name}
            subtitle={describeRecord(record)}
            onPress={() => openEditor(record.id)}
          />
        )}
        header={
          type === 'contact' && (
            <LinkRow
              icon="contacts-outline"
              title="Import phone contacts"
              onPress={() => navigation.navigate('ContactImport')}
            />
          )
        }
        empty={
          <EmptyState
            icon={TYPE_ICONS[type]}
            title={query ? `No ${type}s match` : `No ${type}s yet`}
            message="Tap + to add one."
          />
        }
      />
    </Screen>
  );
}
