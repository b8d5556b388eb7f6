import type { ApiClient } from './ApiClient';

export function requestVerificationCode(api: ApiClient): Promise<void> {
  return api.sendRequest({
    method: 'post',
    url: '/email-verification/request',
  });
}

export function confirmVerificationCode(
  api: ApiClient,
  code: string,
): Promise<void> {
  return api.sendRequest({
    method: 'post',
    url: '/email-verification/confirm',
    data: { code },
  });
}
