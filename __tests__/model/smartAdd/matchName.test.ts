import { matchPerson, matchVenue } from '../../../model/smartAdd/matchName';

const PEOPLE = ['Dana Lee', 'Dana Whitfield', 'Marcus Bell', 'Zoë Park'].map(
  name => ({ name }),
);
const VENUES = [
  'The Lantern',
  'Kettle & Cork',
  'Hilton Garden Inn',
  'Blue Room',
  'Blue Room Annex',
].map(name => ({ name }));

function buildCandidates(names) {
  return { kind: 'candidates', candidates: names.map(name => ({ name })) };
}

test.each([
  ['marcus', 'Marcus Bell'],
  ['Dana W.', 'Dana Whitfield'],
  ['zoe', 'Zoë Park'],
])('"%s" matches the person %s', (text, name) => {
  expect(matchPerson(PEOPLE, text)).toEqual({
    kind: 'existing',
    item: { name },
  });
});

test.each([
  ['Dana', ['Dana Lee', 'Dana Whitfield']],
  ['Markus', ['Marcus Bell']],
])('"%s" asks for a choice among the people %j', (text, names) => {
  expect(matchPerson(PEOPLE, text)).toEqual(buildCandidates(names));
});

test('a name that resembles nobody is new', () => {
  expect(matchPerson(PEOPLE, 'Quill')).toEqual({ kind: 'new', name: 'Quill' });
});

test.each([
  ['lantern', 'The Lantern'],
  ['kettle and cork', 'Kettle & Cork'],
  ['the blue room', 'Blue Room'],
])('"%s" matches the venue %s', (text, name) => {
  expect(matchVenue(VENUES, text)).toEqual({
    kind: 'existing',
    item: { name },
  });
});

test.each([
  ['Hilton', ['Hilton Garden Inn']],
  ['lantern patio', ['The Lantern']],
  ['lanturn', ['The Lantern']],
])('"%s" asks for a choice among the venues %j', (text, names) => {
  expect(matchVenue(VENUES, text)).toEqual(buildCandidates(names));
});
