import { MONTH_WORDS, WEEKDAY_WORDS } from '../../language/dateWords';
import { NUMBER_WORDS } from '../../language/numberWords';

export const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth'];

export const SEASON_START_MONTHS = new Map([
  ['spring', 3],
  ['summer', 6],
  ['fall', 9],
  ['autumn', 9],
  ['winter', 12],
]);

export const PERIOD_WORDS = [
  'last next this past previous prior ago since before between through until rest beginning half calendar',
  'year years month months week weeks weekend weekends quarter quarters day days ytd qtd mtd q1 q2 q3 q4',
  'today tonight tomorrow yesterday morning afternoon evening night',
  'christmas halloween valentine valentines new eve nye',
  // These name no period. They are listed so that spelling correction does not make them singular.
  'mondays tuesdays wednesdays thursdays fridays saturdays sundays',
  ...MONTH_WORDS,
  ...WEEKDAY_WORDS,
  ...NUMBER_WORDS,
  ...ORDINAL_WORDS,
  ...SEASON_START_MONTHS.keys(),
].flatMap(words => words.split(' '));
