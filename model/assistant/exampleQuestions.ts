export const EXAMPLE_QUESTIONS = [
  'When is my next show?',
  'Who owes me money?',
  'How much did I make last month?',
  'What were my tips last year?',
  'Which venue pays best?',
  'What did I spend on gear this year?',
  'What should I set aside for tax?',
];
