import { useCallback, useMemo, useState } from 'react';
import type { Message } from '../../model/chats/message';
import {
  getFirstRecentPageIndex,
  getPageIndex,
  isPageComplete,
  listPageIndexes,
} from '../../model/chats/messagePage';
import { getBlockId } from '../../model/network/block';
import { getPageKey } from '../../services/chats/MessageHistory';
import { useAccount, useRecord, useTable } from '../AccountContext';
import { useServerQuery, type ServerQuery } from '../useServerQuery';
import { useChatState } from './useChatState';

export interface ChatHistory {
  /** Latest first, without those of blocked senders. */
  messages: Message[];
  /** The sequence number up to which the latest page is on the device, or 0. */
  loadedSequence: number;
  /** Whether the device has every message of the displayed pages. */
  isComplete: boolean;
  /** The download of the displayed pages. `messages` holds the device's copy meanwhile. */
  query: ServerQuery<unknown>;
  /** Undefined when the first message is displayed. */
  loadEarlierMessages: (() => void) | undefined;
}

export function useChatHistory(chatId: string): ChatHistory {
  const { userId, chats } = useAccount();
  const chat = useRecord('chat', chatId);
  const blocks = useTable('block');
  const pages = useChatState(state => state.pages);
  const lastSequence = chat?.lastSequence ?? 0;

  // The first page is fixed when the record arrives, so new messages never displace displayed ones.
  const [firstIndex, setFirstIndex] = useState<number>();
  if (chat && firstIndex === undefined) {
    setFirstIndex(getFirstRecentPageIndex(lastSequence));
  }
  const pageIndexes = useMemo(
    () => listPageIndexes(firstIndex ?? 0, lastSequence),
    [firstIndex, lastSequence],
  );

  const refreshPages = useCallback(
    () =>
      chat
        ? Promise.all(
            pageIndexes.map(index => chats.history.refreshPage(chat, index)),
          )
        : chats.joinChat(chatId),
    [chats, chat, chatId, pageIndexes],
  );
  const query = useServerQuery<unknown>(refreshPages);

  // A live message can start a new page before the chat record has synced.
  const messages = useMemo(
    () =>
      [pageIndexes[0] + 1, ...pageIndexes]
        .flatMap(index => pages.get(getPageKey(chatId, index))?.messages ?? [])
        .filter(({ senderId }) => !blocks.getById(getBlockId(userId, senderId)))
        .sort((left, right) => right.sequence - left.sequence),
    [pageIndexes, pages, chatId, blocks, userId],
  );
  const latestPage = pages.get(getPageKey(chatId, getPageIndex(lastSequence)));

  return {
    messages,
    loadedSequence: latestPage?.completeSequence ?? 0,
    isComplete: pageIndexes.every(index =>
      isPageComplete(pages.get(getPageKey(chatId, index)), index, lastSequence),
    ),
    query,
    loadEarlierMessages: firstIndex
      ? () => setFirstIndex(firstIndex - 1)
      : undefined,
  };
}
