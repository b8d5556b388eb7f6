import type { Tag } from '../words/tokens';
import {
  AMOUNT_TAGS,
  NAME_TAGS,
  PAYMENT_TAGS,
  SHOW_TAGS,
  type MetricRule,
} from './MetricRule';

const EARNING_TAGS: Tag[] = [
  ...AMOUNT_TAGS,
  ...SHOW_TAGS,
  ...PAYMENT_TAGS,
  'EARN',
  'FEE',
];
const RANKING_TAGS: Tag[] = [...EARNING_TAGS, 'TOP', 'NET', 'INCOME_CATEGORY'];

export const MONEY_RULES: MetricRule[] = [
  {
    metric: 'topMonth',
    patterns: [
      /(TOP.*|record )MONTH|MONTH.*TOP/,
      /WHEN.*EARN.*TOP/, // when did I earn the most
    ],
    acceptedTags: [...RANKING_TAGS, ...NAME_TAGS, 'MONTH', 'WHEN'],
  },
  {
    metric: 'topVenue',
    patterns: [
      /TOP.*PLACE|(PLACE|WHERE).*TOP/,
      /WHO.*(PAY.*TOP|TOP.*PAY)/, // who pays best
    ],
    acceptedTags: [...RANKING_TAGS, 'PERSON', 'PLACE', 'WHERE', 'WHO'],
  },
  {
    metric: 'averageFee',
    patterns: [
      /AVERAGE|PER_SHOW/,
      /does (VENUE|a SHOW) (PAY|PAY_ME)$/, // what does Blue Room pay
      /do i (EARN|GET_PAID|RATE|get) [a-z ]*\ba SHOW/, // what do I get for a gig
      /my (RATE|FEE) (at|for|with) (VENUE|PERSON)$/, // my rate at Blue Room
    ],
    acceptedTags: [
      ...EARNING_TAGS,
      ...NAME_TAGS,
      'AVERAGE',
      'PER_SHOW',
      'RATE',
      'PAYOUT',
      'INCOME_CATEGORY',
    ],
  },
  {
    metric: 'net',
    patterns: [/NET/],
    acceptedTags: [...EARNING_TAGS, ...NAME_TAGS, 'NET'],
  },
  {
    metric: 'expenses',
    patterns: [
      /SPEND|EXPENSE_CATEGORY|PAYOUT/,
      /\bi (have )?PAY\b/, // what did I pay in May
      /(PAY|went to) [a-z ]*(PERSON|BAND)/, // paid to Dana
      /^(?!.*(SHOW|get|got)).*FEE/, // "fees last year", unlike "gig fees"
    ],
    acceptedTags: [
      ...AMOUNT_TAGS,
      ...NAME_TAGS,
      ...SHOW_TAGS,
      'SPEND',
      'EXPENSE_CATEGORY',
      'PAY',
      'PAYOUT',
      'FEE',
      'BAND',
      'WHERE',
    ],
  },
  {
    metric: 'income',
    patterns: [
      /EARN|INCOME_CATEGORY|PAY_ME|GET_PAID|FEE/,
      /(VENUE|PERSON|SHOW|TOTAL|my) PAY\b|PAY from/, // gig pay
      /(HOW_MUCH|MONEY|what).* (get|got|gotten)\b/, // how much did I get
      /(HOW_MUCH|TOTAL|MONEY).* (from|at) (VENUE|PERSON|SHOW|PLAY)/, // total from Blue Room
      /(SHOW|VENUE) MONEY|VENUE TOTAL/, // gig money
    ],
    acceptedTags: [...EARNING_TAGS, ...NAME_TAGS, 'INCOME_CATEGORY'],
  },
];
