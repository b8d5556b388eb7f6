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

/** Returns a pattern for any one of the whitespace-separated `words`, as a whole word. */
export function buildWordPattern(words: string): RegExp {
  return new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|')})(?![\\w'])`);
}
