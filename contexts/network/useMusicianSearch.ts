import { useCallback } from 'react';
import type { Musician } from '../../model/network/musician';
import { searchMusicians } from '../../services/api/musicianApi';
import { useAccount } from '../AccountContext';
import { useServerQuery, type ServerQuery } from '../useServerQuery';

const DEBOUNCE_MS = 250;

/** Searches all users by name, instrument and area. A blank `query` finds none, with no request. */
export function useMusicianSearch(query: string): ServerQuery<Musician[]> {
  const { api } = useAccount();
  const trimmedQuery = query.trim();
  const loadMusicians = useCallback(
    async () => (trimmedQuery === '' ? [] : searchMusicians(api, trimmedQuery)),
    [api, trimmedQuery],
  );
  return useServerQuery(loadMusicians, DEBOUNCE_MS);
}
