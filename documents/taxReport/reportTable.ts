import { html, type SafeHtml } from '../../formatters/html';

export interface Column {
  title: string;
  /** A class of the print layout. */
  className?: 'amount' | 'nowrap';
}

export interface TableRow {
  cells: readonly (string | SafeHtml)[];
  isTotal?: boolean;
}

export function buildAmountColumns(...titles: string[]): Column[] {
  return titles.map(title => ({ title, className: 'amount' }));
}

export function renderTable(
  columns: readonly Column[],
  rows: readonly TableRow[],
): SafeHtml {
  const renderCell = (cell: string | SafeHtml, index: number): SafeHtml =>
    html`<td class="${columns[index].className}">${cell}</td>`;
  const renderRow = ({ cells, isTotal }: TableRow): SafeHtml =>
    html`<tr class="${isTotal && 'total'}">
      ${cells.map(renderCell)}
    </tr>`;
  const headings = columns.map(
    ({ title, className }) => html`<th class="${className}">${title}</th>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
