import { useMemo } from 'react';
import type {
  InvitationDetails,
  InvitationRequest,
} from '../../model/invitations/invitation';
import {
  claimInvitation,
  createInvitation,
  previewInvitation,
} from '../../services/api/invitationApi';
import { useAccount } from '../AccountContext';

interface Invitations {
  /** Sends the unsent changes, which may include the slot, and returns a new invitation's URL. */
  createInvitation(request: InvitationRequest): Promise<string>;
  previewInvitation(code: string): Promise<InvitationDetails>;
  /** Takes the slot of `code`, pulls its show, and returns the show's id. */
  claimInvitation(code: string): Promise<string>;
}

export function useInvitations(): Invitations {
  const { api, requestSync } = useAccount();
  return useMemo(
    () => ({
      async createInvitation(request) {
        await requestSync();
        return createInvitation(api, request);
      },
      previewInvitation: code => previewInvitation(api, code),
      async claimInvitation(code) {
        const showId = await claimInvitation(api, code);
        await requestSync();
        return showId;
      },
    }),
    [api, requestSync],
  );
}
