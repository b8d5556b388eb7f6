/** How a contact in a band becomes a user, who can then see the band and its chat. */
import type { BandMember } from '../../model/bands/bandMember';
import { findReachableUser } from '../network/findReachableUser';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { lockBand } from './lockBand';
import { notifyOfMemberStatus } from './notifyOfMemberStatus';
import { updateBandMember } from './updateBandMember';

/** Invites the user whom the contact of `member` is linked to, unless they are in the band already. */
export async function inviteLinkedMember(
  transaction: RecordTransaction,
  member: BandMember,
): Promise<void> {
  const contact = await transaction.findRecord('contact', member.contactId);
  const user = await findReachableUser(
    transaction,
    member.ownerId,
    contact?.linkedUserId ?? null,
  );
  const roster = user && (await lockBand(transaction, member.bandId));
  if (
    !user ||
    !roster ||
    roster.members.some(({ userId }) => userId === user.id)
  ) {
    return;
  }
  const invitee: BandMember = {
    ...member,
    userId: user.id,
    name: user.name,
    status: 'invited',
  };
  await updateBandMember(transaction, invitee);
  await notifyOfMemberStatus(transaction, roster.band, invitee, member.status);
}

/** Runs `inviteLinkedMember` in every band that has the newly linked contact `contactId`. */
export async function inviteLinkedMembers(
  transaction: RecordTransaction,
  contactId: string,
): Promise<void> {
  const rows = await transaction.database
    .selectFrom('bandMembers')
    .select('id')
    .where('contactId', '=', contactId)
    .where('deletedAt', 'is', null)
    .execute();
  await transaction.loadRecords(
    'bandMember',
    rows.map(row => row.id),
  );
  for (const member of transaction.records.listAll('bandMember')) {
    if (member.contactId === contactId && member.userId === null) {
      await inviteLinkedMember(transaction, member);
    }
  }
}
