import type { Chat } from '../../model/chats/chat';
import type { Message } from '../../model/chats/message';
import {
  addPageMessage,
  createEmptyPage,
  getPageIndex,
  isPageComplete,
  type MessagePage,
} from '../../model/chats/messagePage';
import type { ApiClient } from '../api/ApiClient';
import { createTaskQueue } from '../createTaskQueue';
import type { KeyValueStorage } from '../device/KeyValueStorage';
import {
  listKeysWithPrefix,
  readJson,
  removeKeys,
  writeJson,
} from '../storage/jsonStorage';

const KEY_PREFIX = 'message-page/';

export type MessagePages = ReadonlyMap<string, MessagePage>;

interface Options {
  api: ApiClient;
  storage: KeyValueStorage;
  /** Receives the pages in memory, by `getPageKey`. */
  onChange(pages: MessagePages): void;
}

function getChatKeyPrefix(chatId: string): string {
  return `${KEY_PREFIX}${chatId}/`;
}

export function getPageKey(chatId: string, pageIndex: number): string {
  return getChatKeyPrefix(chatId) + pageIndex;
}

/** The device's copy of chat history. Each page has its own key, and is read only when it is needed. */
export class MessageHistory {
  private readonly options: Options;
  private readonly enqueueTask = createTaskQueue();
  private readonly pages = new Map<string, MessagePage>();
  private readonly downloadedKeys = new Set<string>();
  private isClosed = false;

  constructor(options: Options) {
    this.options = options;
  }

  /** Loads a page from the device. It needs no connection. */
  loadPage(chatId: string, pageIndex: number): Promise<MessagePage> {
    return this.enqueueTask(() => this.readPage(chatId, pageIndex));
  }

  /** Downloads a page if it lacks messages. */
  async completePage(chat: Chat, pageIndex: number): Promise<void> {
    const page = await this.loadPage(chat.id, pageIndex);
    if (!isPageComplete(page, pageIndex, chat.lastSequence)) {
      await this.downloadPage(chat.id, pageIndex);
    }
  }

  /** Like `completePage`, and also downloads an expired page, in which messages may have been deleted. */
  refreshPage(chat: Chat, pageIndex: number): Promise<void> {
    return this.downloadedKeys.has(getPageKey(chat.id, pageIndex))
      ? this.completePage(chat, pageIndex)
      : this.downloadPage(chat.id, pageIndex);
  }

  expirePages(): void {
    this.downloadedKeys.clear();
  }

  addMessage(message: Message): Promise<void> {
    return this.updatePage(
      message.chatId,
      getPageIndex(message.sequence),
      page => addPageMessage(page, message),
    );
  }

  removeChat(chatId: string): Promise<void> {
    return this.removePages(getChatKeyPrefix(chatId));
  }

  removeAllChats(): Promise<void> {
    return this.removePages(KEY_PREFIX);
  }

  /** No page is stored after it resolves. */
  close(): Promise<void> {
    return this.enqueueTask(async () => {
      this.isClosed = true;
    });
  }

  private async downloadPage(chatId: string, pageIndex: number): Promise<void> {
    const { messages: earlierMessages } = await this.loadPage(
      chatId,
      pageIndex,
    );
    const serverPage = await this.options.api.sendRequest<MessagePage>({
      url: `/chats/${encodeURIComponent(chatId)}/messages`,
      params: { page: pageIndex },
    });
    // The response replaces the page, except for messages that arrived while it was in transit.
    await this.updatePage(chatId, pageIndex, ({ messages }) =>
      messages
        .filter(message => !earlierMessages.includes(message))
        .reduce(addPageMessage, serverPage),
    );
    this.downloadedKeys.add(getPageKey(chatId, pageIndex));
  }

  private async readPage(
    chatId: string,
    pageIndex: number,
  ): Promise<MessagePage> {
    const key = getPageKey(chatId, pageIndex);
    let page = this.pages.get(key);
    if (!page) {
      const storedPage = await readJson<MessagePage>(this.options.storage, key);
      page = storedPage ?? createEmptyPage(pageIndex);
      this.setPage(key, page);
    }
    return page;
  }

  private updatePage(
    chatId: string,
    pageIndex: number,
    update: (page: MessagePage) => MessagePage,
  ): Promise<void> {
    return this.enqueueTask(async () => {
      if (!this.isClosed) {
        const key = getPageKey(chatId, pageIndex);
        const page = update(await this.readPage(chatId, pageIndex));
        this.setPage(key, page);
        await writeJson(this.options.storage, key, page);
      }
    });
  }

  private setPage(key: string, page: MessagePage): void {
    this.pages.set(key, page);
    this.options.onChange(new Map(this.pages));
  }

  private removePages(keyPrefix: string): Promise<void> {
    const { storage, onChange } = this.options;
    return this.enqueueTask(async () => {
      const keys = await listKeysWithPrefix(storage, keyPrefix);
      await removeKeys(storage, keys);
      keys.forEach(key => this.pages.delete(key));
      onChange(new Map(this.pages));
    });
  }
}
