import { splitClockTime, type ClockTime } from '../../common/clockTime';
import { getWeekday, type IsoDate } from '../../common/isoDate';
import { parseWeekday } from '../../language/dateWords';
import { buildWordPattern } from '../../language/patterns';
import { isInsideVenueName, startsVenueName } from '../names/nameContext';
import { Sentence } from '../Sentence';
import type { ClockReading } from './clockReading';

export type TimeOfDay = 'morning' | 'daytime' | 'night' | 'unknown';

/** The hours that are am when they are written without am or pm. 0 stands for 12. */
const AM_HOURS: Record<TimeOfDay, number[]> = {
  morning: [5, 6, 7, 8, 9, 10, 11],
  daytime: [8, 9, 10, 11],
  night: [0, 1, 2],
  unknown: [],
};

const NIGHT_WORD = buildWordPattern(
  '(?<!last\\s)night nite tonight tonite (?<!good\\s)evening eve nye late afterparty',
);
const MORNING_WORD = buildWordPattern(
  '(?<!good\\s)morning morn sunrise dawn breakfast',
);
const DAYTIME_EVENT = buildWordPattern(`
  brunch lunch luncheon daytime matinee parade marathon 5k yoga assembly storytime kids funeral
  service mass worship graduation commencement
`);
const DAYTIME_VENUE =
  /\b(?:farmer'?s'? market|elementary|middle school|preschool)/;
const CHURCH = buildWordPattern(`
  church chapel cathedral baptist lutheran methodist presbyterian episcopal umc parish
`);

/** Reads all of `text`, because a word such as "tonight" is both the date and a time of day. */
export function findTimeOfDay(text: string, date: IsoDate | null): TimeOfDay {
  const sentence = new Sentence(text);
  const hasWord = (pattern: RegExp): boolean =>
    sentence.findMatches(pattern).length > 0;
  const hasWordOutsideName = (pattern: RegExp): boolean =>
    sentence
      .findMatches(pattern)
      .some(
        match =>
          !startsVenueName(sentence, match) &&
          !isInsideVenueName(sentence, match),
      );
  if (hasWordOutsideName(MORNING_WORD)) {
    return 'morning';
  }
  if (hasWordOutsideName(NIGHT_WORD)) {
    return 'night';
  }
  const isSunday = date !== null && getWeekday(date) === parseWeekday('sun');
  const isDaytime =
    hasWordOutsideName(DAYTIME_EVENT) ||
    hasWord(DAYTIME_VENUE) ||
    (isSunday && hasWord(CHURCH));
  return isDaytime ? 'daytime' : 'unknown';
}

/** Resolves a reading as pm, unless `timeOfDay` makes its hour am. */
export function resolveByTimeOfDay(
  { am, pm }: ClockReading,
  timeOfDay: TimeOfDay,
): ClockTime {
  return AM_HOURS[timeOfDay].includes(splitClockTime(am).hour) ? am : pm;
}
