import type { PullPage, PushResult } from '../../model/sync/protocol';
import { ApiError, hasErrorCode, type ApiClient } from '../api/ApiClient';

/** A captive portal answers 200 with a web page, which must not count as an acknowledgement. */
function assertArrayField(value: unknown): void {
  if (!Array.isArray(value)) {
    throw new ApiError('offline', 'This network isn’t reaching Gigtill.');
  }
}

/** Pushes `mutationsJson`, the JSON text of an array of mutations. */
export async function requestPush(
  api: ApiClient,
  mutationsJson: string,
  since: string | undefined,
): Promise<PushResult> {
  try {
    const { rejections } = await api.sendRequest<PushResult>({
      method: 'post',
      url: '/sync',
      params: { since },
      headers: { 'Content-Type': 'application/json' },
      data: `{"mutations":${mutationsJson}}`,
      // The default transform would parse the text again only to check it.
      transformRequest: [],
    });
    assertArrayField(rejections);
    return { rejections, deferredMutationIds: [] };
  } catch (error) {
    if (hasErrorCode(error, 'subscription_expired')) {
      return error.body as PushResult;
    }
    throw error;
  }
}

export async function requestPullPage(
  api: ApiClient,
  since: string | undefined,
): Promise<PullPage> {
  const page = await api.sendRequest<PullPage>({
    url: '/sync',
    params: { since },
  });
  assertArrayField(page.records);
  return page;
}
