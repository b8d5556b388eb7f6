import type { DeviceContact } from '../../model/directory/listImportableContacts';

export type AddressBookResult =
  { status: 'granted'; contacts: DeviceContact[] } | { status: 'denied' };

export interface AddressBook {
  /** Asks for permission on first use, and returns the contacts that the user lets the app read. */
  requestContacts(): Promise<AddressBookResult>;
}
