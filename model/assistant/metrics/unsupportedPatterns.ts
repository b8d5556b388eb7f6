/** Questions that consist of known words and would match a metric's rule, but ask for something else. */

import { regex } from '../../language/patterns';

const REQUEST =
  /(please |(can|could|would|will) you (please )?|i (want|need) to )?/;
const COMMAND =
  /(pay|send|book|schedule|log|record|track|make|buy|sell|play|put|start|set|invoice|tip|charge|clear|drop|save|move)/;
const WITHOUT_MONEY = /^(?!.*(HOW_MUCH|TOTAL|MONEY|EARN|SPEND|PAY|TOP)).*/;

/** These match the question's words. */
export const UNSUPPORTED_TEXT_PATTERNS = [
  regex`^${REQUEST}${COMMAND} (a|an|the|my|some|me|up|it|that)\b`, // book a gig
  /\b(find|get) (me )?(a|some) /, // find me a gig
  /\bhow (do|can|could|should|would) (i|you)\b|\bhow to\b/, // how do I log miles
  /\b(where|when) (can|could|would) i\b|\bwhere to\b/, // where can I buy strings
  /\bhow (do|does) .* work$/, // how do taxes work
  /^(should|do) i (buy|take|book|charge|sell|pay)\b/, // should I pay quarterly
  /^(can|could) i (?!see|get|have|view|check)/, // can I expense gear
  /\b(any|some) tips (on|for) (\w+ing|my|a)\b/, // any tips for selling merch
  /^what do i (bring|need) for\b(?!.*tax)|\bbring to\b/, // what do I bring
];

/** These match the question's outline, which MetricRule describes. */
export const UNSUPPORTED_OUTLINE_PATTERNS = [
  /^(please |can you )?(PAY|INVOICE|SCHEDULE) (PERSON|VENUE)/, // pay Dana
  /^(log|record|track|move) (?!MONTH)/, // log mileage
  /^what (is|are) (a |an )?(TAX_DETAIL )*(TAX|NET|MILES)$/, // what is self-employment tax
  /(does|do|would) (an? )?(new )?EXPENSE_CATEGORY SPEND$/, // what does an amp cost
  /is an? (new )?EXPENSE_CATEGORY/, // how much is an amp
  /(^|does |did |has |is |WILL )PERSON [a-z ]*(EARN|SPEND|NET|MILES|SCHEDULE)(?!.* me\b)/, // what does Dana earn
  /(PERSON|VENUE) [a-z ]*(OWE|PAY) (PERSON|VENUE)/, // does Dana owe Marcus
  /^(?!.*(EARN|PAY|PAID|MONEY|NET|CATEGORY|FEE)).*(PLAY.*TOP|TOP SHOW(?! MONTH)|SHOW.*TOP$)/, // where do I play most
  /\bi PAY(OUT)?\b.*(AVERAGE|PER_SHOW|TOP)|AVERAGE.*\bi PAY\b|\bi AVERAGE PAY\b/, // what do I usually pay Dana
  /^(?!.*(CATEGORY|BAND|PERSON|FEE)).*SPEND.* (on|for) (my )?SHOW/, // what did I spend on gigs
  regex`${WITHOUT_MONEY}(is there|are there|VENUE (have|has)|WHERE|need (a|some)).*CATEGORY`, // is there parking
  regex`${WITHOUT_MONEY}(what|which) \w+CATEGORY (do|is|are)`, // what gear do I have
  /^how (was|did) [a-z ]*SHOW[a-z ]*(PERIOD|VENUE|$)/, // how was the show
  /(PLACE|cover) SHOW/, // my bar gigs
  /MILES (away )?is (it |to |my )*(VENUE|NEXT|SHOW)/, // how far is Blue Room
  /PERIOD and NEXT$/, // this month and next

  // The assistant does not remember earlier questions, so a pronoun needs its name in the same one.
  /^(?!.*(PERSON|VENUE|WHO|BAND|TAX)).*\b(he|she|him|her|they|them)\b/, // what do I owe her
  /^(?!.*VENUE).*(EARN|PLAY|SPEND|CATEGORY|SHOW) there/, // what did I make there
  /^(?!.*(VENUE|PERIOD)).*(\b(that|this) SHOW| then$)/, // tips that night
];
