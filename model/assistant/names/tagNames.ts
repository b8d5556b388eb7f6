import { groupItems, listDistinct } from '../../common/collections';
import { MONTH_WORDS } from '../../language/dateWords';
import type { QuestionContext } from '../assistantQuery';
import { isTypoOf, isVocabularyWord } from '../words/spelling';
import {
  joinText,
  splitIntoTokens,
  tagSpans,
  type Recognition,
  type Token,
} from '../words/tokens';

const MAX_NAME_WORD_COUNT = 12;
const ABBREVIATIONS = new Map([
  ['&', 'and'],
  ['st', 'street'],
  ['ave', 'avenue'],
  ['rm', 'room'],
]);

interface Name {
  tag: 'VENUE' | 'PERSON';
  original: string;
  /** Without a leading "the". */
  words: string[];
  /** `words` without spaces, so that "blueroom" matches. */
  key: string;
}

function listNameWords(tokens: readonly Token[]): string[] {
  const words = tokens.map(({ text }) => ABBREVIATIONS.get(text) ?? text);
  return words[0] === 'the' ? words.slice(1) : words;
}

function buildNames(tag: Name['tag'], originals: readonly string[]): Name[] {
  return listDistinct(originals).map(original => {
    const words = listNameWords(splitIntoTokens(original));
    return { tag, original, words, key: words.join('') };
  });
}

/** A possessive is often typed without its apostrophe. */
function isSameWord(typed: string, intended: string): boolean {
  return typed === intended || typed === `${intended}s`;
}

/** Returns whether ordinary words, such as "April" or "the studio", stand where only a name can. */
function isInNamePosition(
  { tag, words }: Name,
  before: Token[],
  after: Token[],
): boolean {
  const textBefore = ` ${joinText(before)}`;
  const isSubject =
    /(^ | (does|did|has|is|what|much))( the)?$/.test(textBefore) &&
    /^(still |usually |ever )?(owe[sd]?|pays?|paid|been paid)\b/.test(
      joinText(after),
    );
  if (tag === 'VENUE') {
    return isSubject || / (at|@|play|played|playing)( the)?$/.test(textBefore);
  }
  const isMonth = MONTH_WORDS.includes(words[0]);
  return (
    isSubject ||
    / (with|w|owe|pay|paid|owed (to|by)|waiting (on|for)( \w+ from)?)$/.test(
      textBefore,
    ) ||
    (!isMonth && / (from|to|for)$/.test(textBefore))
  );
}

/** Returns whether `words` are enough to identify `name`: a first or last name, or "pier" for "Pier 17". */
function isPartOfName(words: string[], name: Name): boolean {
  const start = name.words.findIndex((_word, offset) =>
    words.every((word, index) => isSameWord(word, name.words[offset + index])),
  );
  const isDistinctive = (word: string): boolean =>
    !isVocabularyWord(word) && !/^\d/.test(word);
  if (start === -1 || (start > 0 && !isDistinctive(words[0]))) {
    return false;
  }
  return name.tag === 'PERSON' ? words.length === 1 : words.some(isDistinctive);
}

function filterByPart(
  names: Name[],
  words: string[],
  before: Token[],
  after: Token[],
): Name[] {
  // Beside an unknown word or a number, they belong to some other name: "Blue Note", "Pier 39".
  const isComplete = [before.at(-1), after[0]].every(
    token =>
      !token ||
      token.tag !== null ||
      isVocabularyWord(token.text) ||
      /^20\d\d$/.test(token.text),
  );
  return isComplete ? names.filter(name => isPartOfName(words, name)) : [];
}

/** An added letter usually makes another person's name: "Diana" and "Dana". */
function isTypoOfName(key: string, name: Name): boolean {
  return name.tag === 'VENUE'
    ? isTypoOf(key, name.key)
    : [name.key, ...name.words.slice(0, 1)].some(
        form => key.length <= form.length && isTypoOf(key, form),
      );
}

function recognizeName(
  names: Name[],
  span: Token[],
  before: Token[],
  after: Token[],
): Recognition | undefined {
  const words = listNameWords(span);
  const key = words.join('');
  if (key === '') {
    return undefined;
  }
  const isOrdinary = words.every(isVocabularyWord);
  const isPlausible = (name: Name): boolean =>
    !isOrdinary || isInNamePosition(name, before, after);
  const matches = [
    names.filter(
      name =>
        isSameWord(key, name.key) && (span.length > 1 || isPlausible(name)),
    ),
    filterByPart(names, words, before, after).filter(isPlausible),
    names.filter(name => !isOrdinary && isTypoOfName(key, name)),
  ].find(candidates => candidates.length > 0);
  if (!matches) {
    return undefined;
  }
  // "Dana" can be a part of both "Dana Lee" and "Dana's Place".
  const preferredTag = /^(at|@)$/.test(before.at(-1)?.text ?? '')
    ? 'VENUE'
    : 'PERSON';
  const tag = matches.some(name => name.tag === preferredTag)
    ? preferredTag
    : matches[0].tag;
  return {
    tag,
    names: matches.filter(name => name.tag === tag).map(name => name.original),
  };
}

/** Tags the user's venues and musicians, named in full, in part or with a typo. */
export function tagNames(
  tokens: readonly Token[],
  { venueNames, musicianNames }: QuestionContext,
): Token[] {
  const names = [
    ...buildNames('VENUE', venueNames),
    ...buildNames('PERSON', musicianNames),
  ];
  // A span can match only a name that has a word with its initial, and is about as long or longer.
  const namesByInitial = groupItems(
    names.flatMap(name =>
      listDistinct(name.words.map(word => word[0])).map(initial => ({
        ...name,
        initial,
      })),
    ),
    name => name.initial,
  );
  return tagSpans(tokens, MAX_NAME_WORD_COUNT, (span, before, after) => {
    const key = listNameWords(span).join('');
    const candidates = namesByInitial
      .get(key[0])
      ?.filter(name => name.key.length >= key.length - 1);
    return candidates && recognizeName(candidates, span, before, after);
  });
}
