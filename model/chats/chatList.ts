import { listBandMembers } from '../bands/bandRoster';
import { listDistinct } from '../common/collections';
import { compareStrings } from '../common/comparison';
import { sortByText } from '../common/textSearch';
import { getShowName, type Show } from '../shows/show';
import { compareShowStarts, createUpcomingPredicate } from '../shows/showTimes';
import type { RecordTables } from '../sync/RecordTable';
import {
  getChatId,
  listBandChatMemberIds,
  listShowChatMemberIds,
  parseChatId,
  type Chat,
} from './chat';

type SubjectTables = Pick<
  RecordTables,
  'show' | 'lineupMember' | 'band' | 'bandMember'
>;

/** The band or show that a chat is about. */
export interface ChatSubject {
  id: string;
  title: string;
  /** Null for a band. */
  show: Show | null;
  memberIds: string[];
}

export interface ChatListItem {
  id: string;
  group: 'active' | 'bands' | 'shows';
  /** Undefined when the user is no longer a member, and has only unsent messages there. */
  subject: ChatSubject | undefined;
}

function readChatSubject(
  tables: SubjectTables,
  chatId: string,
): ChatSubject | undefined {
  const { type, parentId = null } = parseChatId(chatId) ?? {};
  if (type === 'band') {
    const band = tables.band.getById(parentId);
    return (
      band && {
        id: band.id,
        title: band.name,
        show: null,
        memberIds: listBandChatMemberIds({
          band,
          members: listBandMembers(tables.bandMember, band.id),
        }),
      }
    );
  }
  const show = tables.show.getById(parentId);
  return (
    show && {
      id: show.id,
      title: getShowName(show),
      show,
      memberIds: listShowChatMemberIds(
        show,
        tables.lineupMember.listByShow(show.id),
      ),
    }
  );
}

/** Returns the subject of `chatId`, if `userId` is a member. It needs no chat record. */
export function findChatSubject(
  tables: SubjectTables,
  userId: string,
  chatId: string,
): ChatSubject | undefined {
  const subject = readChatSubject(tables, chatId);
  return subject?.memberIds.includes(userId) ? subject : undefined;
}

function listUpcomingSharedShows(tables: SubjectTables, now: number): Show[] {
  const isUpcoming = createUpcomingPredicate(now);
  const isShared = (show: Show): boolean =>
    listShowChatMemberIds(show, tables.lineupMember.listByShow(show.id))
      .length > 1;
  return tables.show
    .listAll()
    .filter(
      show => show.status !== 'cancelled' && isUpcoming(show) && isShared(show),
    )
    .sort(compareShowStarts);
}

/** Returns those of `chats` that have a message, latest first. */
export function listChatsWithMessages(chats: readonly Chat[]): Chat[] {
  return chats
    .filter(chat => chat.lastMessage !== null)
    .sort((left, right) =>
      compareStrings(right.lastMessageAt ?? '', left.lastMessageAt ?? ''),
    );
}

/**
 * Returns the chats in `unsentChatIds` and those with messages, latest first, then the other
 * bands, then the other upcoming shows that have a second member.
 */
export function listChats(
  tables: SubjectTables & Pick<RecordTables, 'chat'>,
  userId: string,
  unsentChatIds: readonly string[],
  now: number,
): ChatListItem[] {
  const chatsWithMessages = listChatsWithMessages(tables.chat.listAll());
  const activeIds = new Set([
    ...unsentChatIds,
    ...chatsWithMessages.map(chat => chat.id),
  ]);
  const chatIds = listDistinct([
    ...activeIds,
    ...sortByText(tables.band.listAll(), band => band.name).map(band =>
      getChatId('band', band.id),
    ),
    ...listUpcomingSharedShows(tables, now).map(show =>
      getChatId('show', show.id),
    ),
  ]);

  return chatIds
    .map((id): ChatListItem => {
      const subject = findChatSubject(tables, userId, id);
      const idleGroup = subject?.show ? 'shows' : 'bands';
      return { id, subject, group: activeIds.has(id) ? 'active' : idleGroup };
    })
    .filter(({ id, subject }) => subject || unsentChatIds.includes(id));
}
