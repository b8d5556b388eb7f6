/** Who sees what of a band. The owner receives every record whole, as with anything that they own. */
import { listDistinct } from '../common/collections';
import type { UserSyncRecord } from '../sync/buildShowRecords';
import { isActiveBandMember, type BandMember } from './bandMember';
import type { BandRoster } from './bandRoster';

function buildMemberView(member: BandMember, viewerId: string): BandMember {
  const isViewer = member.userId === viewerId;
  return {
    id: member.id,
    ownerId: member.ownerId,
    updatedAt: member.updatedAt,
    bandId: member.bandId,
    userId: member.userId,
    contactId: null,
    name: member.name,
    instrument: member.instrument,
    paymentRole: isViewer ? member.paymentRole : 'unpaid',
    agreedPayCents: isViewer ? member.agreedPayCents : null,
    status: member.status,
  };
}

/** Returns the records of a band that each invited or accepted user may see. */
export function buildBandRecords({
  band,
  members,
}: BandRoster): UserSyncRecord[] {
  const activeMembers = members.filter(isActiveBandMember);
  return listDistinct(activeMembers.map(member => member.userId)).flatMap(
    (userId): UserSyncRecord[] => [
      { userId, type: 'band', id: band.id, data: band },
      ...activeMembers.map(member => ({
        userId,
        type: 'bandMember' as const,
        id: member.id,
        data: buildMemberView(member, userId),
      })),
    ],
  );
}
