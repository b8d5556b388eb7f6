import type { Walkthrough, WalkthroughStep } from './walkthrough';

export const OPEN_SHOW_STEP: WalkthroughStep = {
  target: /^The Lantern/,
  instruction: 'Open the show at The Lantern.',
};

export const SHOW_WALKTHROUGHS: Walkthrough[] = [
  {
    id: 'addShow',
    title: 'Add a show',
    summary: 'Venue, time and fee',
    steps: [
      { target: 'Add Show', instruction: 'You booked a gig. Tap Add Show.' },
      { target: /^Venue: /, instruction: 'Choose where you’re playing.' },
      { target: 'Corner Café', instruction: 'Pick Corner Café.' },
      { target: 'Agreed fee', instruction: 'Enter the fee.', text: '400' },
      {
        target: 'Save',
        instruction: 'Save it. You’re warned here if you’re double-booked.',
      },
    ],
    conclusion: 'Booked. The day after the show, its fee becomes income.',
  },
  {
    id: 'smartAdd',
    title: 'Use Smart Add',
    summary: 'A show from one sentence',
    steps: [
      {
        target: 'Smart Add',
        instruction: 'Describe the gig in your own words.',
        text: 'Fri 8pm at Corner Café $300',
      },
      { target: 'Preview show', instruction: 'Tap + to see what it says.' },
      { target: 'Continue', instruction: 'It all looks right, so continue.' },
      { target: 'Save', instruction: 'Save the show.' },
    ],
    conclusion: 'You can also paste a booker’s whole message.',
  },
  {
    id: 'setlists',
    title: 'Build a setlist',
    summary: 'Pick songs and order them',
    steps: [
      OPEN_SHOW_STEP,
      { target: 'Edit setlist', instruction: 'Tap Edit next to Setlist.' },
      { target: 'Add songs', instruction: 'Add songs from your library.' },
      { target: /^Midnight Special/, instruction: 'Pick Midnight Special.' },
      { target: /^Wayfaring Stranger/, instruction: 'And Wayfaring Stranger.' },
      { target: 'Save 2 songs', instruction: 'Save your picks.' },
      {
        target: 'Move Wayfaring Stranger up',
        instruction: 'Move the ballad up to open the set.',
      },
    ],
    conclusion:
      'Your band sees this setlist, and steps through it in the chat.',
  },
  {
    id: 'availability',
    title: 'Share your free dates',
    summary: 'So leaders can call',
    steps: [
      { target: 'Calendar tab', instruction: 'Open the Calendar tab.' },
      { target: 'Next month', instruction: 'Go to next month.' },
      { target: /^\w+day, \w+ 20\b/, instruction: 'Tap the 20th.' },
      { target: 'Available', instruction: 'Mark the day available.' },
    ],
    conclusion:
      'Your connections see free or busy, never why. A booked day reads as busy.',
  },
];
