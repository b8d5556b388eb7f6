/** Returns the text of `markup`, with each run of tags and whitespace as one space. Entities stay encoded. */
export function extractHtmlText(markup: string) {
  return markup
    .replace(/<style>.*?<\/style>/gs, '')
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}
