import { getAvailabilityId } from '../../../model/calendar/availability';
import { findConflicts } from '../../../model/shows/findConflicts';
import { buildUpsert } from '../../../model/sync/change';
import { buildNewShow } from '../../support/changes';
import { createLocalRecords, LOCAL_USER_ID } from '../../support/localRecords';

function listConflictKinds(existingChange, candidateFields) {
  const local = createLocalRecords();
  local.saveChanges(existingChange);
  const candidate = {
    id: 'candidate',
    date: '2027-01-15',
    setEnd: null,
    timeZone: 'America/Chicago',
    ...candidateFields,
  };
  return findConflicts(candidate, local.getTables(), LOCAL_USER_ID).map(
    conflict => conflict.kind,
  );
}

test('a set that ends after midnight overlaps a show on the next date', () => {
  const lateShow = buildNewShow({ setStart: '23:30', setEnd: '01:30' });

  expect(
    listConflictKinds(lateShow, { date: '2027-01-16', setStart: '01:00' }),
  ).toEqual(['overlap']);
});

test.each([
  ['22:59', 'overlap'],
  ['23:00', 'sameDay'],
])(
  'a 20:00 show with no end lasts three hours, so a show at %s is %s',
  (setStart, expectedKind) => {
    expect(
      listConflictKinds(buildNewShow({ setEnd: null }), { setStart }),
    ).toEqual([expectedKind]);
  },
);

test('overlaps compare instants across time zones', () => {
  const candidate = { setStart: '23:30', timeZone: 'America/New_York' };

  expect(listConflictKinds(buildNewShow(), candidate)).toEqual(['overlap']);
});

test.each(['draft', 'cancelled'])('a %s show causes no conflict', status => {
  expect(
    listConflictKinds(buildNewShow({ status }), { setStart: '21:00' }),
  ).toEqual([]);
});

test('a show never conflicts with itself', () => {
  const show = buildNewShow();

  expect(
    listConflictKinds(show, { id: show.recordId, setStart: '21:00' }),
  ).toEqual([]);
});

test('a day marked busy conflicts', () => {
  const date = '2027-01-15';
  const busyDay = buildUpsert(
    'availability',
    getAvailabilityId(LOCAL_USER_ID, date),
    { date, state: 'busy' },
  );

  expect(listConflictKinds(busyDay, { setStart: '21:00' })).toEqual([
    'markedBusy',
  ]);
});
