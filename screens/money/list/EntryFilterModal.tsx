import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import {
  buildOptions,
  OptionField,
} from '../../../components/inputs/OptionGrid';
import { ActionBar } from '../../../components/layout/ActionBar';
import { PaddedStack } from '../../../components/layout/containers';
import { ModalScreen } from '../../../components/layout/ModalScreen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useTable } from '../../../contexts/AccountContext';
import { useToday } from '../../../contexts/useNow';
import { CATEGORY_LABELS, KIND_LABELS } from '../../../formatters/categories';
import { getIsoYear } from '../../../model/common/isoDate';
import { listEntryYears } from '../../../model/money/entryFilter';
import { CATEGORIES_BY_KIND } from '../../../model/money/moneyEntry';
import type { EntryQuery } from './useEntryQuery';

const ALL_OPTION = { value: null, label: 'All' };
const KIND_OPTIONS = [
  ALL_OPTION,
  ...buildOptions(['income', 'expense'], KIND_LABELS),
];

interface Props {
  query: EntryQuery;
  onClose(): void;
}

export function EntryFilterModal({
  query: { filter, updateFilter, resetFilter },
  onClose,
}: Props): ReactElement {
  const table = useTable('moneyEntry');
  const currentYear = getIsoYear(useToday());
  const years = useMemo(
    () => listEntryYears(table.listAll(), currentYear).map(String),
    [table, currentYear],
  );
  const categories = filter.kind
    ? CATEGORIES_BY_KIND[filter.kind]
    : Object.values(CATEGORIES_BY_KIND).flat();

  return (
    <ModalScreen title="Filter" onClose={onClose}>
      <ScrollContent>
        <PaddedStack>
          <OptionField
            label="Year"
            options={[
              ALL_OPTION,
              ...years.map(year => ({ value: year, label: year })),
            ]}
            columnCount={4}
            value={filter.period}
            onChange={period => updateFilter({ period })}
          />
          <OptionField
            label="Type"
            options={KIND_OPTIONS}
            value={filter.kind}
            onChange={kind => updateFilter({ kind, category: null })}
          />
          <OptionField
            label="Category"
            options={[ALL_OPTION, ...buildOptions(categories, CATEGORY_LABELS)]}
            value={filter.category}
            onChange={category => updateFilter({ category })}
          />
        </PaddedStack>
      </ScrollContent>
      <ActionBar>
        <Button label="Reset" onPress={resetFilter} />
        <Button label="Done" variant="primary" onPress={onClose} />
      </ActionBar>
    </ModalScreen>
  );
}
