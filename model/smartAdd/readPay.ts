/** Amounts of money: "$1,200", "1.2k", "300 bucks", "pays 400", "$150 each". */
import { amountCentsSchema } from '../common/fieldSchemas';
import { MONTH } from '../language/dateWords';
import { NUMBER_WORD, parseCount } from '../language/numberWords';
import { regex } from '../language/patterns';
import { parseAmountCents } from '../money/amounts';
import {
  isInVenueClause,
  isNameNumber,
  precedesNameWord,
} from './names/nameContext';
import { joinSpans, type Match, type Sentence, type Span } from './Sentence';
import { STOP_WORD } from './vocabulary';

export interface Pay {
  feeCents: number | null;
  /** What each player gets. */
  playerPayCents: number | null;
}

interface Amount {
  kind: 'total' | 'fee' | 'unlabeled' | 'perPlayer' | 'other';
  cents: number;
  span: Span;
}

const NUMBER = /\d{1,3}(?:,\d{3})+(?:\.\d\d)?|\d{1,9}(?:\.\d\d?)?/;
const CURRENCY_PREFIX = /\$ ?|\busd ?/;
/** Excludes the numbers of "8:30", "3/12", "May 5" and "at 8 Grand Hall". */
const NUMBER_START = regex`(?<![\w:/]|\d[.,-]|${MONTH} |(?:\bat |@ ?)(?=\w+ grand))`;
const SPELLED_NUMBER = regex`(?:a|${NUMBER_WORD})(?= hundred| thousand| grand\b)`;
/** Before a further word of a name, "grand" is no scale: "2 Grand Hotel". */
const SCALE = regex`k\b| grand\b(?! (?!${STOP_WORD})[a-z])| thousand| hundred(?:(?: and)? fifty)?`;
const CURRENCY_SUFFIX = /\$(?!\d)| \$(?! ?\d)| ?(?:dollars?|bucks|usd)\b/;
const AMOUNT_PATTERN = regex`
  (${CURRENCY_PREFIX}|${NUMBER_START})(${NUMBER}|${SPELLED_NUMBER})(${SCALE})?(${CURRENCY_SUFFIX})?(?![:/]?\d)`;
const BARE_NUMBER_PATTERN = regex`(?<![\w:/#.,])${NUMBER}(?![\w:/'])`;

/** What can come between a label and its amount: "fee is about". */
const LINK = regex`
  (?: (?:is|of|are|will be|would be|at|you|us|about|around|only)\b|'s| ?[:=~-]){0,3} ?`;
const FEE_WORD = regex`
  fee|pay(?:s|ing|ment)?|paid|guarantee[d]?|gtee|budget|rate|offer(?:ing)?|compensation|honorarium|stipend
  |flat|cash|(?:we|you|i|band) (?:gets?|makes?)`;
const TOTAL_WORD =
  /total|all[ -]in|for the (?:band|group|night|duo|trio|quartet)/;
const OTHER_WORD = regex`
  cover(?! band)(?: charge)?|tickets?|tix|admission|entry|adv(?:ance)?|dos|presale|(?:suggested )?donation
  |deposit|retainer|down(?! ?beat)|up ?front|balance|(?:bar |food |drink )?(?:tab|credit|voucher|buyout)|per diem
  |parking|gas|travel|mileage|overtime|minimum|(?:sound|room|production|booking|cancellation|late) fee`;
const PER_PLAYER_WORD = regex`
  each|ea|apiece|pp|(?:per |an? |/ ?)(?:player|person|man|head|musician|member|piece|guy)`;

const TOTAL_PREFIX = regex`\b${TOTAL_WORD}(?: ${FEE_WORD})?${LINK}$`;
const TOTAL_SUFFIX = regex`^ ${TOTAL_WORD}\b(?!${LINK}\$)`;
const FEE_PREFIX = regex`\b${FEE_WORD}${LINK}$`;
const FEE_SUFFIX = regex`^ ${FEE_WORD}\b(?!${LINK}\$)`;
const OTHER_PREFIX = regex`\b(?:${OTHER_WORD}|door|(?<!each )(?!band|each|everyone)[a-z]+ gets)${LINK}$`;
const OTHER_SUFFIX = regex`
  ^(?:(?: ?/ ?\$?\d+)? (?:for |in )?(?:${OTHER_WORD}|(?:at the )?door)\b(?!:| is | of )
  |(?: ?/ ?| per | an? )(?:hour|hr|ticket|mile)\b)`;
const PER_PLAYER_PREFIX = regex`\b(?:each(?: \w+)?|sidemen|players|everyone|they) (?:gets?|makes?) $`;
const PER_PLAYER_SUFFIX = regex`^ ?/?${PER_PLAYER_WORD}\b`;

// Below this, a number without a dollar sign is more likely a time, a date or a count.
const MIN_BARE_FEE_CENTS = 4_000;
const ROUND_FEE_CENTS = 2_500;

/** Parses `number` in digits or words, followed by a `scale` such as "k" or "hundred fifty". */
function parseCents(number: string, scale = ''): number | null {
  const digits = /\d/.test(number) ? number : String(parseCount(number));
  let cents = parseAmountCents(digits) ?? NaN;
  if (scale.includes('hundred')) {
    cents = cents * 100 + (scale.includes('fifty') ? 5_000 : 0);
  } else if (scale !== '') {
    cents *= 1_000;
  }
  return amountCentsSchema.safeParse(cents).data ?? null;
}

function classifyAmount(
  sentence: Sentence,
  match: Match,
): Omit<Amount, 'cents'> {
  const feePrefix = sentence.matchBefore(match, FEE_PREFIX);
  const labels: [Amount['kind'], Span | null][] = [
    ['other', sentence.matchBefore(match, OTHER_PREFIX)],
    ['other', sentence.matchAfter(match, OTHER_SUFFIX)],
    ['perPlayer', sentence.matchAfter(match, PER_PLAYER_SUFFIX)],
    ['perPlayer', sentence.matchBefore(match, PER_PLAYER_PREFIX)],
    ['total', sentence.matchBefore(match, TOTAL_PREFIX)],
    ['total', sentence.matchAfter(match, TOTAL_SUFFIX)],
    ['fee', sentence.matchAfter(match, FEE_SUFFIX)],
    ['fee', feePrefix],
  ];
  const [kind, label] = labels.find(([, span]) => span) ?? ['unlabeled', null];
  return { kind, span: joinSpans(joinSpans(match, label), feePrefix) };
}

/** Hides each amount from later rules as it goes, so that one label never serves two amounts. */
function skipAmounts(sentence: Sentence): Amount[] {
  return sentence.findMatches(AMOUNT_PATTERN).flatMap(match => {
    const [sign, number, scale, unit] = match.groups;
    const cents = parseCents(number, scale);
    const hasCurrency = Boolean(sign || scale || unit);
    if (!hasCurrency && (cents ?? 0) < MIN_BARE_FEE_CENTS) {
      return [];
    }
    const { kind, span } = classifyAmount(sentence, match);
    if (!hasCurrency && kind === 'unlabeled') {
      return [];
    }
    sentence.skipSpan(span);
    return cents === null ? [] : [{ kind, cents, span }];
  });
}

/** Takes the fee and the players' pay. Cover charges, deposits and rates stay unparsed. */
export function readPay(sentence: Sentence): Pay {
  const amounts = skipAmounts(sentence);
  const takeAmount = (kind: Amount['kind']): number | null => {
    const candidates = amounts.filter(candidate => candidate.kind === kind);
    // "$300" is surely money, and "5k" may be a race.
    const amount =
      candidates.find(({ span }) =>
        sentence.getOriginalText(span).includes('$'),
      ) ?? candidates[0];
    if (!amount) {
      return null;
    }
    sentence.consumeSpan(amount.span);
    return amount.cents;
  };
  return {
    feeCents:
      takeAmount('total') ?? takeAmount('fee') ?? takeAmount('unlabeled'),
    playerPayCents: takeAmount('perPlayer'),
  };
}

/** Takes a number that stands alone once the date and times are taken: "sat 8pm Blue Room 400". */
export function readBareFee(sentence: Sentence): number | null {
  for (const match of sentence.findMatches(BARE_NUMBER_PATTERN)) {
    const cents = parseCents(match.text) ?? 0;
    const isPartOfName = (): boolean =>
      isNameNumber(sentence, match) ||
      precedesNameWord(sentence, match) ||
      (isInVenueClause(sentence, match) && cents % ROUND_FEE_CENTS !== 0);
    if (cents >= MIN_BARE_FEE_CENTS && !isPartOfName()) {
      sentence.consumeSpan(match);
      return cents;
    }
  }
  return null;
}
