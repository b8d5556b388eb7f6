import { outgoingMessageSchema } from '../../model/chats/message';
import { queueStepSchema } from '../../model/chats/songQueue';
import { idSchema } from '../../model/common/fieldSchemas';
import { parseInput } from '../http/HttpError';
import type { EventHandler } from '../realtime/handleSocketEvents';
import { runTransaction } from '../sync/runTransaction';
import { lockMemberChat } from './chatAccess';
import { moveSongQueue } from './moveSongQueue';
import { sendMessage } from './sendMessage';

export const CHAT_EVENT_HANDLERS: Record<string, EventHandler> = {
  join(context, userId, payload) {
    const chatId = parseInput(idSchema, payload);
    return runTransaction(context, userId, transaction =>
      lockMemberChat(transaction, userId, chatId),
    );
  },

  'message:send': (context, userId, payload) =>
    sendMessage(context, userId, parseInput(outgoingMessageSchema, payload)),

  'queue:advance': (context, userId, payload) =>
    moveSongQueue(context, userId, parseInput(queueStepSchema, payload)),
};
