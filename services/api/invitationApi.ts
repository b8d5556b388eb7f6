import type {
  InvitationDetails,
  InvitationRequest,
} from '../../model/invitations/invitation';
import type { ApiClient } from './ApiClient';

/** Returns the URL of a new invitation. With the channel `email`, the server has also mailed it. */
export async function createInvitation(
  api: ApiClient,
  request: InvitationRequest,
): Promise<string> {
  const { url } = await api.sendRequest<{ url: string }>({
    method: 'post',
    url: '/invitations',
    data: request,
  });
  return url;
}

export function previewInvitation(
  api: ApiClient,
  code: string,
): Promise<InvitationDetails> {
  return api.sendRequest({
    method: 'post',
    url: '/invitations/preview',
    data: { code },
  });
}

/** Attaches the slot of `code` to the signed-in user, and returns its show's id. */
export async function claimInvitation(
  api: ApiClient,
  code: string,
): Promise<string> {
  const { showId } = await api.sendRequest<{ showId: string }>({
    method: 'post',
    url: '/invitations/claim',
    data: { code },
  });
  return showId;
}
