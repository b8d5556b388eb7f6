import { useAccount, useRecord } from '../../contexts/AccountContext';
import type { Show } from '../../model/shows/show';

/** Returns the show `showId` if the signed-in user owns it. */
export function useOwnShow(showId: string): Show | undefined {
  const { userId } = useAccount();
  const show = useRecord('show', showId);
  return show?.ownerId === userId ? show : undefined;
}
