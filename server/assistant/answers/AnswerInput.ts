import type { Question } from '../../../model/assistant/assistantQuery';
import type { IsoDate } from '../../../model/common/isoDate';
import type { RecordTables } from '../../../model/sync/RecordTable';

export interface AnswerInput {
  question: Question;
  tables: RecordTables;
  userId: string;
  /** Epoch milliseconds. */
  now: number;
  today: IsoDate;
}
