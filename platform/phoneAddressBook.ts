import { Platform } from 'react-native';
import Contacts, { type Contact } from 'react-native-contacts';
import type { DeviceContact } from '../model/directory/listImportableContacts';
import type { AddressBook } from '../services/device/AddressBook';
import { requestAndroidPermission } from './requestAndroidPermission';

async function requestPermission(): Promise<boolean> {
  // On Android the library's own request never resolves, because it does not receive the result.
  if (Platform.OS === 'android') {
    return requestAndroidPermission('READ_CONTACTS');
  }
  const permission = await Contacts.requestPermission();
  return permission === 'authorized' || permission === 'limited';
}

/** Only Android sets `displayName`. */
function convertContact(contact: Contact): DeviceContact {
  const { displayName, givenName, familyName, company } = contact;
  const personName = [givenName, familyName].filter(Boolean).join(' ');
  return {
    id: contact.recordID,
    name: displayName || personName || company || '',
    phones: contact.phoneNumbers.map(({ number }) => number),
    emails: contact.emailAddresses.map(({ email }) => email),
  };
}

export const phoneAddressBook: AddressBook = {
  async requestContacts() {
    if (!(await requestPermission())) {
      return { status: 'denied' };
    }
    const contacts = await Contacts.getAllWithoutPhotos();
    return { status: 'granted', contacts: contacts.map(convertContact) };
  },
};
