import { addMinutesToClockTime, type ClockTime } from '../../common/clockTime';
import type { PlannedItem } from '../../shows/showPlan';
import type { Sentence } from '../Sentence';
import { isExactReading, resolveAfter, resolveBefore } from './clockReading';
import { readDurationMinutes } from './readDuration';
import { labelTimes, type LabeledTime, type TimeLabel } from './timeLabels';
import { resolveByTimeOfDay, type TimeOfDay } from './timeOfDay';
import {
  CONFIDENCE,
  findTimePhrases,
  getConfidence,
  type TimePhrase,
} from './timePhrases';

export interface Schedule {
  setStart: ClockTime | null;
  setEnd: ClockTime | null;
  itineraryItems: PlannedItem[];
}

const NEXT_SET_PATTERN = /^(?:,? (?:and|then)|,| ?[&+/]) ?/;
const PROGRAM_LEAD_MINUTES = 6 * 60;

function findByKind(
  times: LabeledTime[],
  kind: TimeLabel['kind'],
): LabeledTime | undefined {
  return times.find(({ label }) => label?.kind === kind);
}

function chooseSetTime(
  sentence: Sentence,
  times: LabeledTime[],
): LabeledTime | undefined {
  const unlabeledTimes = times.filter(({ label }) => label === null);
  const confidences = unlabeledTimes.map(({ phrase }) =>
    getConfidence(sentence, phrase),
  );
  const findByConfidence = (confidence: number): LabeledTime | undefined =>
    unlabeledTimes[confidences.indexOf(confidence)];
  return (
    findByKind(times, 'ownSet') ??
    findByKind(times, 'event') ??
    findByConfidence(CONFIDENCE.range) ??
    findByConfidence(CONFIDENCE.clockTime) ??
    findByConfidence(CONFIDENCE.bareNumber) ??
    findByKind(times, 'program') ??
    findByConfidence(CONFIDENCE.mayBeName)
  );
}

/** Returns the last of the ranges that follow `first` in a list: "7-8:30 and 9-10:30". */
function findLastSet(
  sentence: Sentence,
  times: LabeledTime[],
  first: TimePhrase,
): TimePhrase {
  let last = first;
  for (const { phrase } of times) {
    const separator = sentence.matchAfter(last, NEXT_SET_PATTERN);
    if (last.to && phrase.to && separator?.end === phrase.start) {
      last = phrase;
    }
  }
  return last;
}

function readSet(
  sentence: Sentence,
  times: LabeledTime[],
  { phrase, span }: LabeledTime,
  timeOfDay: TimeOfDay,
): { setStart: ClockTime; setEnd: ClockTime | null } {
  const lastSet = findLastSet(sentence, times, phrase);
  const endTime = lastSet.to ? undefined : findByKind(times, 'setEnd');
  const end = lastSet.to ?? endTime?.phrase.from;
  sentence.consumeSpan(span);
  sentence.consumeSpan(
    endTime?.span ?? { start: phrase.start, end: lastSet.end },
  );

  const setStart =
    end && isExactReading(end)
      ? resolveBefore(phrase.from, end.am)
      : resolveByTimeOfDay(phrase.from, timeOfDay);
  if (end) {
    return { setStart, setEnd: resolveAfter(end, setStart) };
  }
  const minutes = readDurationMinutes(sentence);
  return {
    setStart,
    setEnd: minutes ? addMinutesToClockTime(setStart, minutes) : null,
  };
}

function resolveItemTime(
  { from }: TimePhrase,
  kind: TimeLabel['kind'],
  setStart: ClockTime,
): ClockTime {
  if (kind === 'beforeSet') {
    return resolveBefore(from, setStart);
  }
  const leadMinutes = kind === 'program' ? PROGRAM_LEAD_MINUTES : 0;
  return resolveAfter(from, addMinutesToClockTime(setStart, -leadMinutes));
}

/** Takes the times of the set from `sentence`, and the labeled times around it as an itinerary. */
export function readSchedule(
  sentence: Sentence,
  timeOfDay: TimeOfDay,
): Schedule {
  const times = labelTimes(sentence, findTimePhrases(sentence));
  const setTime = chooseSetTime(sentence, times);
  const { setStart, setEnd } = setTime
    ? readSet(sentence, times, setTime, timeOfDay)
    : { setStart: null, setEnd: null };

  const itineraryItems: PlannedItem[] = [];
  for (const { phrase, label, span } of times.filter(
    time => time !== setTime,
  )) {
    if (label && 'title' in label) {
      sentence.consumeSpan(span);
      itineraryItems.push({
        label: label.title,
        time: setStart
          ? resolveItemTime(phrase, label.kind, setStart)
          : resolveByTimeOfDay(phrase.from, timeOfDay),
      });
    } else if (getConfidence(sentence, phrase) >= CONFIDENCE.clockTime) {
      sentence.skipSpan(phrase);
    }
  }
  return { setStart, setEnd, itineraryItems };
}
