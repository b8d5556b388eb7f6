import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import type { LineupMember } from '../lineup/lineupMember';
import type { Show } from '../shows/show';
import { pickShowTimes } from '../shows/showTimes';

export const INVITATION_LIFETIME_DAYS = 30;

const CODE_PATTERN = /(?:^|\/invitations\/)([\w-]{43})(?![\w-])/;

export const invitationRequestSchema = z.object({
  memberId: idSchema,
  /** With `email`, the server also mails the link to the slot's contact. */
  channel: z.enum(['link', 'email']).default('link'),
});

export type InvitationRequest = z.output<typeof invitationRequestSchema>;

/** What the holder of an invitation link may see. */
export type InvitationDetails = Pick<
  Show,
  | 'ownerName'
  | 'title'
  | 'venueName'
  | 'venueAddress'
  | 'date'
  | 'setStart'
  | 'setEnd'
  | 'timeZone'
> &
  Pick<
    LineupMember,
    'instrument' | 'paymentRole' | 'agreedPayCents' | 'status'
  >;

export function buildInvitationDetails(
  show: Show,
  slot: LineupMember,
): InvitationDetails {
  return {
    ownerName: show.ownerName,
    title: show.title,
    venueName: show.venueName,
    venueAddress: show.venueAddress,
    ...pickShowTimes(show),
    instrument: slot.instrument,
    paymentRole: slot.paymentRole,
    agreedPayCents: slot.agreedPayCents,
    status: slot.status,
  };
}

export function buildInvitationDeepLink(code: string): string {
  return `gigtill://invitations/${code}`;
}

/** Returns the code in `text`, which is a code, a link, or a whole message with a link. */
export function parseInvitationCode(text: string): string | undefined {
  return CODE_PATTERN.exec(text.trim())?.[1];
}

export const invitationLinkFormSchema = z.object({
  code: z
    .string()
    .overwrite(text => parseInvitationCode(text) ?? '')
    .min(1, 'Paste the whole link from your invitation.'),
});
