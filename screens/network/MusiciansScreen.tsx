import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryPlaceholder } from '../../components/feedback/QueryPlaceholder';
import { SearchBox } from '../../components/inputs/SearchBox';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import {
  useAccount,
  useRecord,
  useTables,
} from '../../contexts/AccountContext';
import { useMusicianSearch } from '../../contexts/network/useMusicianSearch';
import {
  listNetworkEntries,
  type Relation,
} from '../../model/network/networkEntries';
import type { ScreenProps } from '../../navigation/routes';
import { MusicianRow } from './MusicianRow';

export function MusiciansScreen({
  navigation,
}: ScreenProps<'Musicians'>): ReactElement {
  const { userId } = useAccount();
  const areaName = useRecord('user', userId)?.areaName ?? '';
  const isEmailVerified = useRecord('account', userId)?.isEmailVerified;
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const search = useMusicianSearch(hasQuery ? query : areaName);
  const searchResults = search.status === 'loaded' ? search.data : undefined;

  const tables = useTables('block', 'connection', 'contact', 'musician');
  const entries = useMemo(
    () => listNetworkEntries(tables, userId, query, searchResults ?? []),
    [tables, userId, query, searchResults],
  );
  const sectionTitles: Record<Relation, string> = {
    incoming: 'Requests for you',
    connected: 'Your network',
    outgoing: 'Requests you sent',
    contact: 'Your contacts on Gigtill',
    none: hasQuery ? 'Others on Gigtill' : `Also in ${areaName}`,
  };

  const emptyState = hasQuery ? (
    searchResults && (
      <EmptyState
        icon="account-search-outline"
        title="Nobody matches"
        message="Try fewer words, like “drums Austin”."
      />
    )
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title="No connections yet"
      message="Search for the people you play with. Connected musicians see each other’s free dates."
    />
  );

  return (
    <Screen>
      <HeaderPanel title="Musicians">
        <SearchBox
          label="Search musicians"
          placeholder="Name, instrument, area"
          value={query}
          onChange={setQuery}
        />
      </HeaderPanel>
      <VirtualList
        items={entries}
        getSectionTitle={entry => sectionTitles[entry.relation]}
        renderItem={entry => <MusicianRow entry={entry} />}
        header={
          !hasQuery &&
          !isEmailVerified && (
            <LinkRow
              icon="email-alert-outline"
              iconColor="warning"
              title="Verify your email"
              subtitle="So bandleaders who have it can find you"
              onPress={() => navigation.navigate('EmailVerification')}
            />
          )
        }
        empty={emptyState}
        footer={hasQuery && <QueryPlaceholder query={search} />}
      />
      {!hasQuery && (
        <ActionBar>
          <Button
            label="Import phone contacts"
            icon="contacts-outline"
            variant="primary"
            onPress={() => navigation.navigate('ContactImport')}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
