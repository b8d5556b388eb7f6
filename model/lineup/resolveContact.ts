import { normalizeText } from '../common/textSearch';
import type { Contact, ContactFields } from '../directory/contact';
import { buildUpsert, type Change } from '../sync/change';
import { getContactPlayer, type IdentifiedPlayer } from './player';

export type ContactDetails = Pick<ContactFields, 'name' | 'phone' | 'email'>;

const NATIONAL_PHONE_DIGIT_COUNT = 10;

function getPhoneKey(phone: string | null): string {
  return (phone ?? '').replace(/\D/g, '').slice(-NATIONAL_PHONE_DIGIT_COUNT);
}

/** Returns the contact with the email address or phone number in `details`. With neither, the name decides. */
export function findMatchingContact(
  contacts: readonly Contact[],
  details: ContactDetails,
): Contact | undefined {
  const email = details.email?.trim().toLowerCase();
  const phoneKey = getPhoneKey(details.phone);
  if (!email && !phoneKey) {
    const name = normalizeText(details.name);
    return contacts.find(contact => normalizeText(contact.name) === name);
  }
  return contacts.find(
    contact =>
      contact.email === email ||
      (phoneKey !== '' && getPhoneKey(contact.phone) === phoneKey),
  );
}

/**
 * Returns the player for `details`, with the changes that store them: a contact under
 * `newContactId`, or the phone number or email address that the matching contact lacks.
 */
export function resolveContact(
  contacts: readonly Contact[],
  { name, phone, email }: ContactDetails,
  newContactId: string,
): { player: IdentifiedPlayer; changes: Change[] } {
  const contact = findMatchingContact(contacts, { name, phone, email });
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
