import { OPEN_SHOW_STEP } from './showWalkthroughs';
import type { Walkthrough, WalkthroughStep } from './walkthrough';

const OPEN_MONEY_STEP: WalkthroughStep = {
  target: 'Money tab',
  instruction: 'Open the Money tab.',
};

export const MONEY_WALKTHROUGHS: Walkthrough[] = [
  {
    id: 'money',
    title: 'Record money',
    summary: 'Income and expenses',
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
    summary: 'Estimates and reports',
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
