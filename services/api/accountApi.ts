import type { AccountDeletion } from '../../model/account/accountDeletion';
import type {
  PasswordChange,
  PasswordReset,
} from '../../model/account/passwordForms';
import type { ApiClient } from './ApiClient';

/** An export or a deletion covers years of records. */
const WHOLE_ACCOUNT_TIMEOUT_MS = 180_000;

export function requestPasswordChange(
  api: ApiClient,
  change: PasswordChange,
): Promise<void> {
  return api.sendRequest({
    method: 'post',
    url: '/account/password',
    data: change,
  });
}

export function requestResetCode(api: ApiClient, email: string): Promise<void> {
  return api.sendRequest({
    method: 'post',
    url: '/password-reset/request',
    data: { email },
  });
}

export function requestPasswordReset(
  api: ApiClient,
  reset: PasswordReset,
): Promise<void> {
  return api.sendRequest({
    method: 'post',
    url: '/password-reset/confirm',
    data: reset,
  });
}

export function requestAccountExport(api: ApiClient): Promise<object> {
  return api.sendRequest({
    url: '/account/export',
    timeout: WHOLE_ACCOUNT_TIMEOUT_MS,
  });
}

export function requestAccountDeletion(
  api: ApiClient,
  deletion: AccountDeletion,
): Promise<void> {
  return api.sendRequest({
    method: 'post',
    url: '/account/deletion',
    data: deletion,
    timeout: WHOLE_ACCOUNT_TIMEOUT_MS,
  });
}
