import {
  AMOUNT_TAGS,
  NAME_TAGS,
  SHOW_TAGS,
  type MetricRule,
} from './MetricRule';

export const TAX_RULES: MetricRule[] = [
  {
    metric: 'taxEstimate',
    patterns: [
      /\bTAX\b/,
      /HOW_MUCH.*SHOULD[a-z ]*TAX_DETAIL/, // how much should I set aside
      /PERIOD estimate|estimate for PERIOD/, // my Q2 estimate
    ],
    acceptedTags: [
      ...AMOUNT_TAGS,
      'TAX',
      'TAX_DETAIL',
      'DEBT',
      'OWE',
      'OWED',
      'PAY',
      'SHOULD',
      'WILL',
      'NEXT',
      'UPCOMING',
      'EARN',
      'NET',
    ],
  },
  {
    metric: 'mileage',
    patterns: [/MILES/],
    acceptedTags: [
      ...NAME_TAGS,
      ...SHOW_TAGS,
      'MILES',
      'MILEAGE_DETAIL',
      'COUNT',
      'HOW_MUCH',
      'TOTAL',
      'EXPENSE_CATEGORY',
    ],
  },
];
