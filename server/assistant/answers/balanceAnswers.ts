import { formatMediumDate } from '../../../formatters/dates';
import { formatCents } from '../../../formatters/money';
import { joinDetails } from '../../../formatters/text';
import { isInRange } from '../../../model/assistant/assistantQuery';
import type { Answer } from '../../../model/assistant/assistantReply';
import type { IsoDate } from '../../../model/common/isoDate';
import { sumAmounts } from '../../../model/money/amounts';
import { listOwedByUser } from '../../../model/payouts/payables';
import { listOwedToUser } from '../../../model/payouts/receivables';
import type { AnswerInput } from './AnswerInput';
import { matchesName } from './recordFilters';
import { restateQuestion } from './restateQuestion';

interface Debt {
  id: string;
  counterpartyName: string | null;
  venueName: string | null | undefined;
  description: string;
  date: IsoDate;
  amountCents: number;
}

function summarizeDebts(
  { question }: AnswerInput,
  debts: Debt[],
  screen: 'OwedToYou' | 'YouOwe',
): Omit<Answer, 'title'> {
  const matches = debts.filter(
    debt =>
      isInRange(debt.date, question) &&
      matchesName(debt.venueName, question.venueName) &&
      matchesName(debt.counterpartyName, question.musicianName),
  );
  return {
    figure: formatCents(sumAmounts(matches)),
    notes: [],
    links: matches.map(
      ({ id, counterpartyName, description, date, amountCents }) => ({
        type: 'screen',
        id,
        title: counterpartyName || description || 'Unpaid income',
        subtitle: joinDetails(
          counterpartyName && description !== counterpartyName && description,
          formatMediumDate(date),
        ),
        amountCents,
        target: { screen },
      }),
    ),
  };
}

export function answerOwedToUser(input: AnswerInput): Answer {
  const { question, tables, userId } = input;
  const debts = listOwedToUser(tables, userId).map(receivable => ({
    ...receivable,
    counterpartyName: receivable.payerName,
    venueName: (
      tables.moneyEntry.getById(receivable.id) ??
      tables.show.getById(receivable.showId)
    )?.venueName,
  }));
  return {
    title: restateQuestion('Owed to you', question, 'by'),
    ...summarizeDebts(input, debts, 'OwedToYou'),
  };
}

export function answerOwedByUser(input: AnswerInput): Answer {
  const { question, tables, userId } = input;
  const debts = listOwedByUser(tables, userId).map(payout => ({
    ...payout,
    counterpartyName: payout.payeeName,
    venueName: tables.show.getById(payout.showId)?.venueName,
    description: payout.showName,
    date: payout.showDate,
  }));
  return {
    title: restateQuestion('Owed by you', question, 'to'),
    ...summarizeDebts(input, debts, 'YouOwe'),
  };
}
