import type { ReactElement } from 'react';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { Fill, Row } from '../../../components/layout/containers';
import { Caption } from '../../../components/text';
import { CATEGORY_LABELS, KIND_LABELS } from '../../../formatters/categories';
import { formatMonth } from '../../../formatters/dates';
import { joinDetails } from '../../../formatters/text';
import {
  isMonthPeriod,
  type EntryFilter,
} from '../../../model/money/entryFilter';
import type { EntryQuery } from './useEntryQuery';

function describeFilter({
  period,
  kind,
  category,
  venueName,
}: EntryFilter): string {
  return joinDetails(
    period !== null && isMonthPeriod(period)
      ? formatMonth(period)
      : (period ?? 'All years'),
    kind && KIND_LABELS[kind],
    category && CATEGORY_LABELS[category],
    venueName === '' ? 'No venue' : venueName,
  );
}

export function ActiveFilter({ query }: { query: EntryQuery }): ReactElement {
  return (
    <Row>
      <Fill>
        <Caption $color="textPrimary" numberOfLines={2}>
          {describeFilter(query.filter)}
        </Caption>
      </Fill>
      <LinkButton
        label="Clear"
        accessibilityLabel="Clear filter"
        onPress={query.resetFilter}
      />
    </Row>
  );
}
