import {
  MAX_QUESTION_LENGTH,
  type Metric,
} from '../../model/assistant/assistantQuery';
import type {
  Answer,
  AssistantReply,
} from '../../model/assistant/assistantReply';
import { interpretQuestion } from '../../model/assistant/interpretQuestion';
import { getZonedIsoDate } from '../../model/common/zonedTime';
import type { RecordType } from '../../model/sync/recordTypes';
import type { ServerContext } from '../ServerContext';
import type { AnswerInput } from './answers/AnswerInput';
import { answerOwedByUser, answerOwedToUser } from './answers/balanceAnswers';
import {
  answerMileage,
  answerRanking,
  answerTotal,
} from './answers/entryAnswers';
import {
  answerAverageFee,
  answerNextShow,
  answerShowCount,
  answerShowList,
} from './answers/showAnswers';
import { answerTaxEstimate } from './answers/taxAnswer';
import { describeRefusal } from './describeRefusal';
import { readNames, readTables } from './readUserRecords';

const MAX_LINK_COUNT = 200;
const SHOW_TYPES: RecordType[] = ['show', 'lineupMember'];
/** The records that connect a musician to the user's shows and money. */
const MUSICIAN_TYPES: RecordType[] = [...SHOW_TYPES, 'payout'];

interface Answerer {
  recordTypes: RecordType[];
  buildAnswer(input: AnswerInput): Answer;
}

const ANSWERERS: Record<Metric, Answerer> = {
  income: { recordTypes: ['moneyEntry'], buildAnswer: answerTotal },
  expenses: { recordTypes: ['moneyEntry'], buildAnswer: answerTotal },
  net: { recordTypes: ['moneyEntry'], buildAnswer: answerTotal },
  topVenue: { recordTypes: ['moneyEntry'], buildAnswer: answerRanking },
  topMonth: { recordTypes: ['moneyEntry'], buildAnswer: answerRanking },
  mileage: { recordTypes: ['moneyEntry'], buildAnswer: answerMileage },
  owedToUser: {
    recordTypes: [...MUSICIAN_TYPES, 'moneyEntry'],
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
    buildAnswer: answerTaxEstimate,
  },
};

export async function answerQuestion(
  { database, getNow }: ServerContext,
  userId: string,
  text: string,
  timeZone: string,
): Promise<AssistantReply> {
  if (text.length > MAX_QUESTION_LENGTH) {
    return { status: 'refused', ...describeRefusal({ reason: 'tooLong' }, []) };
  }
  const now = getNow();
  const today = getZonedIsoDate(now, timeZone);
  const { venueNames, musicianNames } = await readNames(database, userId);
  const question = interpretQuestion(text, {
    today,
    venueNames,
    musicianNames,
  });
  if ('reason' in question) {
    return {
      status: 'refused',
      ...describeRefusal(question, [...venueNames, ...musicianNames]),
    };
  }

  const { recordTypes, buildAnswer } = ANSWERERS[question.metric];
  const tables = await readTables(
    database,
    userId,
    question.musicianName === null
      ? recordTypes
      : [...recordTypes, ...MUSICIAN_TYPES],
  );
  const { links, ...answer } = buildAnswer({
    question,
    tables,
    userId,
    now,
    today,
  });
  return {
    status: 'answered',
    ...answer,
    links: links.slice(0, MAX_LINK_COUNT),
    omittedLinkCount: Math.max(0, links.length - MAX_LINK_COUNT),
  };
}
