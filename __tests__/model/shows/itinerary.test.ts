import { findConflicts } from '../../../model/shows/findConflicts';
import { listQuickItems } from '../../../model/shows/itineraryChanges';
import {
  getFirstCallInstant,
  sortItineraryItems,
} from '../../../model/shows/itineraryTimes';
import { buildNewShow } from '../../support/changes';
import { createLocalRecords, LOCAL_USER_ID } from '../../support/localRecords';

function buildShow(setStart, setEnd, date = '2027-01-15') {
  return { id: 'show', date, setStart, setEnd, timeZone: 'America/Chicago' };
}

function buildItems(times) {
  return times.map((time, order) => ({ id: time, time, order }));
}

test.each([
  ['a set across midnight', '23:30', '01:30', ['22:00', '23:30', '02:00']],
  ['a morning load-in', '20:00', '23:00', ['07:00', '17:00', '20:00', '00:30']],
  ['a set after midnight', '00:30', '02:00', ['23:00', '00:30', '02:30']],
  ['a set at dawn', '06:00', '07:00', ['03:30', '06:00', '08:00']],
  ['a set that ends at dawn', '02:00', '06:00', ['23:00', '02:00', '07:00']],
  ['a brunch', '11:00', '14:00', ['09:00', '11:00', '23:30']],
  ['a set without an end', '21:00', null, ['09:00', '21:00', '03:00']],
])(
  'the itinerary of %s is in the order of events',
  (_name, setStart, setEnd, expectedTimes) => {
    const items = buildItems([...expectedTimes].reverse());

    const sortedItems = sortItineraryItems(buildShow(setStart, setEnd), items);

    expect(sortedItems.map(item => item.time)).toEqual(expectedTimes);
  },
);

test('items with equal times are sorted by order', () => {
  const items = [
    { id: 'dinner', time: '19:00', order: 1 },
    { id: 'doors', time: '19:00', order: 0 },
  ];

  const sortedItems = sortItineraryItems(buildShow('20:00', null), items);

  expect(sortedItems.map(item => item.id)).toEqual(['doors', 'dinner']);
});

test('a set from 23:30 to 01:30 conflicts with a 01:00 show on the next date', () => {
  const local = createLocalRecords();
  local.saveChanges(
    buildNewShow({
      setStart: '23:30',
      setEnd: '01:30',
      timeZone: 'America/Chicago',
    }),
  );

  const conflicts = findConflicts(
    buildShow('01:00', null, '2027-01-16'),
    local.getTables(),
    LOCAL_USER_ID,
  );

  expect(conflicts).toMatchObject([
    { kind: 'overlap', show: { date: '2027-01-15' } },
  ]);
});

test.each([
  ['the set start without items', '20:00', [], '2027-01-15T20:00-06:00'],
  [
    'the set start when every item is later',
    '23:30',
    ['02:00'],
    '2027-01-15T23:30-06:00',
  ],
  ['the earliest item', '23:30', ['02:00', '22:00'], '2027-01-15T22:00-06:00'],
  [
    'on the previous date for a set after midnight',
    '00:30',
    ['23:00'],
    '2027-01-14T23:00-06:00',
  ],
])('the first call is %s', (_name, setStart, times, expectedTime) => {
  expect(
    getFirstCallInstant(buildShow(setStart, null), buildItems(times)),
  ).toBe(Date.parse(expectedTime));
});

test('a first call before a daylight-saving change keeps its clock time', () => {
  const show = buildShow('06:00', null, '2027-03-14');

  expect(getFirstCallInstant(show, buildItems(['01:00']))).toBe(
    Date.parse('2027-03-14T01:00-06:00'),
  );
});

test('quick items are timed back from the set start across midnight', () => {
  expect(listQuickItems(buildShow('00:30', null), [])).toMatchObject([
    { label: 'Load-in', time: '22:30' },
    { label: 'Soundcheck', time: '23:30' },
    { label: 'Downbeat', time: '00:30' },
  ]);
});

test('a quick item is not offered when it exists in another spelling', () => {
  const items = [
    { label: 'load in', order: 0 },
    { label: 'Sound check', order: 1 },
  ];

  expect(listQuickItems(buildShow('20:00', null), items)).toMatchObject([
    { label: 'Downbeat' },
  ]);
});
