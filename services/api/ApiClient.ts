import {
  isAxiosError,
  type AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import { UserFacingError } from '../../model/common/UserFacingError';

const REQUEST_TIMEOUT_MS = 30_000;

export class ApiError extends UserFacingError {
  /** The server's error code, or `offline` when no response arrived. */
  readonly code: string;
  readonly body: unknown;

  constructor(code: string, message: string, body?: unknown) {
    super(message);
    this.code = code;
    this.body = body;
  }
}

export function createOfflineError(): ApiError {
  return new ApiError(
    'offline',
    'This needs a connection. Check your signal and try again.',
  );
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export interface ApiClient {
  /** Returns the response body. Throws an ApiError for a network failure or a status other than 2xx. */
  sendRequest<Body = void>(config: AxiosRequestConfig): Promise<Body>;
}

/** Why the server refuses a token: its session ended, or its account was deleted. */
export type SessionEndReason = 'revoked' | 'deleted';

interface ApiSession {
  token: string;
  /** Aborts the requests in progress. */
  signal: AbortSignal;
  onUnauthenticated(reason: SessionEndReason): void;
}

function convertAxiosError({
  response,
}: AxiosError<{ code?: string; message?: string }>): ApiError {
  if (!response) {
    return createOfflineError();
  }
  // A proxy's error page has neither field.
  return new ApiError(
    response.data?.code ?? 'unavailable',
    response.data?.message ?? 'Gigtill isn’t answering. Please try again soon.',
    response.data,
  );
}

export function createApiClient(
  httpClient: AxiosInstance,
  session?: ApiSession,
): ApiClient {
  const authorization = session && { Authorization: `Bearer ${session.token}` };
  return {
    async sendRequest(config) {
      try {
        const response = await httpClient.request({
          timeout: REQUEST_TIMEOUT_MS,
          signal: session?.signal,
          ...config,
          headers: { ...config.headers, ...authorization },
        });
        return response.data;
      } catch (error) {
        const apiError = isAxiosError(error) ? convertAxiosError(error) : error;
        if (hasErrorCode(apiError, 'unauthenticated')) {
          session?.onUnauthenticated('revoked');
        } else if (hasErrorCode(apiError, 'account_deleted')) {
          session?.onUnauthenticated('deleted');
        }
        throw apiError;
      }
    },
  };
}
