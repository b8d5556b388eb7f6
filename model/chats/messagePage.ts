import type { Message } from './message';

const PAGE_SIZE = 50;

/**
 * The messages in one fixed range of sequence numbers, so a new message changes only the last page.
 * Those of blocked senders and deleted accounts are absent.
 */
export interface MessagePage {
  /** In order of `sequence`. */
  messages: Message[];
  /** The page lacks no message up to this sequence number. */
  completeSequence: number;
}

/** Returns the index, from 0, of the page that holds `sequence`. */
export function getPageIndex(sequence: number): number {
  return Math.max(0, Math.ceil(sequence / PAGE_SIZE) - 1);
}

/** Returns the range of a page in a chat that ends at `lastSequence`. Both ends are inclusive. */
export function getPageRange(
  pageIndex: number,
  lastSequence: number,
): { start: number; end: number } {
  return {
    start: pageIndex * PAGE_SIZE + 1,
    end: Math.min((pageIndex + 1) * PAGE_SIZE, lastSequence),
  };
}

/** Returns the first page of a chat's recent history. The last page alone may hold a single message. */
export function getFirstRecentPageIndex(lastSequence: number): number {
  return getPageIndex(lastSequence - PAGE_SIZE);
}

/** Returns the indexes from that of the page with `lastSequence` down to `firstPageIndex`. */
export function listPageIndexes(
  firstPageIndex: number,
  lastSequence: number,
): number[] {
  const indexes: number[] = [];
  for (
    let index = getPageIndex(lastSequence);
    index >= firstPageIndex;
    index--
  ) {
    indexes.push(index);
  }
  return indexes;
}

export function isPageComplete(
  page: MessagePage | undefined,
  pageIndex: number,
  lastSequence: number,
): boolean {
  const { end } = getPageRange(pageIndex, lastSequence);
  return (page?.completeSequence ?? 0) >= end;
}

export function createEmptyPage(pageIndex: number): MessagePage {
  return { messages: [], completeSequence: pageIndex * PAGE_SIZE };
}

export function addPageMessage(
  page: MessagePage,
  message: Message,
): MessagePage {
  const otherMessages = page.messages.filter(
    ({ sequence }) => sequence !== message.sequence,
  );
  const isNext = message.sequence === page.completeSequence + 1;
  return {
    messages: [...otherMessages, message].sort(
      (left, right) => left.sequence - right.sequence,
    ),
    completeSequence: isNext ? message.sequence : page.completeSequence,
  };
}
