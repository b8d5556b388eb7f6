import type { AssistantReply } from '../../model/assistant/assistantReply';
import type { ApiClient } from './ApiClient';

export function requestAnswer(
  api: ApiClient,
  question: string,
  timeZone: string,
): Promise<AssistantReply> {
  return api.sendRequest({
    method: 'post',
    url: '/assistant',
    data: { question, timeZone },
  });
}
