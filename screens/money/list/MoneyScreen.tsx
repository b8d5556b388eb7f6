import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import {
  IconButton,
  OutlinedIconButton,
} from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { VirtualList } from '../../../components/lists/VirtualList';
import { EntryRow } from '../../../components/money/EntryRow';
import { useTable } from '../../../contexts/AccountContext';
import { formatMonth } from '../../../formatters/dates';
import { getIsoMonth } from '../../../model/common/isoDate';
import { sortEntriesLatestFirst } from '../../../model/money/entryFilter';
import { AssistantButton } from '../../assistant/AssistantButton';
import { ActiveFilter } from './ActiveFilter';
import { BreakdownChart } from './BreakdownChart';
import { EntryFilterModal } from './EntryFilterModal';
import { MoneyTotals } from './MoneyTotals';
import { useEntryQuery } from './useEntryQuery';

export function MoneyScreen(): ReactElement {
  const navigation = useNavigation();
  const hasEntries = useTable('moneyEntry').listAll().length > 0;
  const query = useEntryQuery();
  const sortedEntries = useMemo(
    () => sortEntriesLatestFirst(query.entries),
    [query.entries],
  );
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const emptyState = hasEntries ? (
    <EmptyState
      icon="magnify"
      title="Nothing matches"
      message="Try another search, filter or year."
    >
      {query.filter.period !== null && (
        <Button
          label="Show all years"
          onPress={() => query.updateFilter({ period: null })}
        />
      )}
    </EmptyState>
  ) : (
    <EmptyState
      icon="cash-multiple"
      title="No money recorded yet"
      message="Tap + to add a fee, tips or an expense."
    />
  );

  return (
    <Screen>
      <HeaderPanel
        title="Money"
        right={<AssistantButton />}
        left={
          <IconButton
            icon="bank-outline"
            label="Tax"
            onPress={() => navigation.navigate('Tax', {})}
          />
        }
      >
        <ListToolbar
          searchLabel="Search money"
          query={query.searchText}
          onQueryChange={query.setSearchText}
        >
          <OutlinedIconButton
            icon="filter-variant"
            label="Filter"
            onPress={() => setIsFilterOpen(true)}
          />
          <OutlinedIconButton
            icon="plus"
            label="Add Money"
            variant="primary"
            onPress={() => navigation.navigate('EntryEdit', {})}
          />
        </ListToolbar>
        {query.hasChosenFilter && <ActiveFilter query={query} />}
      </HeaderPanel>
      <VirtualList
        items={sortedEntries}
        renderItem={entry => <EntryRow entry={entry} />}
        getSectionTitle={entry => formatMonth(getIsoMonth(entry.date))}
        header={
          <>
            <MoneyTotals query={query} />
            {hasEntries && <BreakdownChart query={query} />}
          </>
        }
        empty={emptyState}
        scrollResetKey={JSON.stringify([query.searchText, query.filter])}
      />
      {isFilterOpen && (
        <EntryFilterModal
          query={query}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
