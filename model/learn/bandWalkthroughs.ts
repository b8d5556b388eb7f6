import { OPEN_SHOW_STEP } from './showWalkthroughs';
import type { Walkthrough, WalkthroughStep } from './walkthrough';

const OPEN_LINEUP_STEP: WalkthroughStep = {
  target: 'Manage lineup',
  instruction: 'Tap Manage next to Lineup.',
};

export const BAND_WALKTHROUGHS: Walkthrough[] = [
  {
    id: 'lineups',
    title: 'Book and pay a player',
    summary: 'Lineups and payouts',
    steps: [
      OPEN_SHOW_STEP,
      OPEN_LINEUP_STEP,
      { target: 'Add player', instruction: 'You need a bassist. Add one.' },
      { target: /^Sam Rivera/, instruction: 'Pick Sam from your contacts.' },
      { target: 'Agreed pay', instruction: 'Enter Sam’s pay.', text: '150' },
      { target: 'Add', instruction: 'Add Sam to the lineup.' },
      { target: /^Sam Rivera/, instruction: 'Tap a player to see more.' },
      {
        target: 'Confirm Sam Rivera',
        instruction: 'Sam said yes on the phone, so tap Confirm.',
      },
      { target: 'Back', instruction: 'Go back to the show.' },
      { target: 'Payouts', instruction: 'Time to pay. Open Payouts.' },
      { target: 'Mark all paid', instruction: 'You paid in cash. Record it.' },
      { target: 'Confirm', instruction: 'Confirm how and when you paid.' },
    ],
    conclusion:
      'The $150 is now your expense, so you’re taxed only on what you keep.',
  },
  {
    id: 'fillRequests',
    title: 'Find a sub',
    summary: 'Ask musicians nearby',
    steps: [
      OPEN_SHOW_STEP,
      OPEN_LINEUP_STEP,
      { target: 'Find a sub', instruction: 'No bassist is free. Find a sub.' },
      { target: 'Pay', instruction: 'Enter what it pays.', text: '150' },
      { target: 'Bass', instruction: 'Choose the instrument.' },
      {
        target: 'Send request',
        instruction: 'Send it. In practice, nobody is asked.',
      },
    ],
    conclusion:
      'For real, free bassists nearby are asked, and the first to accept is in.',
  },
];
