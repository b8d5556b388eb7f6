import { addDaysToIsoDate, type IsoDate } from '../../common/isoDate';
import { MONTH } from '../../language/dateWords';
import { regex } from '../../language/patterns';
import type { DateRange, Tense } from '../assistantQuery';
import { joinText, tagSpans, type Token } from '../words/tokens';
import type { Period } from './calendarUnits';
import { readPeriod, type PeriodContext } from './readPeriod';

const MAX_RANGE_WORD_COUNT = 11;
const CONNECTOR = /to|through|until|and/;
const DAY = /\d\d?(?:st|nd|rd|th)?\b/;
const RANGE_PATTERN = regex`^(between )?(.+?) (${CONNECTOR}) (.+)$`;

/** Each restores what a short form omits. A dash is not a word, so "june-august" arrives as "june august". */
const SHORT_FORMS: [RegExp, string][] = [
  [
    regex`^(between )?(${MONTH}) (${DAY}) (?:${CONNECTOR} )?(${DAY})`,
    '$1$2 $3 to $2 $4',
  ], // june 1-15
  [regex`^(${MONTH}(?: ${DAY})?(?: 20\d\d)?) (?=${MONTH})`, '$1 to '], // june-august
  [/^(q\d) (?=q\d)/, '$1 to '], // q1-q3
  [/^(20\d\d) (?=20\d\d$)/, '$1 to '], // 2025-2026
  [/^([\d/]+\/\d+) (?=\d+\/)/, '$1 to '], // 6/1-8/31
  [/^(20\d\d) (ytd|year to date)$/, '$1'],
];

/** Reads one end of a range: "june", "the start of the year", "now". */
function readEndpoint(
  phrase: string,
  context: PeriodContext,
): Period | undefined {
  const [, edge, name] =
    /^(?:(?:the )?(start|beginning|end) of )?(.*)$/.exec(phrase) ?? [];
  const period = readPeriod(
    name
      .replace(/^now$/, 'today')
      .replace(/^(the )?(?=(week|month|quarter|year)$)/, 'this '),
    context,
  );
  if (!period || !edge) {
    return period;
  }
  const date = edge === 'end' ? period.to : period.from;
  return { from: date, to: date };
}

function readClosedRange(
  phrase: string,
  context: PeriodContext,
): Period | undefined {
  const [, between, startPhrase, connector, endPhrase] =
    RANGE_PATTERN.exec(phrase) ?? [];
  if (!connector) {
    return undefined;
  }
  // A year on either end applies to both: "june to august 2025", "november 2025 to february".
  const tentativeEnd = readEndpoint(endPhrase, context);
  const referenceDate =
    /20\d\d|year/.test(endPhrase) || context.tense !== 'past'
      ? tentativeEnd?.to
      : context.today;
  const start =
    referenceDate &&
    readEndpoint(startPhrase, { ...context, referenceDate, tense: 'past' });
  const end =
    start &&
    readEndpoint(endPhrase, {
      ...context,
      referenceDate: start.from,
      tense: 'future',
    });
  if (!start || !end || end.to < start.to) {
    return undefined;
  }
  const hasGap =
    connector === 'and' &&
    !between &&
    end.from !== addDaysToIsoDate(start.to, 1);
  return hasGap ? undefined : { from: start.from, to: end.to };
}

function readOpenRange(
  phrase: string,
  context: PeriodContext,
): DateRange | undefined {
  const [, preposition, name] =
    /^(since|after|before|until|through|up to) (.+)$/.exec(phrase) ?? [];
  const period =
    name &&
    readEndpoint(
      name,
      preposition === 'since' ? { ...context, tense: 'past' } : context,
    );
  if (!period) {
    return undefined;
  }
  const from =
    context.tense === 'future' && period.from > context.today
      ? context.today
      : null;
  switch (preposition) {
    case 'since':
      return { from: period.from, to: context.today };
    case 'after':
      return { from: addDaysToIsoDate(period.to, 1), to: null };
    case 'before':
      return { from, to: addDaysToIsoDate(period.from, -1) };
    default:
      return { from, to: period.to };
  }
}

/** Returns the dates that the whole of `phrase` names, or undefined. */
export function readDateRange(
  phrase: string,
  today: IsoDate,
  tense: Tense,
): DateRange | undefined {
  const context = { today, referenceDate: today, tense };
  const text = SHORT_FORMS.reduce(
    (result, [pattern, fullForm]) => result.replace(pattern, fullForm),
    phrase,
  );
  return (
    readPeriod(text, context) ??
    readClosedRange(text, context) ??
    readOpenRange(text, context)
  );
}

/** Only finds the periods. Their dates depend on the tense, which a later pass determines. */
export function tagPeriods(tokens: readonly Token[], today: IsoDate): Token[] {
  return tagSpans(tokens, MAX_RANGE_WORD_COUNT, (span, before) => {
    // In "walk me through May", "through" belongs to the verb.
    const continuesVerb =
      span[0].text === 'through' &&
      /\b(me|go|went|run|burn|burned)$/.test(joinText(before));
    return !continuesVerb && readDateRange(joinText(span), today, 'unstated')
      ? { tag: 'PERIOD' }
      : undefined;
  });
}
