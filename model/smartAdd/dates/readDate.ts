import { getWeekday, type IsoDate } from '../../common/isoDate';
import { WEEKDAY } from '../../language/dateWords';
import { regex } from '../../language/patterns';
import {
  isInsideVenueName,
  isInVenueClause,
  precedesVenueNoun,
  startsVenueName,
} from '../names/nameContext';
import type { Sentence } from '../Sentence';
import { EVENT_NOUN } from '../vocabulary';
import { findCalendarDates } from './calendarDates';
import type { DatePhrase } from './DatePhrase';
import { findHolidays } from './holidayDates';
import { findNthWeekdays } from './nthWeekdays';
import {
  findDaysOfMonth,
  findIntervals,
  findNamedDays,
  findPastDays,
  findWeekdays,
} from './relativeDates';

const NEXT_EVENT_NOUN_PATTERN = regex`^ (?:${EVENT_NOUN}|concert|bash|dance)`;
const NEXT_WEEKDAY_PATTERN = regex`^[ ,-]+(?:on |this |next )*${WEEKDAY}`;

/** Returns the first of `phrases` that cannot be part of a name, or else the first that need not be. */
function choosePhrase(
  sentence: Sentence,
  phrases: DatePhrase[],
): DatePhrase | undefined {
  const candidates = phrases.filter(
    phrase =>
      !startsVenueName(sentence, phrase) &&
      !isInsideVenueName(sentence, phrase),
  );
  const mayBeName = (phrase: DatePhrase): boolean =>
    /^[a-z]+$/i.test(sentence.getOriginalText(phrase)) &&
    (isInVenueClause(sentence, phrase) || precedesVenueNoun(sentence, phrase));
  return candidates.find(phrase => !mayBeName(phrase)) ?? candidates[0];
}

/** Of two weekdays in a row, as in "Ruby Tuesday Friday", the first ends a name. */
function findShowWeekdays(sentence: Sentence, today: IsoDate): DatePhrase[] {
  return findWeekdays(sentence, today).filter(
    phrase => !sentence.matchAfter(phrase, NEXT_WEEKDAY_PATTERN),
  );
}

/** Takes the most specific date in `sentence`, and a weekday that agrees with it. */
export function readDate(sentence: Sentence, today: IsoDate): IsoDate | null {
  const holidays = findHolidays(sentence, today);
  // A Christmas party need not be on Christmas Day.
  const namesEvent = (phrase: DatePhrase): boolean =>
    sentence.matchAfter(phrase, NEXT_EVENT_NOUN_PATTERN) !== null;
  const phrase = choosePhrase(sentence, [
    ...findCalendarDates(sentence, today),
    ...findNthWeekdays(sentence, today),
    ...holidays.filter(holiday => !namesEvent(holiday)),
    ...findDaysOfMonth(sentence, today),
    ...findNamedDays(sentence, today),
    ...findShowWeekdays(sentence, today),
    ...findIntervals(sentence, today),
    ...findPastDays(sentence, today),
    ...holidays.filter(namesEvent),
  ]);
  if (!phrase) {
    return null;
  }
  const weekday = choosePhrase(
    sentence,
    findShowWeekdays(sentence, today).filter(
      ({ date }) => getWeekday(date) === getWeekday(phrase.date),
    ),
  );
  sentence.consumeSpan(phrase);
  if (weekday) {
    sentence.consumeSpan(weekday);
  }
  // The numbers of any other date must not be read as times.
  findCalendarDates(sentence, today).forEach(other => sentence.skipSpan(other));
  return phrase.date;
}
