import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { readCompletedWalkthroughIds } from '../../stores/learn/completedWalkthroughs';
import { useAccount } from '../AccountContext';

/** Returns the ids of the completed walkthroughs, read again whenever the screen gains focus. */
export function useCompletedWalkthroughIds(): string[] {
  const { storage } = useAccount();
  const [ids, setIds] = useState<string[]>([]);
  useFocusEffect(
    useCallback(() => {
      readCompletedWalkthroughIds(storage).then(setIds, () => setIds([]));
    }, [storage]),
  );
  return ids;
}
