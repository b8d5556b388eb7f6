/** A raw Socket.IO client, with none of the app's client code. */
import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import type { Message } from '../../model/chats/message';

const openSockets: Socket[] = [];

afterEach(() => openSockets.splice(0).forEach(socket => socket.disconnect()));

export async function connectSocket(
  server: { url: string },
  { token }: { token: unknown },
) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  openSockets.push(socket);
  const receivedTexts: string[] = [];
  socket.on('message:new', ({ text }: Message) => receivedTexts.push(text));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  return {
    socket,
    sendMessage: (
      chatId: string,
      text: string,
      clientId: string = randomUUID(),
    ) => socket.emitWithAck('message:send', { clientId, chatId, text }),
    waitForEvent: (eventName: string) =>
      new Promise(resolve => socket.once(eventName, resolve)),
    /** Returns the texts of `message:new` after a round trip, which every earlier event precedes. */
    async listReceivedTexts() {
      await socket.emitWithAck('join', 'no-such-chat');
      return receivedTexts;
    },
  };
}
