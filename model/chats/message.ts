import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/fieldSchemas';

const MAX_MESSAGE_LENGTH = 2_000;
const MAX_PREVIEW_LENGTH = 80;

export const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH).min(
  1,
  'Type a message.',
);

/** The payload of `message:send`. */
export const outgoingMessageSchema = z.object({
  /** Chosen by the sender. The server stores one message per sender and `clientId`. */
  clientId: idSchema,
  chatId: idSchema,
  text: messageTextSchema,
});

export type OutgoingMessage = z.output<typeof outgoingMessageSchema>;

export interface Message extends OutgoingMessage {
  id: string;
  /** The position in the chat, from 1. */
  sequence: number;
  senderId: string;
  senderName: string;
  /** The ISO 8601 instant at which the server received it. */
  sentAt: string;
}

/** A message on the sender's device that the server has not stored. Its `id` becomes the `clientId`. */
export interface UnsentMessage {
  id: string;
  chatId: string;
  text: string;
  /** Why the server refused it, or null while it is queued. */
  refusalReason: string | null;
}

/** Returns the start of `text` on one line. It cuts between code points, so the result is storable. */
export function getMessagePreview(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const preview = characters.slice(0, MAX_PREVIEW_LENGTH).join('');
  return characters.length > MAX_PREVIEW_LENGTH
    ? `${preview.trimEnd()}…`
    : preview;
}
