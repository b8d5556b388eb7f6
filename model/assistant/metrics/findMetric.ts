import type { Metric } from '../assistantQuery';
import { joinText, type Token } from '../words/tokens';
import { BALANCE_RULES } from './balanceRules';
import { MONEY_RULES } from './moneyRules';
import { SHOW_RULES } from './showRules';
import { TAX_RULES } from './taxRules';
import {
  UNSUPPORTED_OUTLINE_PATTERNS,
  UNSUPPORTED_TEXT_PATTERNS,
} from './unsupportedPatterns';

/** The first rule that applies wins, so "what do I owe the IRS" is about tax. */
const RULES = [...TAX_RULES, ...BALANCE_RULES, ...SHOW_RULES, ...MONEY_RULES];

/** Sequences of tags that together mean another. */
const COMPOUNDS: [RegExp, string][] = [
  [/MINUS([a-z ]|MINUS|PAY|EARN)* SPEND([a-z ]* (MINUS|PAY)\b)?/, 'NET'], // after all my expenses
  [/NET of SPEND/, 'NET'],
  [/SHOULD PAYMENT_APP/, 'SHOULD PAY'], // need to Venmo
  [/(MILES|SPEND)(.*) for (my )?TAX\b/, '$1$2'], // mileage for my taxes
];

function buildOutline(tokens: readonly Token[]): string {
  return COMPOUNDS.reduce(
    (outline, [pattern, replacement]) => outline.replace(pattern, replacement),
    tokens.map(({ tag, text }) => (tag === 'FILLER' ? text : tag)).join(' '),
  );
}

/** Returns the metric that the fully tagged `tokens` ask for, or undefined. */
export function findMetric(tokens: readonly Token[]): Metric | undefined {
  const text = joinText(tokens);
  const outline = buildOutline(tokens);
  if (
    UNSUPPORTED_TEXT_PATTERNS.some(pattern => pattern.test(text)) ||
    UNSUPPORTED_OUTLINE_PATTERNS.some(pattern => pattern.test(outline))
  ) {
    return undefined;
  }
  const tags = outline.match(/[A-Z_]+/g) ?? [];
  return RULES.find(
    ({ patterns, acceptedTags }) =>
      patterns.some(pattern => pattern.test(outline)) &&
      tags.every(tag => ['PERIOD', ...acceptedTags].includes(tag)),
  )?.metric;
}
