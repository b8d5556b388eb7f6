import { CATEGORY_LABELS } from '../../../formatters/categories';
import { formatMonth } from '../../../formatters/dates';
import { formatMiles } from '../../../formatters/mileage';
import { formatCents, formatSignedCents } from '../../../formatters/money';
import type { Question } from '../../../model/assistant/assistantQuery';
import type {
  Answer,
  AnswerLink,
} from '../../../model/assistant/assistantReply';
import { getIsoMonth } from '../../../model/common/isoDate';
import { sumMiles } from '../../../model/mileage/mileage';
import { filterByTravelType } from '../../../model/mileage/travelType';
import { sumAmounts } from '../../../model/money/amounts';
import { sortEntriesLatestFirst } from '../../../model/money/entryFilter';
import type { MoneyEntry } from '../../../model/money/moneyEntry';
import {
  calculateBreakdown,
  calculateTotals,
  type Totals,
} from '../../../model/money/totals';
import type { AnswerInput } from './AnswerInput';
import { listMatchingEntries } from './recordFilters';
import { restateTotal } from './restateQuestion';

function buildEntryLinks(entries: readonly MoneyEntry[]): AnswerLink[] {
  return sortEntriesLatestFirst(
    entries.filter(entry => !entry.isAwaitingPayment),
  ).map(({ id }) => ({
    type: 'moneyEntry',
    id,
  }));
}

function describeTotals({
  incomeCents,
  expenseCents,
  netCents,
}: Totals): string {
  return `${formatCents(incomeCents)} of income less ${formatCents(expenseCents)} of expenses is ${formatCents(netCents)}.`;
}

/** Returns where a figure from `entries` is wider or narrower than the question may have meant. */
function listScopeNotes(
  { question: { metric, from, category, categoryPart }, today }: AnswerInput,
  entries: readonly MoneyEntry[],
): string[] {
  const awaitingCents = sumAmounts(
    entries.filter(entry => entry.isAwaitingPayment),
  );
  return [
    category &&
      categoryPart &&
      `This is all of ${CATEGORY_LABELS[category]}. I can’t total “${categoryPart}” on its own.`,
    awaitingCents > 0 &&
      `${formatCents(awaitingCents)} that hasn’t been paid yet is left out.`,
    metric !== 'expenses' &&
      from !== null &&
      from >= today &&
      'A booked show’s fee counts once the show is over.',
  ].filter(note => typeof note === 'string');
}

function describeSubject({
  metric,
  category,
  musicianName,
  musicianRole,
}: Question): string {
  const isFromPayer =
    metric !== 'expenses' &&
    musicianName !== null &&
    musicianRole === 'counterparty';
  if (category === 'show' || isFromPayer) {
    return 'Show pay';
  }
  if (category !== null) {
    return CATEGORY_LABELS[category];
  }
  return metric === 'expenses' ? 'Expenses' : 'Income';
}

function getMusicianPreposition({ metric, musicianRole }: Question): string {
  if (musicianRole === 'bandmate') {
    return 'from shows with';
  }
  return metric === 'expenses' ? 'paid to' : 'from';
}

/** Answers `income`, `expenses` and `net`. */
export function answerTotal(input: AnswerInput): Answer {
  const { question } = input;
  const isNet = question.metric === 'net';
  const kind = question.metric === 'income' ? 'income' : 'expense';
  const entries = listMatchingEntries(input).filter(
    entry => isNet || entry.kind === kind,
  );
  const totals = calculateTotals(entries);
  return {
    title: restateTotal(
      isNet ? 'Net' : describeSubject(question),
      question,
      getMusicianPreposition(question),
    ),
    figure: isNet
      ? formatCents(totals.netCents)
      : formatSignedCents(kind, Math.abs(totals.netCents)),
    notes: [
      ...(isNet ? [describeTotals(totals)] : []),
      ...listScopeNotes(input, entries),
    ],
    links: buildEntryLinks(entries),
  };
}

/** Answers `topVenue` and `topMonth`. */
export function answerRanking(input: AnswerInput): Answer {
  const { question } = input;
  const dimension = question.metric === 'topVenue' ? 'venue' : 'month';
  const measure = question.isAfterExpenses ? 'netCents' : 'incomeCents';
  const measureName = question.isAfterExpenses
    ? 'net'
    : describeSubject(question).toLowerCase();
  const title = restateTotal(
    `Best ${dimension} by ${measureName}`,
    question,
    getMusicianPreposition(question),
  );

  const entries = listMatchingEntries(input);
  const rows = calculateBreakdown(entries, dimension)
    .filter(row => row.key !== '' && row.incomeCents > 0)
    .sort((left, right) => right[measure] - left[measure]);
  if (rows.length === 0) {
    return { title, figure: 'None yet', notes: [], links: [] };
  }
  const topKeys = rows
    .filter(row => row[measure] === rows[0][measure])
    .map(row => row.key);
  const topEntries = entries.filter(
    entry =>
      (dimension === 'venue' ? entry.venueName : getIsoMonth(entry.date)) ===
      topKeys[0],
  );
  const [name, ...tiedNames] =
    dimension === 'venue' ? topKeys : topKeys.map(formatMonth);
  return {
    title,
    figure: `${name}: ${formatCents(rows[0][measure])}`,
    notes: [
      ...(tiedNames.length > 0
        ? [
            `Tied with ${tiedNames[0]}${tiedNames.length > 1 ? ' and others' : ''}.`,
          ]
        : []),
      ...(rows[0].expenseCents > 0 ? [describeTotals(rows[0])] : []),
      ...listScopeNotes(input, topEntries),
    ],
    links: buildEntryLinks(topEntries),
  };
}

export function answerMileage(input: AnswerInput): Answer {
  const entries = filterByTravelType(listMatchingEntries(input), 'mileage');
  const miles = sumMiles(entries);
  const centsWithoutMiles = sumAmounts(
    entries.filter(entry => entry.miles === null),
  );
  return {
    title: restateTotal('Mileage', input.question, 'for shows with'),
    figure: `${formatMiles(miles)} ${miles === 1 ? 'mile' : 'miles'}`,
    notes: [
      entries.length > 0 &&
        `Your mileage entries come to ${formatCents(sumAmounts(entries))}.`,
      centsWithoutMiles > 0 &&
        `${formatCents(centsWithoutMiles)} of that was entered without miles.`,
    ].filter(note => typeof note === 'string'),
    links: buildEntryLinks(entries),
  };
}
