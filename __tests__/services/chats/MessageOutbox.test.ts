import type { UnsentMessage } from '../../../model/chats/message';
import { ApiError, createOfflineError } from '../../../services/api/ApiClient';
import { MessageOutbox } from '../../../services/chats/MessageOutbox';
import { createMemoryStorage } from '../../../services/storage/memoryStorage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens an outbox whose deliveries fail with `errorsByClientId`, and otherwise succeed. */
function openOutbox(
  errorsByClientId: Record<string, Error>,
  storage = createMemoryStorage(),
) {
  const state = {
    attemptedIds: [] as string[],
    unsentMessages: [] as UnsentMessage[],
  };
  const outbox = new MessageOutbox({
    storage,
    async deliverMessage({ clientId }) {
      state.attemptedIds.push(clientId);
      if (errorsByClientId[clientId]) {
        throw errorsByClientId[clientId];
      }
    },
    onChange: messages => (state.unsentMessages = messages),
  });
  async function addMessages(...clientIds: string[]) {
    for (const clientId of clientIds) {
      await outbox.addMessage({ clientId, chatId: 'band-chat:a', text: 'Hi' });
    }
    await outbox.flushMessages();
  }
  return { outbox, storage, state, addMessages };
}

test('unacknowledged messages are resent after a restart, in order and under the same clientIds', async () => {
  const first = openOutbox({ a: createOfflineError() });
  await first.addMessages('a', 'b', 'c');
  await first.outbox.close();

  const { outbox, state } = openOutbox({}, first.storage);
  await outbox.flushMessages();

  expect(state).toEqual({ attemptedIds: ['a', 'b', 'c'], unsentMessages: [] });
});

test('a message waits while the one before it is unacknowledged', async () => {
  const { state, addMessages } = openOutbox({ a: createOfflineError() });

  await addMessages('a', 'b');

  expect(new Set(state.attemptedIds)).toEqual(new Set(['a']));
});

test('a server failure is retried after five seconds', async () => {
  const errors: Record<string, Error> = {
    a: new ApiError('internal', 'Failed'),
  };
  const { state, addMessages } = openOutbox(errors);
  await addMessages('a');

  delete errors.a;
  await jest.advanceTimersByTimeAsync(5_000);

  expect(state.unsentMessages).toEqual([]);
});

test('a refused message does not hold up the next one', async () => {
  const { state, addMessages } = openOutbox({
    a: new ApiError('forbidden', 'No'),
  });

  await addMessages('a', 'b');

  expect(state.attemptedIds).toEqual(['a', 'b']);
});

test('a refused message keeps its reason across a restart, and is not resent', async () => {
  const first = openOutbox({ a: new ApiError('forbidden', 'No') });
  await first.addMessages('a');

  const { outbox, state } = openOutbox({}, first.storage);
  await outbox.flushMessages();

  expect(state).toMatchObject({
    attemptedIds: [],
    unsentMessages: [{ id: 'a', refusalReason: 'No' }],
  });
});
