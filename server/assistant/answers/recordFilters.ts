import { isInRange } from '../../../model/assistant/assistantQuery';
import { normalizeText } from '../../../model/common/textSearch';
import type { MoneyEntry } from '../../../model/money/moneyEntry';
import { getPayoutIncomeId } from '../../../model/settlement/generatedIds';
import type { Show } from '../../../model/shows/show';
import type { AnswerInput } from './AnswerInput';

/** A null `filterName` matches every name. */
export function matchesName(
  name: string | null | undefined,
  filterName: string | null,
): boolean {
  return (
    filterName === null ||
    normalizeText(name ?? '') === normalizeText(filterName)
  );
}

/** Returns whether the question's person leads `show`, booked it as its client, or is confirmed on it. */
function hasMusician({ question, tables }: AnswerInput, show: Show): boolean {
  const memberNames = tables.lineupMember
    .listByShow(show.id)
    .filter(member => member.status === 'confirmed')
    .map(member => member.name);
  return [show.ownerName, show.clientName, ...memberNames].some(name =>
    matchesName(name, question.musicianName),
  );
}

/** Returns who received an expense or paid for a show. Other income names no payer. */
function findCounterpartyName(
  { tables, userId }: AnswerInput,
  entry: MoneyEntry,
): string | null | undefined {
  if (entry.category !== 'show' || entry.showId === null) {
    return entry.payeeName;
  }
  // Show income that the user recorded by hand, such as an advance, counts toward their payout.
  const payouts = tables.payout
    .listByShow(entry.showId)
    .filter(payout => payout.payeeUserId === userId);
  const payout =
    payouts.find(({ id }) => getPayoutIncomeId(id) === entry.id) ?? payouts[0];
  return payout?.payerName ?? tables.show.getById(entry.showId)?.clientName;
}

function matchesMusician(input: AnswerInput, entry: MoneyEntry): boolean {
  const { musicianName, musicianRole } = input.question;
  if (musicianName === null) {
    return true;
  }
  if (musicianRole === 'counterparty') {
    return matchesName(findCounterpartyName(input, entry), musicianName);
  }
  const show = input.tables.show.getById(entry.showId);
  return show !== undefined && hasMusician(input, show);
}

export function listMatchingEntries(input: AnswerInput): MoneyEntry[] {
  const { question, tables } = input;
  return tables.moneyEntry
    .listAll()
    .filter(
      entry =>
        isInRange(entry.date, question) &&
        (question.category === null || entry.category === question.category) &&
        matchesName(entry.venueName, question.venueName) &&
        matchesMusician(input, entry),
    );
}

export function filterShows(
  input: AnswerInput,
  shows: readonly Show[],
): Show[] {
  const { question } = input;
  return shows.filter(
    show =>
      isInRange(show.date, question) &&
      matchesName(show.venueName, question.venueName) &&
      hasMusician(input, show),
  );
}
