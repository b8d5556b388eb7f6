import type { IdentifiedPlayer } from '../lineup/player';
import { buildSlotInvitation } from '../lineup/slots';
import type { Terms } from '../lineup/terms';
import { buildUpsert, type Change } from '../sync/change';
import type { ItineraryItemFields } from './itineraryItem';

export type PlannedItem = Pick<ItineraryItemFields, 'label' | 'time'>;

export interface PlannedInvitation {
  player: IdentifiedPlayer;
  /** Whether the contact `player.contactId` has yet to be created. */
  isNewContact: boolean;
  terms: Terms;
}

/** Records that do not exist yet, and are created in the same save as a new show. */
export interface ShowPlan {
  newVenue: { id: string; name: string } | null;
  itineraryItems: PlannedItem[];
  invitations: PlannedInvitation[];
}

export const EMPTY_SHOW_PLAN: ShowPlan = {
  newVenue: null,
  itineraryItems: [],
  invitations: [],
};

/** Returns the changes of `plan` that come before and after the creation of `show`. */
export function buildShowPlanChanges(
  { newVenue, itineraryItems, invitations }: ShowPlan,
  show: { id: string; venueId: string | null },
  generateId: () => string,
): { before: Change[]; after: Change[] } {
  const showId = show.id;
  return {
    before:
      newVenue?.id === show.venueId
        ? [buildUpsert('venue', newVenue.id, { name: newVenue.name })]
        : [],
    after: [
      ...itineraryItems.map((item, order) =>
        buildUpsert('itineraryItem', generateId(), { ...item, showId, order }),
      ),
      ...invitations
        .filter(({ isNewContact }) => isNewContact)
        .map(({ player, terms }) =>
          buildUpsert('contact', player.id, {
            name: player.name,
            role: terms.instrument,
          }),
        ),
      ...invitations.map(({ player, terms }) =>
        buildSlotInvitation(showId, [], player, terms),
      ),
    ],
  };
}
