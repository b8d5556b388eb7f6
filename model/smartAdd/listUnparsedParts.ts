import { buildWordPattern, regex } from '../language/patterns';
import type { Sentence } from './Sentence';
import { CONNECTIVE } from './vocabulary';

/** Words that only say that the text is about a show, or that label a part of it. */
const REDUNDANT_WORD = buildWordPattern(`
  add afternoon booked confirmed date evening gig got morning new night nite playing sharp show time when
`);

const MEANINGFUL_WORD_PATTERN = regex`
  (?<![\w'])(?!${CONNECTIVE}|${REDUNDANT_WORD})[\w\u00c0-\u1fff\u3040-\ud7ff]`;
const PUNCTUATION = /[\s,.;:!?@&+/~"“”–—-]/;
const EDGE_PATTERN = new RegExp(
  regex`^(?:${PUNCTUATION}|\))+|(?:${PUNCTUATION}|\(|\b(?:at|on|for|from|with|and|the)\b){1,20}$`,
  'gi',
);

/** Returns the text that no rule took, without leftover punctuation and joining words. */
export function listUnparsedParts(sentence: Sentence): string[] {
  return sentence
    .listUnparsedTexts()
    .flatMap(text => text.split('\n'))
    .map(text => text.replace(EDGE_PATTERN, ''))
    .filter(text => MEANINGFUL_WORD_PATTERN.test(text.toLowerCase()));
}
