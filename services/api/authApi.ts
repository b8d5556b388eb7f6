import type {
  AuthResponse,
  Credentials,
} from '../../model/account/credentials';
import type { ApiClient } from './ApiClient';

export function requestSignup(
  api: ApiClient,
  credentials: Credentials,
): Promise<AuthResponse> {
  return api.sendRequest({
    method: 'post',
    url: '/auth/signup',
    data: credentials,
  });
}

export function requestLogin(
  api: ApiClient,
  credentials: Credentials,
): Promise<AuthResponse> {
  return api.sendRequest({
    method: 'post',
    url: '/auth/login',
    data: credentials,
  });
}

export function requestLogout(api: ApiClient): Promise<void> {
  return api.sendRequest({
    method: 'post',
    url: '/auth/logout',
    timeout: 5_000,
  });
}
