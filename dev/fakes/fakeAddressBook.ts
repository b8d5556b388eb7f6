import type { DeviceContact } from '../../model/directory/listImportableContacts';
import type { AddressBook } from '../../services/device/AddressBook';
import {
  createChoiceControl,
  type ChoiceControl,
  type ControllableFake,
} from './FakeControl';

const CONTACTS: DeviceContact[] = [
  { name: 'Amara Okafor', phones: ['(615) 555-0111'], emails: [] },
  { name: 'Ben Sato', phones: ['615-555-0123'], emails: ['ben@example.com'] },
  { name: 'Cumberland Backline', phones: ['(615) 555-0150'], emails: [] },
  { name: 'Dana Whitfield', phones: [], emails: ['dana@example.com'] },
  { name: 'Elodie Marchand', phones: ['+1 504 555 0168'], emails: [] },
  { name: 'Gus Pruitt', phones: [], emails: ['gus@example.com'] },
  { name: 'Jules Carter', phones: ['+16155550177'], emails: [] },
  { name: 'Nina Kowalski', phones: ['(629) 555-0194'], emails: [] },
].map((contact, index) => ({ id: String(index + 1), ...contact }));

export interface FakeAddressBook extends AddressBook, ControllableFake {
  status: ChoiceControl<'granted' | 'denied' | 'empty'>;
}

export function createFakeAddressBook(): FakeAddressBook {
  const status = createChoiceControl('Contacts', [
    'granted',
    'denied',
    'empty',
  ]);
  return {
    status,
    controls: [status],
    async requestContacts() {
      const value = status.getValue();
      return value === 'denied'
        ? { status: 'denied' }
        : { status: 'granted', contacts: value === 'empty' ? [] : CONTACTS };
    },
  };
}
