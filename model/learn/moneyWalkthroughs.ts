import { OPEN_SHOW_STEP } from './showWalkthroughs';
import type { Walkthrough, WalkthroughStep } from './walkthrough';

const OPEN_MONEY_STEP: WalkthroughStep = {
  target: 'Money tab',
  instruction: 'Open the Money tab.',
};

export const MONEY_WALKTHROUGHS: Walkthrough[] = [
  {
    id: 'lineups',
    title: 'Book and pay a player',
    summary: 'Lineups and payouts',
    steps: [
      OPEN_SHOW_STEP,
      { target: 'Manage lineup', instruction: 'Tap Manage next to Lineup.' },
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
    id: 'money',
    title: 'Record money',
    summary: 'Income, expenses and categories',
    steps: [
      { target: 'Add Money', instruction: 'Good night for tips. Add them.' },
      { target: 'Amount', instruction: 'Enter the amount.', text: '85' },
      { target: 'Note', instruction: 'Say what it was.', text: 'Tip jar' },
      {
        target: 'Save',
        instruction: 'The note chose the category for you. Save it.',
      },
      OPEN_MONEY_STEP,
    ],
    conclusion: 'Here are your totals, by venue, month and year.',
  },
  {
    id: 'invoices',
    title: 'Send an invoice',
    summary: 'A PDF from any show',
    steps: [
      OPEN_SHOW_STEP,
      { target: 'Invoice', instruction: 'Tap Invoice.' },
      {
        target: 'Share PDF',
        instruction: 'The fee and the booker are filled in. Share the PDF.',
      },
    ],
    conclusion:
      'The fee counts as owed to you until you mark the invoice paid.',
  },
  {
    id: 'taxExport',
    title: 'Export for tax time',
    summary: 'Estimates, and files for your accountant',
    steps: [
      OPEN_MONEY_STEP,
      { target: 'Tax', instruction: 'Open Tax, at the top left.' },
      {
        target: 'How it’s calculated',
        instruction: 'See how your estimate is worked out.',
      },
      {
        target: 'Export PDF and CSV',
        instruction: 'Export the year for your accountant.',
      },
    ],
    conclusion: 'The PDF has the totals, and the CSV has every entry.',
  },
];
