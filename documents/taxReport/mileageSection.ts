import { formatMediumDate } from '../../formatters/dates';
import { html, type SafeHtml } from '../../formatters/html';
import { formatMileageRate, formatMiles } from '../../formatters/mileage';
import { formatCents } from '../../formatters/money';
import { calculateMileageCents, sumMiles } from '../../model/mileage/mileage';
import { filterByTravelType } from '../../model/mileage/travelType';
import { sortEntriesLatestFirst } from '../../model/money/entryFilter';
import type { MoneyEntry } from '../../model/money/moneyEntry';
import type { TaxYearSummary } from '../../model/tax/summarizeTaxYear';
import { buildAmountColumns, renderTable, type TableRow } from './reportTable';

/** An entry that was typed or imported as an amount may have no miles, or use another rate. */
function buildRow({
  date,
  venueName,
  note,
  miles,
  amountCents,
}: MoneyEntry): TableRow {
  const isAtStandardRate =
    miles !== null && calculateMileageCents(miles, date) === amountCents;
  return {
    cells: [
      formatMediumDate(date),
      venueName ?? '',
      note,
      miles === null ? '—' : formatMiles(miles),
      isAtStandardRate ? formatMileageRate(date) : '—',
      formatCents(amountCents),
    ],
  };
}

export function renderMileageLog({
  entries,
  estimate,
}: TaxYearSummary): SafeHtml | null {
  const mileageEntries = sortEntriesLatestFirst(
    filterByTravelType(entries, 'mileage'),
  ).reverse();
  if (mileageEntries.length === 0) {
    return null;
  }
  const totalMiles = formatMiles(sumMiles(mileageEntries));
  const totalAmount = formatCents(estimate.profit.mileageCents);
  const table = renderTable(
    [
      { title: 'Date', className: 'nowrap' },
      { title: 'Destination' },
      { title: 'Purpose' },
      ...buildAmountColumns('Miles', 'Rate', 'Amount'),
    ],
    [
      ...mileageEntries.map(buildRow),
      { cells: ['Total', '', '', totalMiles, '', totalAmount], isTotal: true },
    ],
  );
  return html`<h2>Mileage log</h2>
    ${table}`;
}
