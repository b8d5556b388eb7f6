import type { OutgoingMessage, UnsentMessage } from '../../model/chats/message';
import { ApiError } from '../api/ApiClient';
import { createTaskQueue } from '../createTaskQueue';
import type { KeyValueStorage } from '../device/KeyValueStorage';
import { readJson, writeJson } from '../storage/jsonStorage';
import { PersistentList } from '../sync/PersistentList';

const RETRY_DELAY_MS = 5_000;
const REFUSALS_KEY = 'message-refusals';

/** The error codes after which only the user retries a message. Any other failure keeps it queued. */
const REFUSAL_CODES = [
  'forbidden',
  'invalid',
  'rate_limited',
  'subscription_expired',
];

type RefusalReasons = Partial<Record<string, string>>;

interface Options {
  storage: KeyValueStorage;
  /** Resolves once the server has acknowledged `message`. */
  deliverMessage(message: OutgoingMessage): Promise<void>;
  onChange(messages: UnsentMessage[]): void;
}

/** Keeps each message on disk until the server acknowledges it, and sends one at a time, in order. */
export class MessageOutbox {
  private readonly options: Options;
  private readonly messages: PersistentList<
    Omit<UnsentMessage, 'refusalReason'>
  >;
  // Writes have their own queue, so storing a message never waits for the network.
  private readonly enqueueWrite = createTaskQueue();
  private readonly enqueueFlush = createTaskQueue();
  private refusalReasons: RefusalReasons = {};
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private isLoaded = false;
  private isClosed = false;

  constructor(options: Options) {
    this.options = options;
    this.messages = new PersistentList(options.storage, 'unsent-message/');
  }

  /** Resolves once the message is on disk. */
  async addMessage({ clientId, chatId, text }: OutgoingMessage): Promise<void> {
    await this.runWrite(() =>
      this.messages.appendItems([{ id: clientId, chatId, text }]),
    );
    this.flushMessages();
  }

  async retryMessage(id: string): Promise<void> {
    await this.runWrite(() => this.writeRefusalReason(id, undefined));
    this.flushMessages();
  }

  removeMessage(id: string): Promise<void> {
    return this.runWrite(async () => {
      await this.messages.removeItems(new Set([id]));
      await this.writeRefusalReason(id, undefined);
    });
  }

  /** Sends the queued messages. It never rejects: a failure schedules another attempt. */
  flushMessages(): Promise<void> {
    return this.enqueueFlush(async () => {
      clearTimeout(this.retryTimeout);
      try {
        await this.sendQueuedMessages();
      } catch {
        this.retryTimeout = setTimeout(
          () => this.flushMessages(),
          RETRY_DELAY_MS,
        );
      }
    });
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueueFlush(async () => clearTimeout(this.retryTimeout));
  }

  private async sendQueuedMessages(): Promise<void> {
    await this.enqueueWrite(() => this.loadMessages());
    for (const { id, chatId, text, refusalReason } of this.listMessages()) {
      if (!this.isClosed && refusalReason === null) {
        await this.sendMessage({ clientId: id, chatId, text });
      }
    }
  }

  private async sendMessage(message: OutgoingMessage): Promise<void> {
    const { clientId } = message;
    try {
      await this.options.deliverMessage(message);
      await this.removeMessage(clientId);
    } catch (error) {
      if (!(error instanceof ApiError && REFUSAL_CODES.includes(error.code))) {
        throw error;
      }
      await this.runWrite(() =>
        this.writeRefusalReason(clientId, error.message),
      );
    }
  }

  private listMessages(): UnsentMessage[] {
    return this.messages.listItems().map(message => ({
      ...message,
      refusalReason: this.refusalReasons[message.id] ?? null,
    }));
  }

  private async loadMessages(): Promise<void> {
    const { storage, onChange } = this.options;
    if (!this.isLoaded) {
      await this.messages.loadItems();
      this.refusalReasons =
        (await readJson<RefusalReasons>(storage, REFUSALS_KEY)) ?? {};
      this.isLoaded = true;
      onChange(this.listMessages());
    }
  }

  private async writeRefusalReason(
    id: string,
    reason: string | undefined,
  ): Promise<void> {
    if (this.refusalReasons[id] !== reason) {
      const reasons = { ...this.refusalReasons, [id]: reason };
      await writeJson(this.options.storage, REFUSALS_KEY, reasons);
      this.refusalReasons = reasons;
    }
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.loadMessages();
      await write();
      this.options.onChange(this.listMessages());
    });
  }
}
