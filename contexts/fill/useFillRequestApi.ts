import type { FillAnswer, NewFillRequest } from '../../model/fill/fillRequest';
import {
  answerFillRequest,
  cancelFillRequest,
  sendFillRequest,
} from '../../services/api/fillRequestApi';
import { useAccount } from '../AccountContext';

interface FillRequestApi {
  sendRequest(request: NewFillRequest): Promise<void>;
  answerRequest(requestId: string, answer: FillAnswer): Promise<void>;
  cancelRequest(requestId: string): Promise<void>;
}

/** Each call needs a connection. It ends with a sync, so that the store holds the result, or the cause of a refusal. */
export function useFillRequestApi(): FillRequestApi {
  const { api, requestSync } = useAccount();
  return {
    async sendRequest(request) {
      // Matching reads the show and the search radius, whose edits may still be queued.
      await requestSync();
      await sendFillRequest(api, request).finally(requestSync);
    },
    answerRequest: (requestId, answer) =>
      answerFillRequest(api, requestId, answer).finally(requestSync),
    cancelRequest: requestId =>
      cancelFillRequest(api, requestId).finally(requestSync),
  };
}
