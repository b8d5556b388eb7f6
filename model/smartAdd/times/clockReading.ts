import {
  buildClockTime,
  countMinutesUntil,
  type ClockTime,
} from '../../common/clockTime';
import { NUMBER_WORD, parseNumberWord } from '../../language/numberWords';
import { regex } from '../../language/patterns';

/** The times that a written time can mean. They are equal when it says am or pm. */
export interface ClockReading {
  am: ClockTime;
  pm: ClockTime;
}

const MINUTES_BY_WORD: Record<string, number> = {
  fifteen: 15,
  thirty: 30,
  half: 30,
  quarter: 15,
  forty: 45,
};

const NOON_OR_MIDNIGHT =
  /(?:12(?::00)? ?)?(?:noon|midnight|midnite|mid\b(?!-))/;
const FRACTION_OF_HOUR = /half past |quarter (?:past|after|to|till?) /;
const DIGIT_TIME = /\d\d?(?:[:.h]?\d\d)?/;
const SPELLED_TIME = regex`${NUMBER_WORD}(?:[ -](?:fifteen|thirty|forty[ -]five))?`;
const MERIDIEM =
  / ?[ap]\.?m\b\.?|a\b| ?p\b| in the (?:morning|afternoon|evening)| at night/;

/** Matches "8", "730", "7.30", "9p", "8:00 P.M.", "19:30", "eight thirty" and "noon". */
export const TIME = regex`
  (?:${NOON_OR_MIDNIGHT}|${FRACTION_OF_HOUR}?(?:${DIGIT_TIME}|${SPELLED_TIME})(?: ?o'?clock)?${MERIDIEM}?)
  (?:[ -]?ish)?(?![\w'])`;

function parseHourAndMinute(text: string): [hour: number, minute: number] {
  const [, hourDigits, minuteDigits] =
    /(\d\d?)[:.h]?(\d\d)?(?!\d)/.exec(text) ?? [];
  const hour = Number(hourDigits ?? parseNumberWord(text));
  if (text.startsWith('quarter t')) {
    return [hour === 1 ? 12 : hour - 1, 45];
  }
  const [minuteWord = ''] =
    /fifteen|thirty|forty|half|quarter/.exec(text) ?? [];
  return [hour, Number(minuteDigits ?? MINUTES_BY_WORD[minuteWord] ?? 0)];
}

function buildExactReading(time: ClockTime): ClockReading {
  return { am: time, pm: time };
}

/** Parses text that TIME matched. Returns null for a number that no clock shows. */
export function parseClockReading(text: string): ClockReading | null {
  if (/(?<!after)noon|mid/.test(text)) {
    return buildExactReading(text.includes('noon') ? '12:00' : '00:00');
  }
  const [hour, minute] = parseHourAndMinute(text);
  if (hour < 0 || hour > 24 || minute > 59) {
    return null;
  }
  const am = buildClockTime(hour % 12, minute);
  const pm = buildClockTime((hour % 12) + 12, minute);
  if (/[\d ]p\.?m?\b|afternoon|evening/.test(text)) {
    return buildExactReading(pm);
  }
  if (hour > 12 || text.startsWith('0')) {
    return buildExactReading(buildClockTime(hour % 24, minute));
  }
  return /[\d ]a\.?m?\b|morning/.test(text)
    ? buildExactReading(am)
    : { am, pm };
}

export function isExactReading({ am, pm }: ClockReading): boolean {
  return am === pm;
}

/** Returns the meaning of a reading that comes soonest after `time`. */
export function resolveAfter(
  { am, pm }: ClockReading,
  time: ClockTime,
): ClockTime {
  return countMinutesUntil(time, am) < countMinutesUntil(time, pm) ? am : pm;
}

/** Returns the meaning of a reading that comes closest before `time`, or at it. */
export function resolveBefore(
  { am, pm }: ClockReading,
  time: ClockTime,
): ClockTime {
  return countMinutesUntil(am, time) < countMinutesUntil(pm, time) ? am : pm;
}
