import { isActiveMember } from '../lineup/lineupMember';
import { isSamePlayer, type IdentifiedPlayer } from '../lineup/player';
import { buildSlotInvitation } from '../lineup/slots';
import { describePayerConflict } from '../lineup/terms';
import type { Change } from '../sync/change';
import type { RecordTables } from '../sync/RecordTable';
import { isActiveBandMember, type BandMember } from './bandMember';
import { listBandMembers } from './bandRoster';

type FillTables = Pick<RecordTables, 'bandMember' | 'lineupMember' | 'contact'>;

export interface LineupFill {
  players: IdentifiedPlayer[];
  changes: Change[];
  /** The band's payer, if they are added as `paidByLeader` because the show has a payer. */
  demotedPayerName: string | null;
}

/** A contact may have linked an account since they were added to the band. */
function getMemberPlayer(
  tables: FillTables,
  member: BandMember,
): IdentifiedPlayer {
  const { contactId, name } = member;
  const userId =
    member.userId ?? tables.contact.getById(contactId)?.linkedUserId ?? null;
  // `bandMemberFieldsSchema` requires one of the two ids.
  return { id: (userId ?? contactId) as string, userId, contactId, name };
}

/** Returns the invitations that add a band to a show. Anyone in the lineup, or who declined it, is skipped. */
export function planLineupFill(
  tables: FillTables,
  bandId: string,
  showId: string,
): LineupFill {
  const slots = tables.lineupMember.listByShow(showId);
  const keptSlots = slots.filter(slot => slot.status !== 'removed');
  const activeSlots = slots.filter(isActiveMember);
  const members = listBandMembers(tables.bandMember, bandId);

  const fill: LineupFill = { players: [], changes: [], demotedPayerName: null };
  for (const member of members.filter(isActiveBandMember)) {
    const player = getMemberPlayer(tables, member);
    const addedPlayers = [...keptSlots, ...fill.players];
    if (addedPlayers.some(added => isSamePlayer(added, player))) {
      continue;
    }
    let { paymentRole } = member;
    if (describePayerConflict(member, activeSlots)) {
      paymentRole = 'paidByLeader';
      fill.demotedPayerName = member.name;
    }
    fill.players.push(player);
    fill.changes.push(
      buildSlotInvitation(showId, slots, player, { ...member, paymentRole }),
    );
  }
  return fill;
}
