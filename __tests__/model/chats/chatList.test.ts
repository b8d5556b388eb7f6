import { getChatId, type Chat } from '../../../model/chats/chat';
import { listChats } from '../../../model/chats/chatList';
import type { ShowFields } from '../../../model/shows/show';
import { buildUpsert } from '../../../model/sync/change';
import { buildInvitation, buildNewShow } from '../../support/changes';
import { createLocalRecords, LOCAL_USER_ID } from '../../support/localRecords';
import { TEST_START_TIME } from '../../support/testClock';

function createAccount() {
  const local = createLocalRecords();
  return {
    ...local,
    /** Saves a show with one other player, and returns the id of its chat. */
    saveShow(
      fields: Partial<ShowFields>,
      status: 'invited' | 'confirmed' = 'confirmed',
    ) {
      const show = buildNewShow(fields);
      local.saveChanges(
        show,
        buildInvitation(show.recordId, 'dana', { status }),
      );
      return getChatId('show', show.recordId);
    },
    receiveMessage(id: string, lastMessageAt: string) {
      local.records.loadRecord('chat', id, {
        id,
        lastMessageAt,
        lastMessage: { text: 'Hi' },
      } as Chat);
    },
    listTitles: () =>
      listChats(
        local.getTables(),
        LOCAL_USER_ID,
        [],
        Date.parse(TEST_START_TIME),
      ).map(({ subject }) => subject?.title),
  };
}

test('chats with messages come latest first, then bands, then upcoming shows by date', () => {
  const { saveChanges, saveShow, receiveMessage, listTitles } = createAccount();
  saveShow({ title: 'March', date: '2027-03-05' });
  saveShow({ title: 'February', date: '2027-02-05' });
  saveChanges(buildUpsert('band', 'trio', { name: 'Trio' }));
  receiveMessage(
    saveShow({ title: 'Older message' }),
    '2027-01-06T12:00:00.000Z',
  );
  receiveMessage(
    saveShow({ title: 'Newer message', date: '2026-12-31' }),
    '2027-01-07T12:00:00.000Z',
  );

  expect(listTitles()).toEqual([
    'Newer message',
    'Older message',
    'Trio',
    'February',
    'March',
  ]);
});

test.each([
  ['is past', { date: '2026-12-31' }, 'confirmed'],
  ['is cancelled', { status: 'cancelled' }, 'confirmed'],
  ['has no confirmed player', {}, 'invited'],
] as const)(
  'a show without messages is not listed if it %s',
  (_description, fields, status) => {
    const { saveShow, listTitles } = createAccount();

    saveShow(fields, status);

    expect(listTitles()).toEqual([]);
  },
);
