import type { PasswordReset } from '../../model/account/passwordForms';
import {
  requestPasswordReset,
  requestResetCode,
} from '../../services/api/accountApi';
import { createApiClient } from '../../services/api/ApiClient';
import { useServices } from '../AppContext';

interface PasswordResetActions {
  requestCode(email: string): Promise<void>;
  resetPassword(reset: PasswordReset): Promise<void>;
}

export function usePasswordReset(): PasswordResetActions {
  const anonymousApi = createApiClient(useServices().httpClient);
  return {
    requestCode: email => requestResetCode(anonymousApi, email),
    resetPassword: reset => requestPasswordReset(anonymousApi, reset),
  };
}
