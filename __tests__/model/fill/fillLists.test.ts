import { listVacatedSlots } from '../../../model/fill/fillLists';

const vacatedSlot = { status: 'declined', instrument: 'bass', updatedAt: 200 };

test.each([
  ['an open request for the instrument', [], [{ instrument: 'bass' }]],
  [
    'a later invitation for the instrument',
    [{ status: 'invited', instrument: 'bass', updatedAt: 300 }],
    [],
  ],
])('a declined slot needs no sub after %s', (_name, slots, openRequests) => {
  expect(listVacatedSlots([vacatedSlot, ...slots], openRequests)).toEqual([]);
});

test('a player of the same instrument who was booked earlier is no replacement', () => {
  const earlierSlot = {
    status: 'confirmed',
    instrument: 'bass',
    updatedAt: 100,
  };

  expect(listVacatedSlots([vacatedSlot, earlierSlot], [])).toEqual([
    vacatedSlot,
  ]);
});
