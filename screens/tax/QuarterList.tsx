import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { OptionGrid, type Option } from '../../components/inputs/OptionGrid';
import { Stack } from '../../components/layout/containers';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import { Caption } from '../../components/text';
import { formatMediumDate } from '../../formatters/dates';
import { formatCents, formatCentsCompact } from '../../formatters/money';
import { formatQuarter, type CalculationStep } from '../../formatters/tax';
import type { IsoDate } from '../../model/common/isoDate';
import type {
  CalendarQuarterEstimate,
  TaxAmounts,
} from '../../model/tax/estimates';
import {
  findNextPayment,
  type PeriodSummary,
  type TaxYearSummary,
} from '../../model/tax/summarizeTaxYear';
import { SPACING } from '../../theme/metrics';
import { CalculationSteps } from './CalculationSteps';

type QuarterView = 'periods' | 'calendar';

const VIEW_OPTIONS: Option<QuarterView>[] = [
  { value: 'periods', label: 'IRS periods' },
  { value: 'calendar', label: 'Calendar quarters' },
];

const ViewPicker = styled(Stack)`
  padding: 0px ${SPACING.medium}px ${SPACING.small}px;
`;

function listAmountSteps(amounts: TaxAmounts): CalculationStep[] {
  return [
    {
      label: 'Self-employment tax',
      value: formatCents(amounts.selfEmploymentTaxCents),
    },
    { label: 'Income tax', value: formatCents(amounts.incomeTaxCents) },
  ];
}

function listPeriodSteps({
  yearToDate,
  earlierEstimatesCents,
  estimateCents,
}: PeriodSummary): CalculationStep[] {
  return [
    {
      label: 'Taxable profit so far',
      value: formatCents(yearToDate.profit.taxableCents),
    },
    ...listAmountSteps(yearToDate),
    { label: 'Earlier estimates', value: formatCents(-earlierEstimatesCents) },
    { label: 'Estimate', value: formatCents(estimateCents), isResult: true },
  ];
}

function CalendarQuarterRow({
  quarter,
}: {
  quarter: CalendarQuarterEstimate;
}): ReactElement {
  return (
    <ExpandableRow
      title={formatQuarter(quarter)}
      subtitle={`Net ${formatCentsCompact(quarter.totals.netCents)}`}
      value={formatCents(quarter.totalCents)}
    >
      <CalculationSteps steps={listAmountSteps(quarter)} />
    </ExpandableRow>
  );
}

interface Props {
  summary: TaxYearSummary;
  today: IsoDate;
}

export function QuarterList({ summary, today }: Props): ReactElement {
  const [view, setView] = useState<QuarterView>('periods');
  const nextPeriod = findNextPayment(summary, today)?.period;
  const periodTotalCents = summary.periods.reduce(
    (total, period) => total + period.estimateCents,
    0,
  );
  return (
    <>
      <ViewPicker>
        <OptionGrid options={VIEW_OPTIONS} value={view} onChange={setView} />
        {view === 'calendar' && (
          <Caption>
            Your rates applied to each quarter’s income minus expenses on its
            own. Payments follow the IRS periods.
          </Caption>
        )}
        {view === 'periods' &&
          periodTotalCents > summary.estimate.totalCents && (
            <Caption>
              Your profit fell later in the year, so these add up to more than
              the year’s estimate. Only the year’s estimate is owed.
            </Caption>
          )}
      </ViewPicker>
      {view === 'calendar'
        ? summary.calendarQuarters.map(quarter => (
            <CalendarQuarterRow key={quarter.startDate} quarter={quarter} />
          ))
        : summary.periods.map(period => (
            <ExpandableRow
              key={period.startDate}
              title={formatQuarter(period)}
              subtitle={`Due ${formatMediumDate(period.dueDate)}`}
              value={formatCents(period.estimateCents)}
              isInitiallyExpanded={period === nextPeriod}
            >
              <CalculationSteps steps={listPeriodSteps(period)} />
            </ExpandableRow>
          ))}
    </>
  );
}
