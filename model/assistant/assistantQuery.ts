import type { IsoDate } from '../common/isoDate';
import type { Category } from '../money/moneyEntry';

export const MAX_QUESTION_LENGTH = 2_000;

export type Metric =
  | 'income'
  | 'expenses'
  | 'net'
  | 'owedToUser'
  | 'owedByUser'
  | 'showCount'
  | 'nextShow'
  | 'showList'
  | 'averageFee'
  | 'topVenue'
  | 'topMonth'
  | 'taxEstimate'
  | 'mileage';

export interface QuestionContext {
  today: IsoDate;
  venueNames: readonly string[];
  musicianNames: readonly string[];
}

/** Both ends are inclusive. A null end is open. */
export interface DateRange {
  from: IsoDate | null;
  to: IsoDate | null;
}

/** A null filter matches every record. */
export interface AssistantQuery extends DateRange {
  metric: Metric | 'unsupported';
  category: Category | null;
  venueName: string | null;
  musicianName: string | null;
}

/** Whether a question is about what has happened or what is to come. */
export type Tense = 'past' | 'future' | 'unstated';

/** A supported query, with the details of its wording that affect the answer. */
export interface Question extends AssistantQuery {
  metric: Metric;
  tense: Tense;
  /** `bandmate` for "with Dana", and `counterparty` for money from or to Dana. */
  musicianRole: 'bandmate' | 'counterparty';
  isAfterExpenses: boolean;
  /** The words, such as "gas", that name only a part of `category`. */
  categoryPart: string | null;
}

/** Why a question has no answer. `text` quotes the words that are responsible. */
export type Refusal =
  | { reason: 'tooLong' | 'unsupported' }
  | {
      reason: 'unknownVenue' | 'unknownPerson' | 'unknownName' | 'unknownWords';
      text: string;
    }
  | { reason: 'ambiguousName'; text: string; candidates: string[] };

export function isInRange(date: IsoDate, { from, to }: DateRange): boolean {
  return (from === null || date >= from) && (to === null || date <= to);
}
