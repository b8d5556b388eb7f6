import type { BandRoster } from '../bands/bandRoster';
import { listDistinct } from '../common/collections';
import type { LineupMember } from '../lineup/lineupMember';
import type { Show } from '../shows/show';
import type { Message } from './message';

export type ChatType = 'band' | 'show';

/** Badges display any count from this one up as `99+`. */
export const MAX_UNREAD_COUNT = 100;

/**
 * A chat as one member receives it. The server creates it at the first `join` or message, or when
 * a second user is confirmed for its show.
 */
export interface Chat {
  id: string;
  type: ChatType;
  showId: string | null;
  bandId: string | null;
  memberIds: string[];
  /** The sequence number of the latest message, or 0. */
  lastSequence: number;
  /** The latest message whose sender the member has not blocked, with its text shortened. */
  lastMessage: Pick<Message, 'senderId' | 'senderName' | 'text'> | null;
  /** The ISO 8601 instant of `lastMessage`. */
  lastMessageAt: string | null;
  /** The messages that were unread at publication. A later read marker may cover some of them. */
  unreadSequences: number[];
}

/** Returns the id of the only chat of the band or show `parentId`. */
export function getChatId(type: ChatType, parentId: string): string {
  return `${type}-chat:${parentId}`;
}

export function parseChatId(
  chatId: string,
): { type: ChatType; parentId: string } | undefined {
  const match = /^(band|show)-chat:(.+)$/.exec(chatId);
  return match ? { type: match[1] as ChatType, parentId: match[2] } : undefined;
}

export function listShowChatMemberIds(
  show: Show,
  slots: readonly LineupMember[],
): string[] {
  const confirmedSlots = slots.filter(slot => slot.status === 'confirmed');
  return listDistinct([
    show.ownerId,
    ...confirmedSlots.map(slot => slot.userId),
  ]);
}

export function listBandChatMemberIds({ band, members }: BandRoster): string[] {
  const acceptedMembers = members.filter(({ status }) => status === 'accepted');
  return listDistinct([
    band.ownerId,
    ...acceptedMembers.map(member => member.userId),
  ]);
}
