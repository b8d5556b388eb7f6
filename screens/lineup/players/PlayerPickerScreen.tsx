import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryPlaceholder } from '../../../components/feedback/QueryPlaceholder';
import { SearchBox } from '../../../components/inputs/SearchBox';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Screen } from '../../../components/layout/Screen';
import { LinkRow } from '../../../components/lists/ListRow';
import { VirtualList } from '../../../components/lists/VirtualList';
import { useAccount, useTables } from '../../../contexts/AccountContext';
import { useDayAvailability } from '../../../contexts/calendar/useDayAvailability';
import { useRoster } from '../../../contexts/lineup/useRoster';
import { useMusicianSearch } from '../../../contexts/network/useMusicianSearch';
import { describeCandidate } from '../../../formatters/lineup';
import { createTextMatcher } from '../../../model/common/textSearch';
import {
  buildMusicianCandidate,
  filterAddableCandidates,
  getDefaultInstrument,
  listKnownCandidates,
  type PlayerCandidate,
} from '../../../model/lineup/playerCandidates';
import type { ScreenProps } from '../../../navigation/routes';
import { CandidateRow } from './CandidateRow';

const SECTION_TITLES: Record<PlayerCandidate['source'], string> = {
  network: 'Your network',
  contacts: 'Contacts',
  search: 'Others on Gigtill',
};

export function PlayerPickerScreen({
  navigation,
  route,
}: ScreenProps<'PlayerPicker'>): ReactElement {
  const { rosterKey } = route.params;
  const { userId } = useAccount();
  const { activeMembers, date } = useRoster(rosterKey);
  const availabilityByUser = useDayAvailability(date);
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const search = useMusicianSearch(query);

  const tables = useTables('connection', 'musician', 'contact');
  const knownCandidates = useMemo(
    () => listKnownCandidates(tables, userId),
    [tables, userId],
  );
  const knownMatches = useMemo(() => {
    const matchesQuery = createTextMatcher(query);
    return knownCandidates.filter(candidate =>
      matchesQuery(`${candidate.name} ${describeCandidate(candidate)}`),
    );
  }, [knownCandidates, query]);
  const searchMatches = (search.status === 'loaded' ? search.data : []).map(
    musician => buildMusicianCandidate(musician, 'search'),
  );

  const selectCandidate = (candidate: PlayerCandidate): void =>
    navigation.replace('PlayerAdd', {
      rosterKey,
      player: candidate,
      instrument: getDefaultInstrument(candidate),
    });

  return (
    <Screen>
      <HeaderPanel title="Add Player">
        <SearchBox
          label="Search players"
          placeholder="Name or instrument"
          value={query}
          onChange={setQuery}
        />
      </HeaderPanel>
      <VirtualList
        items={filterAddableCandidates(
          [...knownMatches, ...searchMatches],
          activeMembers,
          userId,
        )}
        getSectionTitle={candidate => SECTION_TITLES[candidate.source]}
        renderItem={candidate => (
          <CandidateRow
            candidate={candidate}
            availability={availabilityByUser.get(candidate.id)}
            onPress={() => selectCandidate(candidate)}
          />
        )}
        header={
          <>
            <LinkRow
              icon="email-plus-outline"
              title="Add by phone or email"
              onPress={() => navigation.replace('PlayerCreate', { rosterKey })}
            />
            {!hasQuery && (
              <LinkRow
                icon="contacts-outline"
                title="Import phone contacts"
                onPress={() => navigation.navigate('ContactImport')}
              />
            )}
          </>
        }
        empty={
          (!hasQuery || search.status === 'loaded') && (
            <EmptyState
              icon="account-search-outline"
              title={hasQuery ? 'Nobody new matches' : 'Find a player'}
              message="Search everyone on Gigtill, or add someone by phone or email."
            />
          )
        }
        footer={hasQuery && <QueryPlaceholder query={search} />}
      />
    </Screen>
  );
}
