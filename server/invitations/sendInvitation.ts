import {
  formatInvitationHeadline,
  formatInvitationMessage,
} from '../../formatters/invitations';
import {
  buildInvitationDetails,
  type InvitationDetails,
  type InvitationRequest,
} from '../../model/invitations/invitation';
import { isActiveMember } from '../../model/lineup/lineupMember';
import { HttpError } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import { sendRequestedMail } from '../mail/sendRequestedMail';
import { UNREACHABLE_MESSAGE } from '../network/findReachableUser';
import { buildBlockCondition } from '../network/relationships';
import type { ServerContext } from '../ServerContext';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { runTransaction } from '../sync/runTransaction';
import { createInvitationCode } from './invitationCodes';
import { lockSlot } from './lockSlot';

const LINKS_PER_SENDER: RateLimit = {
  name: 'invitation-link',
  maxCount: 200,
  windowSeconds: 3_600,
};
const MAILS_PER_SENDER: RateLimit = {
  name: 'invitation-mail-sender',
  maxCount: 30,
  windowSeconds: 3_600,
};
const MAILS_PER_RECIPIENT: RateLimit = {
  name: 'invitation-mail-recipient',
  maxCount: 10,
  windowSeconds: 3_600,
};

interface NewInvitation {
  code: string;
  details: InvitationDetails;
  email: string | null;
}

async function createInvitation(
  transaction: RecordTransaction,
  senderId: string,
  memberId: string,
): Promise<NewInvitation> {
  const showSlot = await lockSlot(transaction, memberId);
  if (showSlot?.show.ownerId !== senderId) {
    throw new HttpError(
      404,
      'not_found',
      'That musician isn’t in your lineup.',
    );
  }
  const { show, slot } = showSlot;
  if (slot.userId !== null) {
    throw new HttpError(
      409,
      'conflict',
      `${slot.name} is on Gigtill, and has the invitation there.`,
    );
  }
  if (!isActiveMember(slot) || show.status === 'cancelled') {
    throw new HttpError(409, 'conflict', 'That spot is no longer open.');
  }
  const contact = await transaction.findRecord('contact', slot.contactId);
  return {
    code: await createInvitationCode(transaction, memberId),
    details: buildInvitationDetails(show, slot),
    email: contact?.email ?? null,
  };
}

async function authorizeMail(
  { database, rateLimiter }: ServerContext,
  senderId: string,
  email: string,
): Promise<void> {
  await rateLimiter.countUse(MAILS_PER_SENDER, senderId);
  const blockedAccount = await database
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', email)
    .where('isEmailVerified', '=', true)
    .where(({ ref }) => buildBlockCondition(senderId, ref('accounts.id')))
    .executeTakeFirst();
  if (blockedAccount) {
    throw new HttpError(409, 'conflict', UNREACHABLE_MESSAGE);
  }
  await rateLimiter.countUse(MAILS_PER_RECIPIENT, email);
}

/** Creates an invitation link for a contact's slot in a show of `senderId`, and returns its URL. */
export async function sendInvitation(
  context: ServerContext,
  senderId: string,
  { memberId, channel }: InvitationRequest,
): Promise<string> {
  await context.rateLimiter.countUse(LINKS_PER_SENDER, senderId);
  const { code, details, email } = await runTransaction(
    context,
    senderId,
    transaction => createInvitation(transaction, senderId, memberId),
  );
  const url = `${context.getPublicUrl()}/invitations/${code}`;
  if (channel === 'email') {
    if (email === null) {
      throw new HttpError(
        409,
        'conflict',
        'That contact has no email address.',
      );
    }
    await authorizeMail(context, senderId, email);
    await sendRequestedMail(context, {
      to: email,
      subject: formatInvitationHeadline(details),
      text: formatInvitationMessage(details, url),
    });
  }
  return url;
}
