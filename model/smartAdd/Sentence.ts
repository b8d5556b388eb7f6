/** A range of indexes into a Sentence. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Match extends Span {
  /** The matched text, in lower case. */
  text: string;
  /** The capture groups. One that did not take part is empty. */
  groups: string[];
}

/** Replaces each character that a rule has taken. It also ends any name. */
const MASK = '|';

// Rules see a bounded context, which keeps parsing linear in the length of the text.
const CONTEXT_LENGTH = 160;

const SYMBOL_PATTERN =
  /[\u00b7\u2022\u2026\u2190-\u2bff\ud800-\udfff*]|\u200d|\ufe0f/g;

/** Lowercases `text` and unifies its punctuation, without moving any character. */
function foldText(text: string): string {
  return text
    .replace(/[A-Z]/g, letter => letter.toLowerCase())
    .replace(/[\u00c0-\u024f]/g, letter =>
      letter
        .normalize('NFD')[0]
        .toLowerCase()
        .replace(/[^a-z]/, 'x'),
    )
    .replace(/[‘’`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

function fillSpan(text: string, { start, end }: Span, filler: string): string {
  return text.slice(0, start) + filler.repeat(end - start) + text.slice(end);
}

function buildMatch([text, ...groups]: string[], start: number): Match {
  return {
    start,
    end: start + text.length,
    text,
    groups: groups.map(group => group ?? ''),
  };
}

/** Text from which rules take phrases in turn, so that no words are read twice. */
export class Sentence {
  private readonly originalText: string;
  private unreadText: string;
  private unparsedText: string;

  constructor(text: string) {
    this.originalText = text
      .replace(SYMBOL_PATTERN, MASK)
      .replace(/([^\d\s])—|—(?=[^\d\s])/g, '$1 — ')
      .replace(/[^\S\n]+/g, ' ');
    this.unreadText = foldText(this.originalText);
    this.unparsedText = this.originalText;
  }

  /** Returns the matches in the unread text of `pattern`, which is written in lower case. */
  findMatches(pattern: RegExp): Match[] {
    const matches = this.unreadText.matchAll(new RegExp(pattern, 'g'));
    return Array.from(matches, match => buildMatch(match, match.index));
  }

  /** Matches `pattern`, which ends with `$`, against the unread text before `span`. */
  matchBefore({ start }: Span, pattern: RegExp): Match | null {
    return this.matchRange(Math.max(0, start - CONTEXT_LENGTH), start, pattern);
  }

  /** Matches `pattern`, which starts with `^`, against the unread text after `span`. */
  matchAfter({ end }: Span, pattern: RegExp): Match | null {
    return this.matchRange(end, end + CONTEXT_LENGTH, pattern);
  }

  /** Returns `span` as the user wrote it. */
  getOriginalText({ start, end }: Span): string {
    return this.originalText.slice(start, end);
  }

  /** Hides `span` from later rules, but leaves it among the unparsed text. */
  skipSpan(span: Span): void {
    this.unreadText = fillSpan(this.unreadText, span, MASK);
  }

  /** Marks `span` as parsed. */
  consumeSpan(span: Span): void {
    this.skipSpan(span);
    this.unparsedText = fillSpan(this.unparsedText, span, MASK);
  }

  /** Returns the runs of text between the consumed spans. */
  listUnparsedTexts(): string[] {
    return this.unparsedText.split(MASK).filter(Boolean);
  }

  private matchRange(from: number, to: number, pattern: RegExp): Match | null {
    const match = pattern.exec(this.unreadText.slice(from, to));
    return match && buildMatch(match, from + match.index);
  }
}

/** Returns the smallest span that covers `span` and `other`. */
export function joinSpans(span: Span, other: Span | null): Span {
  return {
    start: Math.min(span.start, other?.start ?? span.start),
    end: Math.max(span.end, other?.end ?? span.end),
  };
}
