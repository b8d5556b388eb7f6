import type { Chat } from '../../../model/chats/chat';
import type { Message } from '../../../model/chats/message';
import { MessageHistory } from '../../../services/chats/MessageHistory';
import { createMemoryStorage } from '../../../services/storage/memoryStorage';

const CHAT_ID = 'band-chat:trio';

function buildMessage(sequence: number, chatId = CHAT_ID) {
  return { chatId, sequence } as Message;
}

function buildChat(lastSequence: number) {
  return { id: CHAT_ID, lastSequence } as Chat;
}

function buildPage(completeSequence: number, sequences: number[]) {
  return {
    completeSequence,
    messages: sequences.map(sequence => buildMessage(sequence)),
  };
}

function openHistory(storage = createMemoryStorage()) {
  const sendRequest = jest.fn();
  const history = new MessageHistory({
    api: { sendRequest },
    storage,
    onChange() {},
  });
  async function listSequences(chatId = CHAT_ID) {
    const { messages } = await history.loadPage(chatId, 0);
    return messages.map(message => message.sequence);
  }
  return { history, storage, sendRequest, listSequences };
}

test('a page that received every message live needs no download', async () => {
  const { history, sendRequest } = openHistory();
  await history.addMessage(buildMessage(1));
  await history.addMessage(buildMessage(2));

  await history.completePage(buildChat(2), 0);

  expect(sendRequest).not.toHaveBeenCalled();
});

test('a message that was missed between two live ones is downloaded', async () => {
  const { history, sendRequest, listSequences } = openHistory();
  await history.addMessage(buildMessage(1));
  await history.addMessage(buildMessage(3));
  sendRequest.mockResolvedValue(buildPage(3, [1, 2, 3]));

  await history.completePage(buildChat(3), 0);

  expect(await listSequences()).toEqual([1, 2, 3]);
});

test('a message that arrives during a download is kept', async () => {
  const { history, sendRequest, listSequences } = openHistory();
  sendRequest.mockImplementation(async () => {
    await history.addMessage(buildMessage(2));
    return buildPage(1, [1]);
  });

  await history.completePage(buildChat(1), 0);

  expect(await listSequences()).toEqual([1, 2]);
});

test('a refresh drops a message that the server has deleted', async () => {
  const { history, sendRequest, listSequences } = openHistory();
  await history.addMessage(buildMessage(1));
  await history.addMessage(buildMessage(2));
  sendRequest.mockResolvedValue(buildPage(2, [1]));

  await history.refreshPage(buildChat(2), 0);

  expect(await listSequences()).toEqual([1]);
});

test('loading a page after a restart reads one key, however many are stored', async () => {
  const { history, storage } = openHistory();
  for (const sequence of [1, 51, 101, 151]) {
    await history.addMessage(buildMessage(sequence));
  }
  const getMany = jest.spyOn(storage, 'getMany');

  await openHistory(storage).history.loadPage(CHAT_ID, 3);

  expect(getMany.mock.calls).toEqual([[['message-page/band-chat:trio/3']]]);
});

test('removing a chat keeps a chat whose id starts with the same text', async () => {
  const { history, listSequences } = openHistory();
  await history.addMessage(buildMessage(1));
  await history.addMessage(buildMessage(1, 'band-chat:trio2'));

  await history.removeChat(CHAT_ID);

  expect([
    await listSequences(),
    await listSequences('band-chat:trio2'),
  ]).toEqual([[], [1]]);
});
