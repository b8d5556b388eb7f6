import { BAND_WALKTHROUGHS } from './bandWalkthroughs';
import { MONEY_WALKTHROUGHS } from './moneyWalkthroughs';
import { SHOW_WALKTHROUGHS } from './showWalkthroughs';
import type { Walkthrough } from './walkthrough';

export const WALKTHROUGHS: Walkthrough[] = [
  ...SHOW_WALKTHROUGHS,
  ...BAND_WALKTHROUGHS,
  ...MONEY_WALKTHROUGHS,
];
