import type { Band } from '../../model/bands/band';
import type {
  BandMember,
  BandMemberStatus,
} from '../../model/bands/bandMember';
import { createNotifications } from '../notifications/createNotifications';
import { markNotificationsRead } from '../notifications/editNotifications';
import type { RecordTransaction } from '../sync/RecordTransaction';

function describeAnswer(
  { name, status }: BandMember,
  previousStatus: BandMemberStatus | undefined,
): string {
  if (status === 'accepted') {
    return `${name} joined your band`;
  }
  return previousStatus === 'accepted'
    ? `${name} left your band`
    : `${name} declined to join your band`;
}

/** Tells `member` of their invitation, or the band's owner of their answer. */
export async function notifyOfMemberStatus(
  transaction: RecordTransaction,
  band: Band,
  member: BandMember,
  previousStatus: BandMemberStatus | undefined,
): Promise<void> {
  const subject = { refId: band.id, body: band.name };
  if (member.status === 'invited') {
    await createNotifications(transaction, [member.userId], {
      ...subject,
      kind: 'bandInvitation',
      groupKey: `band:${band.id}`,
      title: `${band.ownerName} invited you to a band`,
    });
    return;
  }
  await markNotificationsRead(transaction, {
    kind: 'bandInvitation',
    refId: band.id,
    userIds: [member.userId],
  });
  await createNotifications(transaction, [band.ownerId], {
    ...subject,
    kind: 'bandAnswer',
    groupKey: member.id,
    title: describeAnswer(member, previousStatus),
  });
}
