import { sortByText } from '../common/textSearch';
import { buildUpsert, type Change } from '../sync/change';
import {
  getLineupMemberId,
  isActiveMember,
  type LineupMember,
} from './lineupMember';
import { isSamePlayer, type IdentifiedPlayer } from './player';
import { pickTerms, type Terms } from './terms';

/** Returns whether the player is invited, confirmed or asking to join. */
export function isCurrentSlot(slot: LineupMember): boolean {
  return isActiveMember(slot) || slot.status === 'requested';
}

/** Returns `slots` by name, with the declined and removed ones last. */
export function sortSlots(slots: readonly LineupMember[]): LineupMember[] {
  const sortedSlots = sortByText(slots, slot => slot.name);
  return [
    ...sortedSlots.filter(isCurrentSlot),
    ...sortedSlots.filter(slot => !isCurrentSlot(slot)),
  ];
}

/** Returns the change that invites `player` to a show. It reuses their slot among `slots`. */
export function buildSlotInvitation(
  showId: string,
  slots: readonly LineupMember[],
  player: IdentifiedPlayer,
  terms: Terms,
): Change {
  const slot = slots.find(item => isSamePlayer(item, player));
  if (slot) {
    return buildUpsert('lineupMember', slot.id, {
      ...pickTerms(terms),
      status: 'invited',
    });
  }
  // `status` is left to its default, so a repeat from an offline device cannot undo an answer.
  const { id, userId, contactId, name } = player;
  return buildUpsert('lineupMember', getLineupMemberId(showId, id), {
    showId,
    userId,
    contactId,
    name,
    ...pickTerms(terms),
  });
}
