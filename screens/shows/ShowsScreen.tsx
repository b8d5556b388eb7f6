import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { OutlinedIconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { buildOptions, OptionGrid } from '../../components/inputs/OptionGrid';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { VirtualList } from '../../components/lists/VirtualList';
import { ShowRow } from '../../components/shows/ShowRow';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useNow } from '../../contexts/useNow';
import { formatMonth } from '../../formatters/dates';
import { getIsoMonth } from '../../model/common/isoDate';
import { searchShows, type ShowPeriod } from '../../model/shows/searchShows';
import { listUserShows } from '../../model/shows/userShows';
import type { ScreenProps } from '../../navigation/routes';

const PERIOD_OPTIONS = buildOptions<ShowPeriod>(['upcoming', 'past'], {
  upcoming: 'Upcoming',
  past: 'Past',
});

export function ShowsScreen({
  navigation,
}: ScreenProps<'Shows'>): ReactElement {
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember');
  const now = useNow();
  const [period, setPeriod] = useState<ShowPeriod>('upcoming');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const allShows = useMemo(
    () => listUserShows(tables, userId),
    [tables, userId],
  );
  const shows = useMemo(
    () => searchShows(allShows, period, deferredQuery, now),
    [allShows, period, deferredQuery, now],
  );

  return (
    <Screen>
      <HeaderPanel title="Shows">
        <ListToolbar
          searchLabel="Search shows"
          query={query}
          onQueryChange={setQuery}
        >
          <OutlinedIconButton
            icon="plus"
            label="Add Show"
            variant="primary"
            onPress={() => navigation.navigate('ShowEdit', {})}
          />
        </ListToolbar>
        <OptionGrid
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      </HeaderPanel>
      <VirtualList
        key={period}
        items={shows}
        renderItem={show => <ShowRow show={show} />}
        getSectionTitle={show => formatMonth(getIsoMonth(show.date))}
        empty={
          query ? (
            <EmptyState
              icon="magnify"
              title={`No ${period} shows match`}
              message="Try another title, venue or client."
            />
          ) : (
            <EmptyState
              icon="microphone-variant"
              title={`No ${period} shows`}
              message="Tap + to add one."
            />
          )
        }
      />
    </Screen>
  );
}
