import {
  formatFullDate,
  formatMediumDate,
  formatMonth,
} from '../../../formatters/dates';
import type {
  DateRange,
  Question,
} from '../../../model/assistant/assistantQuery';
import {
  getEnclosingPeriod,
  type Unit,
} from '../../../model/assistant/periods/calendarUnits';
import { getIsoMonth, getIsoYear } from '../../../model/common/isoDate';

function describeRange({ from, to }: DateRange): string | null {
  if (from === null) {
    return to && `up to ${formatMediumDate(to)}`;
  }
  if (to === null) {
    return `from ${formatMediumDate(from)} on`;
  }
  const isWholeUnit = (unit: Unit): boolean => {
    const period = getEnclosingPeriod(from, unit);
    return period.from === from && period.to === to;
  };
  if (isWholeUnit('year')) {
    return `in ${getIsoYear(from)}`;
  }
  if (isWholeUnit('month')) {
    return `in ${formatMonth(getIsoMonth(from))}`;
  }
  return from === to
    ? `on ${formatFullDate(from)}`
    : `from ${formatMediumDate(from)} to ${formatMediumDate(to)}`;
}

/** Returns `subject` followed by every filter of `question`: "Tips at Blue Room in 2026". */
export function restateQuestion(
  subject: string,
  question: Question,
  musicianPreposition = 'with',
): string {
  const { musicianName, venueName } = question;
  return [
    subject,
    musicianName && `${musicianPreposition} ${musicianName}`,
    venueName && `at ${venueName}`,
    describeRange(question),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Like `restateQuestion`, and says when no period applies, because the Money screen starts on one year. */
export function restateTotal(
  subject: string,
  question: Question,
  musicianPreposition?: string,
): string {
  const title = restateQuestion(subject, question, musicianPreposition);
  return describeRange(question) === null ? `${title}, all time` : title;
}
