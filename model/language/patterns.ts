/**
 * A template tag that builds a regular expression from others, each of which becomes a
 * non-capturing group. Line breaks and the indentation after them are removed.
 */
export function regex(
  { raw }: TemplateStringsArray,
  ...parts: RegExp[]
): RegExp {
  const source = String.raw(
    { raw },
    ...parts.map(part => `(?:${part.source})`),
  );
  return new RegExp(source.replace(/\n */g, ''));
}

/** Returns a pattern for any one word of the whitespace-separated `wordLists`, as a whole word. */
export function buildWordPattern(...wordLists: string[]): RegExp {
  const words = wordLists.join(' ').trim().split(/\s+/);
  return new RegExp(`\\b(?:${words.join('|')})(?![\\w'])`);
}
