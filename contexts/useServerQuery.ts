import { useEffect, useReducer, useState } from 'react';
import { getUserMessage } from '../model/common/UserFacingError';
import { useServices } from './AppContext';

type QueryResult<Data> =
  | { status: 'loading' }
  | { status: 'failed'; errorMessage: string }
  | { status: 'loaded'; data: Data };

export type ServerQuery<Data> = QueryResult<Data> & { reload(): void };

/**
 * Loads data that is not synced, such as search results. It loads again when the memoized
 * `loadData` changes and when the network returns. `debounceMs` delays each request.
 */
export function useServerQuery<Data>(
  loadData: () => Promise<Data>,
  debounceMs = 0,
): ServerQuery<Data> {
  const { isOnline } = useServices();
  const [attempt, reload] = useReducer((count: number) => count + 1, 0);
  const [response, setResponse] = useState<{
    loadData: unknown;
    result: QueryResult<Data>;
  }>();

  useEffect(() => isOnline.subscribe(value => value && reload()), [isOnline]);
  useEffect(() => {
    let isCurrent = true;
    const storeResult = (result: QueryResult<Data>): void => {
      if (isCurrent) {
        setResponse({ loadData, result });
      }
    };
    const timeout = setTimeout(() => {
      loadData().then(
        data => storeResult({ status: 'loaded', data }),
        error =>
          storeResult({
            status: 'failed',
            errorMessage: getUserMessage(error),
          }),
      );
    }, debounceMs);
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [loadData, attempt, debounceMs]);

  return {
    ...(response?.loadData === loadData
      ? response.result
      : { status: 'loading' }),
    reload,
  };
}
