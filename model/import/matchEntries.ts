import { groupItems } from '../common/collections';
import { DAY_MS } from '../common/isoDate';
import type { MoneyEntry, MoneyEntryFields } from '../money/moneyEntry';
import { getDateBounds } from './dateBounds';

const MAX_DAYS_EARLY = 3;
const MAX_DAYS_LATE = 4;
const MAX_DAYS_LATE_FOR_SHOW = 10;
const MAX_DAYS_LATE_FOR_UNPAID = 90;

interface IdentifiedRow {
  id: string;
  fields: MoneyEntryFields;
}

type AmountAndDate = Pick<MoneyEntryFields, 'kind' | 'amountCents' | 'date'>;

function getSignedCents({ kind, amountCents }: AmountAndDate): number {
  return kind === 'income' ? amountCents : -amountCents;
}

function getEpochDay({ date }: AmountAndDate): number {
  return Date.parse(date) / DAY_MS;
}

function getContentKey(fields: MoneyEntryFields): string {
  return `${fields.date} ${getSignedCents(fields)} ${fields.note}`;
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Pairs rows with entries in passes. A pass considers only what earlier passes left unpaired. */
class EntryMatcher {
  readonly entriesByRowId = new Map<string, MoneyEntry>();
  private readonly rows: Set<IdentifiedRow>;
  private readonly entries: Set<MoneyEntry>;

  constructor(rows: readonly IdentifiedRow[], entries: readonly MoneyEntry[]) {
    this.rows = new Set(rows);
    this.entries = new Set(entries);
  }

  matchByKey(
    getRowKey: (row: IdentifiedRow) => string,
    getEntryKey: (entry: MoneyEntry) => string,
  ): void {
    const entriesByKey = groupItems(this.entries, getEntryKey);
    for (const row of this.rows) {
      this.addMatch(row, entriesByKey.get(getRowKey(row))?.pop());
    }
  }

  /** Tries each of `dayOffsets`, the days from the entry to the row, for all rows before the next. */
  matchByDate(
    dayOffsets: number[],
    isEligible: (entry: MoneyEntry) => boolean,
  ): void {
    const entriesByAmount = groupItems(
      [...this.entries].filter(isEligible),
      getSignedCents,
    );
    const rowsByAmount = groupItems(this.rows, row =>
      getSignedCents(row.fields),
    );
    for (const [signedCents, entries] of entriesByAmount) {
      const entriesByDay = groupItems(entries, getEpochDay);
      const rowsByDay = groupItems(rowsByAmount.get(signedCents) ?? [], row =>
        getEpochDay(row.fields),
      );
      for (const dayOffset of dayOffsets) {
        rowsByDay.forEach((rows, day) => {
          const dayEntries = entriesByDay.get(day - dayOffset) ?? [];
          for (const row of rows.splice(0, dayEntries.length)) {
            this.addMatch(row, dayEntries.pop());
          }
        });
      }
    }
  }

  private addMatch(row: IdentifiedRow, entry: MoneyEntry | undefined): void {
    if (entry) {
      this.entriesByRowId.set(row.id, entry);
      this.rows.delete(row);
      this.entries.delete(entry);
    }
  }
}

/** Returns, by row id, the entry that already records each row's money. An entry matches one row at most. */
export function matchEntries(
  rows: readonly IdentifiedRow[],
  entries: readonly MoneyEntry[],
): Map<string, MoneyEntry> {
  const { firstDate, lastDate } = getDateBounds(rows.map(row => row.fields));
  // An imported entry outside this file's dates is from another period's statement.
  const isFromOtherPeriod = ({ importId, date }: MoneyEntry): boolean =>
    importId !== null && (date < firstDate || date > lastDate);
  // A bank posts a payment after the user logs it, so later rows are tried first.
  const nearbyOffsets = [
    ...listIntegers(0, MAX_DAYS_LATE),
    ...listIntegers(-MAX_DAYS_EARLY, -1).reverse(),
  ];

  const matcher = new EntryMatcher(rows, entries);
  matcher.matchByKey(
    row => row.id,
    entry => entry.id,
  );
  matcher.matchByKey(row => getContentKey(row.fields), getContentKey);
  matcher.matchByDate(nearbyOffsets, entry => !isFromOtherPeriod(entry));
  matcher.matchByDate(
    listIntegers(MAX_DAYS_LATE + 1, MAX_DAYS_LATE_FOR_SHOW),
    entry => entry.showId !== null && entry.importId === null,
  );
  matcher.matchByDate(
    listIntegers(MAX_DAYS_LATE + 1, MAX_DAYS_LATE_FOR_UNPAID),
    entry => entry.isAwaitingPayment,
  );
  return matcher.entriesByRowId;
}
