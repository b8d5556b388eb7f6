import type { Metric } from '../assistantQuery';
import type { Tag } from '../words/tokens';

export interface MetricRule {
  metric: Metric;
  /**
   * One of these must match the question's outline: its tags in capitals, and its filler words as they are.
   * "do I still owe Dana" is `do i still OWE PERSON`, and `[a-z ]*` skips filler words.
   */
  patterns: RegExp[];
  /** A question with any other tag but PERIOD asks for something that the metric does not give. */
  acceptedTags: readonly Tag[];
}

export const AMOUNT_TAGS: Tag[] = ['HOW_MUCH', 'TOTAL', 'MONEY'];
export const NAME_TAGS: Tag[] = ['VENUE', 'PERSON'];
export const SHOW_TAGS: Tag[] = ['SHOW', 'PLAY'];
export const PAYMENT_TAGS: Tag[] = ['PAY', 'PAY_ME', 'GET_PAID'];
