/** The words of periods, as alternatives of a regular expression. */
export const MONTH =
  'january|february|march|april|may|june|july|august|september|october|november|december|jan|feb|mar|apr|jun|jul|aug|sept|sep|oct|nov|dec';
export const WEEKDAY =
  'monday|tuesday|wednesday|thursday|friday|saturday|sunday|mon|tues|tue|wed|thurs|thur|thu|fri|sat|sun';
export const NUMBER_WORD =
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve';
export const ORDINAL = 'first|second|third|fourth';
export const SEASON = 'spring|summer|fall|autumn|winter';

export const MONTH_PATTERN = new RegExp(`^(${MONTH})$`);

export const PERIOD_WORDS = [
  'last|next|this|past|previous|prior|ago|since|before|between|through|until|rest|beginning|half|calendar',
  'year|years|month|months|week|weeks|weekend|weekends|quarter|quarters|day|days|ytd|qtd|mtd|q1|q2|q3|q4',
  'today|tonight|tomorrow|yesterday|morning|afternoon|evening|night',
  'christmas|halloween|valentine|valentines|new|eve|nye',
  // These name no period. They are listed so that spelling correction does not make them singular.
  'mondays|tuesdays|wednesdays|thursdays|fridays|saturdays|sundays',
  MONTH,
  WEEKDAY,
  NUMBER_WORD,
  ORDINAL,
  SEASON,
].flatMap(alternatives => alternatives.split('|'));
