import { MONEY_WALKTHROUGHS } from './moneyWalkthroughs';
import { SHOW_WALKTHROUGHS } from './showWalkthroughs';
import type { Walkthrough } from './walkthrough';

export const WALKTHROUGHS: Walkthrough[] = [
  ...SHOW_WALKTHROUGHS,
  ...MONEY_WALKTHROUGHS,
];
