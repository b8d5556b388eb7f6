/** Returns the text of `markup`, with each run of tags and whitespace as one space. Entities stay encoded. */
export function extractHtmlText(markup: string) {
  return markup
    .replace(/<style>.*?<\/style>/gs, '')
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}

/** Returns the body cells of the table below `heading` in the report's HTML, without tags. */
export function readReportTable(report: string, heading: string) {
  const section = report.split(`<h2>${heading}</h2>`)[1].split('</tbody>')[0];
  const rows = section.split('<tbody>')[1].match(/<tr.*?<\/tr>/gs) ?? [];
  return rows.map(row =>
    (row.match(/<td.*?<\/td>/gs) ?? []).map(cell =>
      cell.replace(/<[^>]*>/g, '').trim(),
    ),
  );
}
