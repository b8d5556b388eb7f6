import type { Tag } from '../words/tokens';
import {
  AMOUNT_TAGS,
  NAME_TAGS,
  PAYMENT_TAGS,
  SHOW_TAGS,
  type MetricRule,
} from './MetricRule';

const BALANCE_TAGS: Tag[] = [
  ...AMOUNT_TAGS,
  ...NAME_TAGS,
  ...SHOW_TAGS,
  ...PAYMENT_TAGS,
  'OWE',
  'OWED',
  'DEBT',
  'UNPAID',
  'PAYOUT',
  'INVOICE',
  'BAND',
  'WHO',
  'NOT',
  'SHOULD',
];

/** A question that does not say who owes whom is about money owed to the user. */
export const BALANCE_RULES: MetricRule[] = [
  {
    metric: 'owedToUser',
    patterns: [
      /OWED? (to )?me\b/, // who owes me
      /\bi (am )?(still |currently )?OWED\b/, // what am I owed
      /(NOT|SHOULD|UNPAID)[a-z ]*PAY_ME/, // who hasn't paid me
    ],
    acceptedTags: [...BALANCE_TAGS, 'PLACE', 'FEE'],
  },
  {
    metric: 'owedByUser',
    patterns: [
      /\bi [a-z ]*OWE\b|DEBT/, // what do I owe
      /^OWE [a-z ]*(PERSON|BAND|WHO)/, // owe Dana?
      /(OWED|UNPAID)[a-z ]* (by|on|from|for) me\b/, // who is waiting on me
      /(OWED?|UNPAID.*) to [a-z ]*(PERSON|BAND)/, // due to the band
      /(PERSON|BAND|WHO)[a-z ]*OWED/, // what is Dana owed
      /(PERSON|BAND|WHO)[a-z ]*(NOT |SHOULD |UNPAID to )?GET_PAID/, // has Dana been paid
      /(PERSON|WHO)[a-z ]*UNPAID([a-z ]*(MONEY|PAY)( from me)?)?$/, // is Dana waiting on money
      /(\bi [a-z ]*(NOT|SHOULD)|(NOT|SHOULD) i) [a-z ]*PAY(OUT)?\b/, // who haven't I paid
      /^(HOW_MUCH|WHO|BAND|[a-z ])*(SHOULD|needs?) PAY(OUT)?\b/, // who needs paying
      /^(did|have|am) i (UNPAID )?[a-z ]*PAY\b.*(PERSON|BAND|WHO)/, // did I pay Dana
      /^(is|are) .*(PERSON|BAND|WHO)[a-z ]*PAY\b/, // is the band paid
      /my (UNPAID|INVOICE) with PERSON/, // my tab with Dana
      /^(?=.*(UNPAID|OWED|NOT)).*(BAND|PAYOUT|EXPENSE_CATEGORY)/, // pending payouts
    ],
    acceptedTags: [...BALANCE_TAGS, 'EXPENSE_CATEGORY'],
  },
  {
    metric: 'owedToUser',
    patterns: [
      /OWE|UNPAID/,
      /(NOT|SHOULD)[a-z ]*(PAY\b|GET_PAID)/, // which venues haven't paid
      /NOT[a-z ]*EARN/, // money I haven't received
      /^(did|has|have) [a-z ]*(VENUE|PLACE|PERSON|WHO) [a-z ]*PAY/, // did Blue Room pay
      /^(did|have) i [a-z ]*GET_PAID/, // have I been paid
    ],
    acceptedTags: [...BALANCE_TAGS, 'PLACE', 'FEE', 'EARN'],
  },
];
