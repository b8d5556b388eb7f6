import { parseSongLength, parseTempo } from '../../../model/songs/songInput';

test.each([
  ['3:45', 225],
  [' 03:45 ', 225],
  ['3.45', 225],
  ['3,45', 225],
  ['3m45', 225],
  ['3M 45s', 225],
  ['3 min 45 sec', 225],
  ['4', 240],
  ['4 minutes', 240],
  ['90s', 90],
  [':45', 45],
  ['1:02:30', 3_750],
  ['  ', null],
])('the length %j is %j seconds', (text, expectedSec) => {
  expect(parseSongLength(text)).toBe(expectedSec);
});

test.each(['3.5', '3:5', '3:75', '3m75', '-3', '.', 'long', '3:45:', '1e2'])(
  'the length %j is unreadable',
  text => {
    expect(parseSongLength(text)).toBeNaN();
  },
);

test.each([
  ['120', 120],
  [' 96 BPM', 96],
  ['', null],
  ['fast', NaN],
])('the tempo %j is %p', (text, expectedBpm) => {
  expect(parseTempo(text)).toBe(expectedBpm);
});
