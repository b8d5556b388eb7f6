import type { Refusal } from '../assistantQuery';
import { isCapitalized } from '../words/spelling';
import { joinText, joinTypedText, type Token } from '../words/tokens';

const VENUE_POSITION = /\b(at( the)?|play(ed|ing)? the)$/;
const PERSON_POSITION = /\b(with|i( still)? (owe|pay|paid)|to pay)$/;
const ORDINARY_FIRST_NAME =
  /^(april|may|june|august|jan|summer|autumn|will|bill|miles|max)$/;

/** Returns whether an ordinary word is used as a name: "with June", "at The Studio". */
function isUsedAsName(token: Token, before: readonly Token[]): boolean {
  const isAccountedFor =
    token.tag === 'VENUE' || token.tag === 'PERSON' || token.tag === 'TAX';
  return (
    !isAccountedFor &&
    (isCapitalized(token) || ORDINARY_FIRST_NAME.test(token.text)) &&
    /\b(at( the)?|with|owe)$/.test(joinTypedText(before))
  );
}

/** Returns a refusal that quotes the first words that no pass recognized, or null if there are none. */
export function findUnknownWords(tokens: readonly Token[]): Refusal | null {
  const start = tokens.findIndex(
    (token, index) =>
      token.tag === null || isUsedAsName(token, tokens.slice(0, index)),
  );
  if (start === -1) {
    return null;
  }
  const end = tokens.findIndex(
    (token, index) =>
      index > start &&
      token.tag !== null &&
      token.tag !== 'PLACE' &&
      !isCapitalized(token),
  );
  const text = joinTypedText(tokens.slice(start, end === -1 ? undefined : end));
  const textBefore = joinText(tokens.slice(0, start));

  if (VENUE_POSITION.test(textBefore) && !/^[$\d]/.test(text)) {
    return { reason: 'unknownVenue', text };
  }
  if (PERSON_POSITION.test(textBefore) && !/^[$\d]/.test(text)) {
    return { reason: 'unknownPerson', text };
  }
  const isSubject = /\b(does|did|has)( the)?$/.test(textBefore);
  const isName = isSubject || (start > 0 && isCapitalized(tokens[start]));
  return { reason: isName ? 'unknownName' : 'unknownWords', text };
}

export function findAmbiguousName(tokens: readonly Token[]): Refusal | null {
  const token = tokens.find(({ names = [] }) => names.length > 1);
  return token?.names
    ? {
        reason: 'ambiguousName',
        text: token.typedText,
        candidates: token.names,
      }
    : null;
}
