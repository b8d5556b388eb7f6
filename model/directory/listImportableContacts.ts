import type { z } from 'zod';
import { emailSchema } from '../common/fieldSchemas';
import { sortByText } from '../common/textSearch';
import { contactFieldsSchema, phoneSchema, type Contact } from './contact';
import {
  createContactFinder,
  type ContactDetails,
} from './createContactFinder';

/** An entry of the phone's address book. Its text is not validated. */
export interface DeviceContact {
  id: string;
  name: string;
  phones: string[];
  emails: string[];
}

/** `id` is the address book's. */
type ImportableContact = ContactDetails & { id: string };

function findValidValue(
  schema: z.ZodType<string>,
  values: string[],
): string | null {
  return (
    values.map(value => schema.safeParse(value).data).find(Boolean) ?? null
  );
}

/** Returns the named `deviceContacts` that are not among `contacts`, each with its first valid phone number and email address. */
export function listImportableContacts(
  deviceContacts: readonly DeviceContact[],
  contacts: readonly Contact[],
): ImportableContact[] {
  const findContact = createContactFinder(contacts);
  const importableContacts = deviceContacts
    .map(({ id, name, phones, emails }) => ({
      id,
      name: findValidValue(contactFieldsSchema.shape.name, [name]) ?? '',
      phone: findValidValue(phoneSchema, phones),
      email: findValidValue(emailSchema, emails),
    }))
    .filter(details => details.name !== '' && !findContact(details));
  return sortByText(importableContacts, ({ name }) => name);
}
