import { html, type SafeHtml } from '../formatters/html';

const PRINT_STYLES = html`<style>
  @page {
    size: letter;
    margin: 0.75in;
  }
  body {
    margin: 0;
    color: #000;
    background: #fff;
    font:
      10.5pt/1.4 'Helvetica Neue',
      Helvetica,
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 0 0 4pt;
    font-size: 22pt;
    line-height: 1.2;
  }
  h2 {
    margin: 22pt 0 6pt;
    font-size: 13pt;
  }
  h3 {
    margin: 16pt 0 4pt;
    font-size: 8.5pt;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  h1,
  h2,
  h3 {
    break-after: avoid;
  }
  p {
    margin: 0 0 6pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  thead {
    display: table-header-group;
  }
  /* By default a footer repeats, and a total would appear on every page. */
  tfoot {
    display: table-row-group;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5pt 10pt 5pt 0;
    border-bottom: 0.5pt solid #bbb;
    text-align: left;
    vertical-align: top;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  thead th {
    border-bottom: 1pt solid #000;
    font-size: 9pt;
    overflow-wrap: normal;
    vertical-align: bottom;
  }
  .amount {
    font-variant-numeric: tabular-nums;
    text-align: right;
  }
  .amount,
  .nowrap {
    white-space: nowrap;
  }
  .multiline {
    white-space: pre-line;
  }
  .total {
    break-before: avoid;
  }
  .total th,
  .total td {
    border-top: 1.5pt solid #000;
    border-bottom: 0;
    font-weight: bold;
  }
  .muted {
    color: #555;
  }
</style>`;

/** Returns a complete black-on-white US Letter page around `body`, for conversion to PDF. */
export function renderPrintDocument(title: string, body: SafeHtml): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
