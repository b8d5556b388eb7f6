import { findSimilarItems } from '../common/findSimilarItems';
import { normalizeText } from '../common/textSearch';

/** What a written name stands for. `candidates` means that the user has to choose. */
export type NameResolution<Item> =
  | { kind: 'existing'; item: Item }
  | { kind: 'new'; name: string }
  | { kind: 'omitted' }
  | { kind: 'candidates'; candidates: Item[] };

function listWords(name: string): string[] {
  return normalizeText(name)
    .split(/[\s.,&+/-]+/)
    .filter(word => word !== '' && word !== 'the' && word !== 'and');
}

/** Returns the items whose name has every word of `name`. A single letter is an initial. */
function filterByWords<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item[] {
  const words = listWords(name);
  return items.filter(item => {
    const itemWords = listWords(item.name);
    const initials = itemWords.map(word => word[0]);
    return words.every(
      (word, index) =>
        itemWords.includes(word) || initials.includes(word, index),
    );
  });
}

function resolveUncertainName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
  partialMatches: Item[],
): NameResolution<Item> {
  const candidates =
    partialMatches.length > 0
      ? partialMatches
      : findSimilarItems(items, item => item.name, name);
  return candidates.length > 0
    ? { kind: 'candidates', candidates }
    : { kind: 'new', name };
}

/** A first name is enough when only one of `people` has it. */
export function matchPerson<Person extends { name: string }>(
  people: readonly Person[],
  name: string,
): NameResolution<Person> {
  const matches = filterByWords(people, name);
  return matches.length === 1
    ? { kind: 'existing', item: matches[0] }
    : resolveUncertainName(people, name, matches);
}

/** A venue needs its whole name, because "Hilton" may not be the "Hilton Garden Inn". */
export function matchVenue<Venue extends { name: string }>(
  venues: readonly Venue[],
  name: string,
): NameResolution<Venue> {
  const longerVenues = filterByWords(venues, name);
  const shorterVenues = venues.filter(
    venue => filterByWords([{ name }], venue.name).length > 0,
  );
  const equalVenues = longerVenues.filter(venue =>
    shorterVenues.includes(venue),
  );
  return equalVenues.length === 1
    ? { kind: 'existing', item: equalVenues[0] }
    : resolveUncertainName(venues, name, [
        ...new Set([...longerVenues, ...shorterVenues]),
      ]);
}
