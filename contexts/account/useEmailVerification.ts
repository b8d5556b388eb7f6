import {
  confirmVerificationCode,
  requestVerificationCode,
} from '../../services/api/emailVerificationApi';
import { useAccount } from '../AccountContext';

interface EmailVerification {
  requestCode(): Promise<void>;
  /** Verifies the address, then pulls the account record that says so. */
  confirmCode(code: string): Promise<void>;
}

export function useEmailVerification(): EmailVerification {
  const { api, requestSync } = useAccount();
  return {
    requestCode: () => requestVerificationCode(api),
    async confirmCode(code) {
      await confirmVerificationCode(api, code);
      await requestSync();
    },
  };
}
