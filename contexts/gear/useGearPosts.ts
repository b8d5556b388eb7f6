import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { GearPost } from '../../model/gear/gearPost';
import { useAccount } from '../AccountContext';
import { useServerQuery, type ServerQuery } from '../useServerQuery';
import { useGearApi } from './useGearApi';

const POLL_INTERVAL_MS = 30_000;

/**
 * Loads the gear board, and keeps it current while the screen has focus. A notification or a block
 * causes `sync:changed`. Polling covers what notifies no one, such as an expiry.
 */
export function useGearPosts(): ServerQuery<GearPost[]> {
  const { socket } = useAccount();
  const query = useServerQuery(useGearApi().listPosts);
  const { reload } = query;

  useFocusEffect(
    useCallback(() => {
      reload();
      socket.on('sync:changed', reload);
      const interval = setInterval(reload, POLL_INTERVAL_MS);
      return () => {
        socket.off('sync:changed', reload);
        clearInterval(interval);
      };
    }, [socket, reload]),
  );
  return query;
}
