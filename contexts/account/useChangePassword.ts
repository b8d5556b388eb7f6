import type { PasswordChange } from '../../model/account/passwordForms';
import { requestPasswordChange } from '../../services/api/accountApi';
import { useAccount } from '../AccountContext';
import { useSession } from '../AppContext';

/** Returns a function that changes the password on the server, and then for this device's lock. */
export function useChangePassword(): (change: PasswordChange) => Promise<void> {
  const { api } = useAccount();
  const { updatePasswordVerifier } = useSession();
  return async change => {
    await requestPasswordChange(api, change);
    await updatePasswordVerifier(change.newPassword);
  };
}
