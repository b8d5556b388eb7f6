import { getLocalIsoDate, type IsoDate } from '../common/isoDate';
import { readDate } from './dates/readDate';
import { listUnparsedParts } from './listUnparsedParts';
import { readMusicians, type NamedMusician } from './names/readMusicians';
import { readUnmarkedVenue } from './names/readUnmarkedVenue';
import { readVenue } from './names/readVenue';
import { readBareFee, readPay, type Pay } from './readPay';
import { Sentence } from './Sentence';
import { skipIrrelevantPhrases } from './skipIrrelevantPhrases';
import { readSchedule, type Schedule } from './times/readSchedule';
import { findTimeOfDay } from './times/timeOfDay';

export const MAX_SENTENCE_LENGTH = 2_000;

export interface ParsedShow extends Schedule, Pay {
  date: IsoDate | null;
  venueName: string | null;
  musicianNames: string[];
  /** The people of `musicianNames`, with their instruments. */
  musicians: NamedMusician[];
  unparsedParts: string[];
  /** Set when the text was refused unread. */
  error: 'tooLong' | null;
}

const TOO_LONG_RESULT: ParsedShow = {
  date: null,
  setStart: null,
  setEnd: null,
  itineraryItems: [],
  venueName: null,
  musicianNames: [],
  musicians: [],
  feeCents: null,
  playerPayCents: null,
  unparsedParts: [],
  error: 'tooLong',
};

/**
 * Reads a show from shorthand or a pasted booking message. Relative dates count from the local
 * date of `now`. The rules run from the most distinctive kind of phrase to the least, and each
 * sees only the text that the earlier ones left.
 */
export function parseShowSentence(text: string, now: Date): ParsedShow {
  if (text.length > MAX_SENTENCE_LENGTH) {
    return TOO_LONG_RESULT;
  }
  const sentence = new Sentence(text);
  skipIrrelevantPhrases(sentence);
  const { feeCents, playerPayCents } = readPay(sentence);
  const date = readDate(sentence, getLocalIsoDate(now));
  const schedule = readSchedule(sentence, findTimeOfDay(text, date));
  // Without a date or a time, leftover words and numbers are no evidence of a venue or a fee.
  const isScheduled = date !== null || schedule.setStart !== null;
  const statedFeeCents =
    feeCents ?? (isScheduled ? readBareFee(sentence) : null);
  const markedVenueName = readVenue(sentence);
  const musicians = readMusicians(sentence, markedVenueName !== null);
  const venueName =
    markedVenueName ?? (isScheduled ? readUnmarkedVenue(sentence) : null);

  return {
    date,
    ...schedule,
    venueName,
    musicianNames: musicians.map(({ name }) => name),
    musicians,
    // With no players named, "$150 each" is what the user earns.
    feeCents:
      statedFeeCents ?? (musicians.length === 0 ? playerPayCents : null),
    playerPayCents,
    unparsedParts: listUnparsedParts(sentence),
    error: null,
  };
}
