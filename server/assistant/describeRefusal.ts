import type { Refusal } from '../../model/assistant/assistantQuery';
import { findSimilarItems } from '../../model/common/findSimilarItems';

const MAX_QUOTE_LENGTH = 40;
const MAX_CANDIDATE_COUNT = 5;
const NAME_KINDS = {
  unknownVenue: 'a venue',
  unknownPerson: 'anyone',
  unknownName: 'a venue or person',
};

function shortenText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_QUOTE_LENGTH
    ? `${characters.slice(0, MAX_QUOTE_LENGTH).join('')}…`
    : text;
}

export function describeRefusal(
  refusal: Refusal,
  knownNames: readonly string[],
): { title: string; detail: string } {
  switch (refusal.reason) {
    case 'tooLong':
      return {
        title: 'That question is too long',
        detail: 'Ask one short question at a time.',
      };
    case 'unsupported':
      return {
        title: 'I can’t answer that one',
        detail:
          'Ask for one figure at a time about your shows, money, mileage or tax.',
      };
    case 'unknownWords':
      return {
        title: `I don’t understand “${shortenText(refusal.text)}”`,
        detail:
          'It could change the answer, so I won’t guess. Try other words.',
      };
    case 'ambiguousName':
      return {
        title: `Which “${shortenText(refusal.text)}”?`,
        detail: `Ask again with the full name: ${refusal.candidates.slice(0, MAX_CANDIDATE_COUNT).sort().join(' or ')}.`,
      };
    default: {
      const name = shortenText(refusal.text);
      const similarNames = findSimilarItems(
        knownNames,
        knownName => knownName,
        name,
      );
      return {
        title: `I don’t know ${NAME_KINDS[refusal.reason]} called “${name}”`,
        detail:
          similarNames.length > 0
            ? `Did you mean ${similarNames.join(' or ')}?`
            : 'I only know the names in your shows, money and contacts.',
      };
    }
  }
}
