import { formatMediumDate } from '../../formatters/dates';
import { html } from '../../formatters/html';
import { listTaxNotices, TAX_DISCLAIMER } from '../../formatters/tax';
import { formatCount } from '../../formatters/text';
import type { IsoDate } from '../../model/common/isoDate';
import type { TaxYearSummary } from '../../model/tax/summarizeTaxYear';
import { renderPrintDocument } from '../printLayout';
import { renderBandPay } from './bandPaySection';
import { renderMonths, renderPeriods, renderVenues } from './breakdownSections';
import { renderMileageLog } from './mileageSection';
import {
  renderCalculation,
  renderPayments,
  renderScheduleC,
} from './taxSections';

/** Returns the accountant's report as an HTML page for conversion to PDF. */
export function renderTaxReport(
  summary: TaxYearSummary,
  userName: string,
  today: IsoDate,
): string {
  const title = `${summary.year} tax report`;
  const entryCount = formatCount(summary.entries.length, 'entry', 'entries');
  const notices = [
    `Prepared with Gigtill on ${formatMediumDate(today)} from ${entryCount}, listed in the accompanying CSV file. Cash basis, in US dollars. ${TAX_DISCLAIMER}`,
    ...listTaxNotices(summary),
  ].map(notice => html`<p class="muted">${notice}</p>`);
  const sections = [
    renderScheduleC(summary),
    renderPeriods(summary),
    renderCalculation(summary),
    renderPayments(summary),
    renderBandPay(summary),
    renderMonths(summary),
    renderVenues(summary),
    renderMileageLog(summary),
  ];
  return renderPrintDocument(
    title,
    html`<h1>${title}</h1>
      <p>
        <strong>${userName}</strong> · January 1 to December 31, ${summary.year}
      </p>
      ${notices} ${sections}`,
  );
}
