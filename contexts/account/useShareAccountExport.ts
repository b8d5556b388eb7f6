import { requestAccountExport } from '../../services/api/accountApi';
import { useAccount } from '../AccountContext';
import { useServices } from '../AppContext';
import { useToday } from '../useNow';

/** Returns a function that sends the unsent changes, and opens the share sheet with the server's export. */
export function useShareAccountExport(): () => Promise<void> {
  const { api, requestSync } = useAccount();
  const { sharing } = useServices();
  const today = useToday();
  return async () => {
    await requestSync();
    const content = JSON.stringify(await requestAccountExport(api), null, 2);
    await sharing.shareDocuments([
      { name: `Gigtill data ${today}`, format: 'json', content },
    ]);
  };
}
