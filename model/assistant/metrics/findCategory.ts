import { listDistinct } from '../../common/collections';
import type { Category } from '../../money/moneyEntry';
import type { Metric, Question } from '../assistantQuery';
import type { Tag, Token } from '../words/tokens';

/** These metrics cover one category, so naming it adds nothing: "miles of travel", "unpaid band pay". */
const IMPLICIT_CATEGORIES: Partial<Record<Metric, Category>> = {
  mileage: 'travel',
  owedByUser: 'band_pay',
  averageFee: 'show',
};

/** Returns the category of words whose meaning depends on the metric: "fees" are earned or paid. */
function inferCategory(
  tokens: readonly Token[],
  metric: Metric,
): Category | null {
  const hasTag = (...tags: Tag[]): boolean =>
    tokens.some(({ tag }) => tag !== null && tags.includes(tag));
  if (metric === 'expenses' && hasTag('BAND')) {
    return 'band_pay';
  }
  if (metric === 'expenses' && hasTag('FEE')) {
    return 'fees';
  }
  // "At the gig" and "gigs with Dana" say where the money was made, and include its tips.
  const isShowTheOccasion =
    hasTag('VENUE', 'PERSON') || tokens.some(({ text }) => text === 'at');
  const isShowTheSource =
    hasTag('FEE') || (hasTag('SHOW', 'PLAY') && !isShowTheOccasion);
  return metric === 'income' && isShowTheSource ? 'show' : null;
}

/** Returns undefined if `tokens` name several categories, or one that `metric` cannot be limited to. */
export function findCategory(
  tokens: readonly Token[],
  metric: Metric,
): Pick<Question, 'category' | 'categoryPart'> | undefined {
  const categories = listDistinct([
    IMPLICIT_CATEGORIES[metric],
    ...tokens.map(token => token.category),
  ]);
  if (categories.length > 1) {
    return undefined;
  }
  if (metric in IMPLICIT_CATEGORIES) {
    return { category: null, categoryPart: null };
  }
  return {
    category: categories[0] ?? inferCategory(tokens, metric),
    categoryPart: tokens.find(token => token.isCategoryPart)?.typedText ?? null,
  };
}
