import { useMemo } from 'react';
import {
  isActiveBandMember,
  type BandMember,
} from '../../model/bands/bandMember';
import {
  buildBandInvitation,
  listBandMembers,
} from '../../model/bands/bandRoster';
import type { IsoDate } from '../../model/common/isoDate';
import {
  isActiveMember,
  type LineupMember,
} from '../../model/lineup/lineupMember';
import type { IdentifiedPlayer } from '../../model/lineup/player';
import { buildSlotInvitation } from '../../model/lineup/slots';
import type { Terms } from '../../model/lineup/terms';
import type { Change } from '../../model/sync/change';
import { useTables } from '../AccountContext';

/** Identifies the lineup of the show `parentId`, or the members of the band `parentId`. */
export interface RosterKey {
  memberType: 'lineupMember' | 'bandMember';
  parentId: string;
}

export type RosterMember = LineupMember | BandMember;

interface Roster {
  activeMembers: RosterMember[];
  /** The show's date, or null for a band. */
  date: IsoDate | null;
  buildInvitation(player: IdentifiedPlayer, terms: Terms): Change;
}

/** Returns what the player picker and forms need of a lineup or a band. */
export function useRoster({ memberType, parentId }: RosterKey): Roster {
  const tables = useTables('show', 'lineupMember', 'bandMember');
  return useMemo((): Roster => {
    if (memberType === 'bandMember') {
      const members = listBandMembers(tables.bandMember, parentId);
      return {
        activeMembers: members.filter(isActiveBandMember),
        date: null,
        buildInvitation: (player, terms) =>
          buildBandInvitation(parentId, members, player, terms),
      };
    }
    const slots = tables.lineupMember.listByShow(parentId);
    return {
      activeMembers: slots.filter(isActiveMember),
      date: tables.show.getById(parentId)?.date ?? null,
      buildInvitation: (player, terms) =>
        buildSlotInvitation(parentId, slots, player, terms),
    };
  }, [tables, memberType, parentId]);
}
