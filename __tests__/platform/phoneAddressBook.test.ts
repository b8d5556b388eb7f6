import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { phoneAddressBook } from '../../platform/phoneAddressBook';

jest.mock('react-native-contacts', () => ({
  requestPermission: jest.fn(),
  getAllWithoutPhotos: jest.fn(),
}));

const IOS_CONTACT = {
  recordID: 'A1',
  givenName: 'Ben',
  familyName: 'Sato',
  company: '',
  phoneNumbers: [{ label: 'mobile', number: '(615) 555-0123' }],
  emailAddresses: [{ label: 'home', email: 'ben@example.com' }],
};

function mockAddressBook(permission: string, contact: object = IOS_CONTACT) {
  jest.mocked(Contacts.requestPermission).mockResolvedValue(permission);
  jest.mocked(Contacts.getAllWithoutPhotos).mockResolvedValue([contact]);
}

afterEach(() => jest.restoreAllMocks());

test.each(['authorized', 'limited'])(
  'on iOS the permission %s reads contacts',
  async permission => {
    mockAddressBook(permission);

    expect(await phoneAddressBook.requestContacts()).toEqual({
      status: 'granted',
      contacts: [
        {
          id: 'A1',
          name: 'Ben Sato',
          phones: ['(615) 555-0123'],
          emails: ['ben@example.com'],
        },
      ],
    });
  },
);

test.each(['denied', 'undefined'])(
  'on iOS the permission %s is a denial',
  async permission => {
    mockAddressBook(permission);

    expect(await phoneAddressBook.requestContacts()).toEqual({
      status: 'denied',
    });
  },
);

test('a company’s card is named after the company', async () => {
  mockAddressBook('authorized', {
    ...IOS_CONTACT,
    givenName: '',
    familyName: '',
    company: 'Blue Room',
  });

  expect(await phoneAddressBook.requestContacts()).toMatchObject({
    contacts: [{ name: 'Blue Room' }],
  });
});

test.each([
  ['granted', 'granted'],
  ['never_ask_again', 'denied'],
])(
  'on Android the system’s answer %s gives %s',
  async (answer, expectedStatus) => {
    mockAddressBook('undefined');
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);

    expect((await phoneAddressBook.requestContacts()).status).toBe(
      expectedStatus,
    );
  },
);
