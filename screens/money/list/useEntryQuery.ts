import { useDeferredValue, useMemo, useState } from 'react';
import { useTable } from '../../../contexts/AccountContext';
import { useToday } from '../../../contexts/useNow';
import { getIsoYear } from '../../../model/common/isoDate';
import {
  filterEntries,
  searchEntries,
  type EntryFilter,
} from '../../../model/money/entryFilter';
import type { MoneyEntry } from '../../../model/money/moneyEntry';

export interface EntryQuery {
  searchText: string;
  setSearchText(text: string): void;
  filter: EntryFilter;
  hasChosenFilter: boolean;
  updateFilter(changes: Partial<EntryFilter>): void;
  resetFilter(): void;
  /** The entries that match the search and the filter, in no order. */
  entries: MoneyEntry[];
  /** Returns the matching entries of every year. */
  listEntriesOfAllYears(): MoneyEntry[];
}

/** Holds the Money screen's search and filter. Unless a year is chosen, a search covers all years. */
export function useEntryQuery(): EntryQuery {
  const table = useTable('moneyEntry');
  const currentYear = getIsoYear(useToday());
  const [searchText, setSearchText] = useState('');
  const [chosenFilter, setChosenFilter] = useState<Partial<EntryFilter>>({});
  const deferredText = useDeferredValue(searchText);

  const results = useMemo(() => {
    const defaultYear = deferredText.trim() === '' ? String(currentYear) : null;
    const filter = {
      period: defaultYear,
      kind: null,
      category: null,
      venueName: null,
      ...chosenFilter,
    };
    const searchResults = searchEntries(table.listAll(), deferredText);
    return {
      filter,
      entries: filterEntries(searchResults, filter),
      listEntriesOfAllYears: () =>
        filterEntries(searchResults, { ...filter, period: null }),
    };
  }, [table, deferredText, currentYear, chosenFilter]);

  return {
    ...results,
    searchText,
    setSearchText,
    hasChosenFilter: Object.keys(chosenFilter).length > 0,
    updateFilter: changes => setChosenFilter({ ...chosenFilter, ...changes }),
    resetFilter: () => setChosenFilter({}),
  };
}
