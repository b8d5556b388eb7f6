import { listImportableContacts } from '../../../model/directory/listImportableContacts';

const BEN = { id: '1', name: 'Ben Sato', phones: [], emails: [] };

test('the first valid phone number and email address are taken', () => {
  const deviceContact = {
    ...BEN,
    phones: ['*86', '615-555-0123'],
    emails: ['ben at home', ' Ben@Example.com'],
  };

  expect(listImportableContacts([deviceContact], [])).toEqual([
    {
      id: '1',
      name: 'Ben Sato',
      phone: '615-555-0123',
      email: 'ben@example.com',
    },
  ]);
});

test('a contact with no name is left out', () => {
  expect(listImportableContacts([{ ...BEN, name: ' ' }], [])).toEqual([]);
});

test('a phone number that is saved in another format is left out', () => {
  const savedContact = { name: 'Benny', phone: '(615) 555-0123', email: null };

  expect(
    listImportableContacts(
      [{ ...BEN, phones: ['+16155550123'] }],
      [savedContact],
    ),
  ).toEqual([]);
});

test('a namesake with another phone number is listed', () => {
  const savedContact = {
    name: 'Ben Sato',
    phone: '(615) 555-0199',
    email: null,
  };

  expect(
    listImportableContacts(
      [{ ...BEN, phones: ['+16155550123'] }],
      [savedContact],
    ),
  ).toHaveLength(1);
});
