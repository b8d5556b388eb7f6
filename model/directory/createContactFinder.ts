import { normalizeText } from '../common/textSearch';
import type { Contact, ContactFields } from './contact';

export type ContactDetails = Pick<ContactFields, 'name' | 'phone' | 'email'>;

const NATIONAL_PHONE_DIGIT_COUNT = 10;

function listAddressKeys({ email, phone }: ContactDetails): string[] {
  return [
    (email ?? '').trim().toLowerCase(),
    (phone ?? '').replace(/\D/g, '').slice(-NATIONAL_PHONE_DIGIT_COUNT),
  ].filter(Boolean);
}

/**
 * Returns a function that finds the contact with the email address or phone number in `details`.
 * With neither, the name decides.
 */
export function createContactFinder(
  contacts: readonly Contact[],
): (details: ContactDetails) => Contact | undefined {
  const contactsByAddress = new Map<string, Contact>();
  const contactsByName = new Map<string, Contact>();
  for (const contact of contacts) {
    contactsByName.set(normalizeText(contact.name), contact);
    for (const key of listAddressKeys(contact)) {
      contactsByAddress.set(key, contact);
    }
  }
  return details => {
    const keys = listAddressKeys(details);
    return keys.length === 0
      ? contactsByName.get(normalizeText(details.name))
      : keys.map(key => contactsByAddress.get(key)).find(Boolean);
  };
}
