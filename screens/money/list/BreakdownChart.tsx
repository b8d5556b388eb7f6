import { useMemo, useState, type ReactElement } from 'react';
import { LinkButton } from '../../../components/buttons/LinkButton';
import {
  buildOptions,
  OptionGrid,
} from '../../../components/inputs/OptionGrid';
import {
  Fill,
  PaddedStack,
  Row,
  Stack,
} from '../../../components/layout/containers';
import { ProportionBar } from '../../../components/lists/ProportionBar';
import { Caption } from '../../../components/text';
import { formatMonth } from '../../../formatters/dates';
import { formatCents } from '../../../formatters/money';
import type { EntryFilter } from '../../../model/money/entryFilter';
import {
  calculateBreakdown,
  type BreakdownDimension,
} from '../../../model/money/totals';
import type { ColorName } from '../../../theme/themes';
import type { EntryQuery } from './useEntryQuery';

const COLLAPSED_ROW_COUNT = 4;
const BAR_COLORS: ColorName[] = ['chart3', 'chart2', 'chart1', 'chart4'];

const DIMENSION_OPTIONS = buildOptions<BreakdownDimension>(
  ['venue', 'month', 'year'],
  {
    venue: 'Venue',
    month: 'Month',
    year: 'Year',
  },
);

/** Returns a bar's label, and the filter that lists its entries. */
function describeBar(
  dimension: BreakdownDimension,
  key: string,
): { label: string; filter: Partial<EntryFilter> } {
  switch (dimension) {
    case 'venue':
      return { label: key || 'No venue', filter: { venueName: key } };
    case 'month':
      return { label: formatMonth(key), filter: { period: key } };
    case 'year':
      return { label: key, filter: { period: key } };
  }
}

/** Net earnings per venue, month or year. A tap on a bar filters the list to it. */
export function BreakdownChart({ query }: { query: EntryQuery }): ReactElement {
  const { entries, listEntriesOfAllYears, updateFilter } = query;
  const [dimension, setDimension] = useState<BreakdownDimension>('venue');
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = useMemo(
    () =>
      calculateBreakdown(
        dimension === 'year' ? listEntriesOfAllYears() : entries,
        dimension,
      ),
    [dimension, entries, listEntriesOfAllYears],
  );
  const maxCents = Math.max(1, ...rows.map(row => Math.abs(row.netCents)));

  return (
    <PaddedStack>
      <OptionGrid
        options={DIMENSION_OPTIONS}
        value={dimension}
        onChange={setDimension}
      />
      {rows.length > 0 && (
        <Stack>
          {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(
            ({ key, netCents }, index) => {
              const { label, filter } = describeBar(dimension, key);
              return (
                <ProportionBar
                  key={key}
                  label={label}
                  valueText={formatCents(netCents)}
                  proportion={Math.abs(netCents) / maxCents}
                  color={
                    netCents < 0
                      ? 'expense'
                      : BAR_COLORS[index % BAR_COLORS.length]
                  }
                  onPress={() => updateFilter(filter)}
                />
              );
            },
          )}
          <Row>
            <Fill>
              <Caption>Income less expenses</Caption>
            </Fill>
            {rows.length > COLLAPSED_ROW_COUNT && (
              <LinkButton
                label={isExpanded ? 'Show fewer' : `Show all ${rows.length}`}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
          </Row>
        </Stack>
      )}
    </PaddedStack>
  );
}
