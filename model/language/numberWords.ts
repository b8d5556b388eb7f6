import { buildWordPattern } from './patterns';

/** The numbers from 1 to 19, in order. */
export const NUMBER_WORDS =
  `one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);

export const NUMBER_WORD = buildWordPattern(...NUMBER_WORDS);

/** Returns the value of the first NUMBER_WORD in `text`, or 0 if it has none. */
export function parseNumberWord(text: string): number {
  const [word = ''] = NUMBER_WORD.exec(text) ?? [];
  return NUMBER_WORDS.indexOf(word) + 1;
}

/** Returns the value of "3", "three" or "a couple of". An article or an empty `text` is 1. */
export function parseCount(text: string): number {
  if (/\d/.test(text)) {
    return Number(text);
  }
  return text.includes('couple') ? 2 : parseNumberWord(text) || 1;
}
