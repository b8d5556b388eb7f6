import { formatCents } from '../../../formatters/money';
import { formatShowDate } from '../../../formatters/shows';
import { formatCount } from '../../../formatters/text';
import type { Tense } from '../../../model/assistant/assistantQuery';
import type {
  Answer,
  AnswerLink,
} from '../../../model/assistant/assistantReply';
import type { Show } from '../../../model/shows/show';
import {
  compareShowStarts,
  createUpcomingPredicate,
} from '../../../model/shows/showTimes';
import {
  getUserPayCents,
  listCommittedShows,
  listUpcomingShows,
  listUserShows,
} from '../../../model/shows/userShows';
import type { AnswerInput } from './AnswerInput';
import { filterShows } from './recordFilters';
import { restateQuestion, restateTotal } from './restateQuestion';

function buildShowLinks(shows: readonly Show[]): AnswerLink[] {
  return shows.map(({ id }) => ({ type: 'show', id }));
}

/** "What do I have this month" includes the shows of that month that are over. */
function getScope({ question: { tense, from, to } }: AnswerInput): Tense {
  return tense === 'future' && (from !== null || to !== null)
    ? 'unstated'
    : tense;
}

function summarizeShows(
  input: AnswerInput,
  candidates: readonly Show[],
): Answer {
  const { question, now } = input;
  const shows = filterShows(input, candidates).sort(compareShowStarts);
  const isUpcoming = createUpcomingPredicate(now);
  const upcomingShows = shows.filter(isUpcoming);
  const pastShows = shows.filter(show => !isUpcoming(show)).reverse();
  const { title, countedShows, notes } = {
    past: {
      title: restateTotal('Shows played', question),
      countedShows: pastShows,
      notes:
        upcomingShows.length > 0
          ? [`Plus ${upcomingShows.length} coming up.`]
          : [],
    },
    future: {
      title: restateQuestion('Upcoming shows', question),
      countedShows: upcomingShows,
      notes: [],
    },
    unstated: {
      title: restateTotal('Shows', question),
      countedShows: [...upcomingShows, ...pastShows],
      notes:
        pastShows.length > 0 && upcomingShows.length > 0
          ? [
              `${pastShows.length} played and ${upcomingShows.length} coming up.`,
            ]
          : [],
    },
  }[getScope(input)];
  return {
    title,
    figure: formatCount(countedShows.length, 'show'),
    notes,
    links: buildShowLinks(countedShows),
  };
}

/** Drafts and unanswered invitations are not counted. */
export function answerShowCount(input: AnswerInput): Answer {
  return summarizeShows(input, listCommittedShows(input.tables, input.userId));
}

/** Drafts and unanswered invitations are listed, as on the calendar. Their rows mark them. */
export function answerShowList(input: AnswerInput): Answer {
  return summarizeShows(
    input,
    listUserShows(input.tables, input.userId).filter(
      show => show.status !== 'cancelled',
    ),
  );
}

export function answerNextShow(input: AnswerInput): Answer {
  const { question, tables, userId, now, today } = input;
  const shows = filterShows(
    input,
    listUpcomingShows(tables, userId, now),
  ).slice(0, 1);
  return {
    title: restateQuestion('Next show', question),
    figure: shows[0] ? formatShowDate(shows[0].date, today) : 'Nothing booked',
    notes: [],
    links: buildShowLinks(shows),
  };
}

export function answerAverageFee(input: AnswerInput): Answer {
  const { question, tables, userId } = input;
  const getPayCents = (show: Show): number =>
    getUserPayCents(tables.lineupMember, show, userId) ?? 0;
  const shows = filterShows(input, listCommittedShows(tables, userId)).filter(
    show => getPayCents(show) > 0,
  );
  const title = restateTotal('Average fee', question);
  if (shows.length === 0) {
    return { title, figure: 'No shows with a fee', notes: [], links: [] };
  }
  const totalCents = shows.reduce(
    (cents, show) => cents + getPayCents(show),
    0,
  );
  return {
    title,
    figure: formatCents(Math.round(totalCents / shows.length)),
    notes: [
      `From ${formatCount(shows.length, 'show')} with agreed pay, played or booked, before tips and expenses.`,
    ],
    links: buildShowLinks(shows.sort(compareShowStarts).reverse()),
  };
}
