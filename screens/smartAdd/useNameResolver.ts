import { useMemo, useState } from 'react';
import type { NameResolution } from '../../model/smartAdd/matchName';

export interface NameResolver<Item> {
  items: readonly Item[];
  /** Returns the user's choice for `writtenName`, or else its match among `items`. */
  resolveName(writtenName: string): NameResolution<Item>;
  setResolution(writtenName: string, resolution: NameResolution<Item>): void;
}

export function useNameResolver<Item>(
  items: readonly Item[],
  matchName: (items: readonly Item[], name: string) => NameResolution<Item>,
): NameResolver<Item> {
  const [choices, setChoices] = useState(
    new Map<string, NameResolution<Item>>([['', { kind: 'omitted' }]]),
  );
  // Every keystroke resolves every name again, and a fuzzy match reads all of `items`.
  const getMatch = useMemo(() => {
    const cache = new Map<string, NameResolution<Item>>();
    return (name: string): NameResolution<Item> => {
      const match = cache.get(name) ?? matchName(items, name);
      cache.set(name, match);
      return match;
    };
  }, [items, matchName]);

  return {
    items,
    resolveName: name => choices.get(name) ?? getMatch(name),
    setResolution: (name, resolution) =>
      setChoices(new Map(choices).set(name, resolution)),
  };
}
