import { addDaysToIsoDate, type IsoDate } from '../../common/isoDate';
import { NUMBER_WORD, parseCount } from '../../language/numberWords';
import { regex } from '../../language/patterns';
import {
  addUnits,
  getEnclosingPeriod,
  type Period,
  type Unit,
} from './calendarUnits';

const UNIT_PATTERN =
  /\b(?:calendar |tax )?(day|weekend|week|month|quarter|year)s?\b/;
const COUNT_PATTERN = regex`\b([1-9]\d{0,2}|${NUMBER_WORD}|(?:a )?couple(?: of)?|a)\b`;

const SYNONYMS: [RegExp, string][] = [
  [/^(today|tonight|this (morning|afternoon|evening))$/, 'this day'],
  [/^(yesterday( (morning|afternoon|evening))?|last nights?)$/, '1 day ago'],
  [/^tomorrow( (morning|afternoon|evening|night))?$/, '1 day from now'],
  [/before yesterday$/, 'before last'],
  [/after tomorrow$/, 'after next'],
  [/^ytd$/, 'year to date'],
  [/^qtd$/, 'quarter to date'],
  [/^mtd$/, 'month to date'],
];

/** Returns how many units from the current one `form` is, or undefined if it names no single unit. */
function findUnitOffset(form: string, count: number): number | undefined {
  const offsets: [RegExp, number][] = [
    [/^(this|(the )?current)( whole| entire)? UNIT$/, 0],
    [/^(for|of|on|in) the( whole| entire)? UNIT$/, 0],
    [/^(last|this past|(the )?(previous|prior)) UNIT$/, -1],
    [/^(next|(this |the )?(coming|upcoming)) UNIT$/, 1],
    [/^(the )?UNIT before last$/, -2],
    [/^(the )?UNIT after next$/, 2],
    [/^N UNIT (ago|back)$/, -count],
    [/^N UNIT from (now|today)$/, count],
  ];
  return offsets.find(([pattern]) => pattern.test(form))?.[1];
}

/** Reads a period that is counted from `today`: "last month", "the next 30 days", "year to date". */
export function readRelativePeriod(
  phrase: string,
  today: IsoDate,
): Period | undefined {
  const text = SYNONYMS.reduce(
    (result, [pattern, synonym]) => result.replace(pattern, synonym),
    phrase,
  )
    .replace(/^(the|(this |the )?(coming|upcoming)) weekend$/, 'this weekend')
    .replace(/^(the )?(last|past) (weekend|quarter)$/, 'last $3');
  const unit = UNIT_PATTERN.exec(text)?.[1] as Unit | undefined;
  if (!unit) {
    return undefined;
  }
  const count = parseCount(COUNT_PATTERN.exec(text)?.[1] ?? '1');
  const form = text.replace(UNIT_PATTERN, 'UNIT').replace(COUNT_PATTERN, 'N');

  const offset = findUnitOffset(form, count);
  if (offset !== undefined) {
    return getEnclosingPeriod(addUnits(today, offset, unit), unit);
  }
  if (/^(the )?(last|past|previous)( N)? UNIT$/.test(form)) {
    return {
      from: addDaysToIsoDate(addUnits(today, -count, unit), 1),
      to: today,
    };
  }
  if (/^(the )?(next|coming)( N)? UNIT$/.test(form)) {
    return {
      from: today,
      to: addDaysToIsoDate(addUnits(today, count, unit), -1),
    };
  }
  if (/^(this )?UNIT to date$/.test(form)) {
    return { from: getEnclosingPeriod(today, unit).from, to: today };
  }
  if (/^(the )?(rest|remainder) of (the|this) UNIT$/.test(form)) {
    return { from: today, to: getEnclosingPeriod(today, unit).to };
  }
  return undefined;
}
