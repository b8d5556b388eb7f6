import type { FillAnswer, NewFillRequest } from '../../model/fill/fillRequest';
import type { ApiClient } from './ApiClient';

export function sendFillRequest(
  api: ApiClient,
  request: NewFillRequest,
): Promise<void> {
  return api.sendRequest({
    method: 'POST',
    url: '/fill-requests',
    data: request,
  });
}

export function answerFillRequest(
  api: ApiClient,
  requestId: string,
  answer: FillAnswer,
): Promise<void> {
  return api.sendRequest({
    method: 'POST',
    url: `/fill-requests/${requestId}/responses`,
    data: { answer },
  });
}

export function cancelFillRequest(
  api: ApiClient,
  requestId: string,
): Promise<void> {
  return api.sendRequest({
    method: 'POST',
    url: `/fill-requests/${requestId}/cancel`,
  });
}
