import type { Metric } from '../../../model/assistant/assistantQuery';
import type { Answer } from '../../../model/assistant/assistantReply';
import type { RecordType } from '../../../model/sync/recordTypes';
import type { AnswerInput } from './AnswerInput';
import { answerOwedByUser, answerOwedToUser } from './balanceAnswers';
import { answerMileage, answerRanking, answerTotal } from './entryAnswers';
import {
  answerAverageFee,
  answerNextShow,
  answerShowCount,
  answerShowList,
} from './showAnswers';
import { answerTaxEstimate } from './taxAnswer';

const SHOW_TYPES: RecordType[] = ['show', 'lineupMember'];
/** The records that connect a musician to the user's shows and money. */
export const MUSICIAN_TYPES: RecordType[] = [...SHOW_TYPES, 'payout'];

interface Answerer {
  recordTypes: RecordType[];
  /** True if entries dated outside the question's range can affect the answer. */
  needsAllEntries?: boolean;
  buildAnswer(input: AnswerInput): Answer;
}

export const ANSWERERS: Record<Metric, Answerer> = {
  income: { recordTypes: ['moneyEntry'], buildAnswer: answerTotal },
  expenses: { recordTypes: ['moneyEntry'], buildAnswer: answerTotal },
  net: { recordTypes: ['moneyEntry'], buildAnswer: answerTotal },
  topVenue: { recordTypes: ['moneyEntry'], buildAnswer: answerRanking },
  topMonth: { recordTypes: ['moneyEntry'], buildAnswer: answerRanking },
  mileage: { recordTypes: ['moneyEntry'], buildAnswer: answerMileage },
  owedToUser: {
    recordTypes: [...MUSICIAN_TYPES, 'moneyEntry'],
    needsAllEntries: true,
    buildAnswer: answerOwedToUser,
  },
  owedByUser: {
    recordTypes: ['payout', 'show'],
    buildAnswer: answerOwedByUser,
  },
  showCount: { recordTypes: SHOW_TYPES, buildAnswer: answerShowCount },
  showList: { recordTypes: SHOW_TYPES, buildAnswer: answerShowList },
  nextShow: { recordTypes: SHOW_TYPES, buildAnswer: answerNextShow },
  averageFee: { recordTypes: SHOW_TYPES, buildAnswer: answerAverageFee },
  taxEstimate: {
    recordTypes: ['moneyEntry', 'taxSettings', 'taxPayment'],
    needsAllEntries: true,
    buildAnswer: answerTaxEstimate,
  },
};
