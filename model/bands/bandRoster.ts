import { groupItems } from '../common/collections';
import { sortByText } from '../common/textSearch';
import { isSamePlayer, type IdentifiedPlayer } from '../lineup/player';
import { pickTerms, type Terms } from '../lineup/terms';
import { buildUpsert, type Change } from '../sync/change';
import type { RecordTable, RecordTables } from '../sync/RecordTable';
import type { Band } from './band';
import {
  getBandMemberId,
  isActiveBandMember,
  type BandMember,
} from './bandMember';

export interface BandRoster {
  band: Band;
  members: BandMember[];
}

/** Returns the members of the band `bandId` by name, whatever their status. */
export function listBandMembers(
  members: RecordTable<BandMember>,
  bandId: string,
): BandMember[] {
  return sortByText(
    members.listAll().filter(member => member.bandId === bandId),
    member => member.name,
  );
}

/** Returns the bands that `userId` owns, belongs to or is invited to, by name, with their active members. */
export function listUserBands(
  tables: Pick<RecordTables, 'band' | 'bandMember'>,
  userId: string,
): BandRoster[] {
  const membersByBand = groupItems(
    sortByText(
      tables.bandMember.listAll().filter(isActiveBandMember),
      member => member.name,
    ),
    member => member.bandId,
  );
  return sortByText(tables.band.listAll(), band => band.name)
    .map(band => ({ band, members: membersByBand.get(band.id) ?? [] }))
    .filter(
      ({ band, members }) =>
        band.ownerId === userId ||
        members.some(member => member.userId === userId),
    );
}

/** Returns the change that adds `player` to a band. It reuses their record among `members`. */
export function buildBandInvitation(
  bandId: string,
  members: readonly BandMember[],
  player: IdentifiedPlayer,
  terms: Terms,
): Change {
  const member = members.find(item => isSamePlayer(item, player));
  if (member) {
    return buildUpsert('bandMember', member.id, {
      ...pickTerms(terms),
      status: 'invited',
    });
  }
  return buildUpsert('bandMember', getBandMemberId(bandId, player.id), {
    bandId,
    userId: player.userId,
    contactId: player.contactId,
    name: player.name,
    ...pickTerms(terms),
    ...(player.userId === null && { status: 'accepted' }),
  });
}
