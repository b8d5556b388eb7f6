import { MAX_QUESTION_LENGTH } from '../../model/assistant/assistantQuery';
import type { AssistantReply } from '../../model/assistant/assistantReply';
import { interpretQuestion } from '../../model/assistant/interpretQuestion';
import { getZonedIsoDate } from '../../model/common/zonedTime';
import type { RecordType } from '../../model/sync/recordTypes';
import type { ServerContext } from '../ServerContext';
import { ANSWERERS, MUSICIAN_TYPES } from './answers/answerers';
import { describeRefusal } from './describeRefusal';
import { readNames, readTables } from './readUserRecords';

const MAX_LINK_COUNT = 200;
const DIRECTORY_TYPES: RecordType[] = ['venue', 'contact', 'musician'];
const NAME_TYPES: RecordType[] = [
  ...DIRECTORY_TYPES,
  ...MUSICIAN_TYPES,
  'moneyEntry',
];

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
  const directoryNames = await readNames(database, userId, DIRECTORY_TYPES);
  let question = interpretQuestion(text, { today, ...directoryNames });
  // The directory lacks other leaders' players and deleted or imported venues, and finding those scans
  // every record. A first name may belong to one of those players too.
  if ('reason' in question || question.musicianName !== null) {
    const names = await readNames(database, userId, NAME_TYPES);
    question = interpretQuestion(text, { today, ...names });
    if ('reason' in question) {
      return {
        status: 'refused',
        ...describeRefusal(question, [
          ...names.venueNames,
          ...names.musicianNames,
        ]),
      };
    }
  }

  const { recordTypes, needsAllEntries, buildAnswer } =
    ANSWERERS[question.metric];
  const tables = await readTables(
    database,
    userId,
    question.musicianName === null
      ? recordTypes
      : [...recordTypes, ...MUSICIAN_TYPES],
    needsAllEntries ? { from: null, to: null } : question,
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
