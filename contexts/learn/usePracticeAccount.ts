import { useEffect, useState } from 'react';
import type { Account } from '../../stores/account';
import { openPracticeAccount } from '../../stores/learn/openPracticeAccount';
import { useAccount } from '../AccountContext';
import { useServices } from '../AppContext';

/** Returns an account with sample records that lasts until unmount, or null while it opens. */
export function usePracticeAccount(): Account | null {
  const account = useAccount();
  const { clock } = useServices();
  const [practiceAccount, setPracticeAccount] = useState<Account | null>(null);
  useEffect(() => {
    openPracticeAccount(account, clock).then(setPracticeAccount);
  }, [account, clock]);
  return practiceAccount;
}
