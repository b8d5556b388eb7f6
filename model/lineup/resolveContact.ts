import type { Contact } from '../directory/contact';
import {
  createContactFinder,
  type ContactDetails,
} from '../directory/createContactFinder';
import { buildUpsert, type Change } from '../sync/change';
import { getContactPlayer, type IdentifiedPlayer } from './player';

/**
 * Returns the player for `details`, with the changes that store them: a contact under
 * `newContactId`, or the phone number or email address that the matching contact lacks.
 */
export function resolveContact(
  contacts: readonly Contact[],
  { name, phone, email }: ContactDetails,
  newContactId: string,
): { player: IdentifiedPlayer; changes: Change[] } {
  const contact = createContactFinder(contacts)({ name, phone, email });
  if (!contact) {
    return {
      player: getContactPlayer({ id: newContactId, name, linkedUserId: null }),
      changes: [buildUpsert('contact', newContactId, { name, phone, email })],
    };
  }
  const changes: Change[] = [];
  if (phone !== null && contact.phone === null) {
    changes.push(buildUpsert('contact', contact.id, { phone }));
  }
  if (email !== null && contact.email === null) {
    changes.push(buildUpsert('contact', contact.id, { email }));
  }
  return { player: getContactPlayer(contact), changes };
}
