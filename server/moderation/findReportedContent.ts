import { joinDetails } from '../../formatters/text';
import type { ReportTarget } from '../../model/moderation/report';
import type { Database } from '../database/tables';
import { loadAudienceCondition } from '../gear/gearPostAccess';

interface ReportedContent {
  authorId: string;
  text: string;
}

async function findProfile(
  database: Database,
  userId: string,
): Promise<ReportedContent | undefined> {
  const user = await database
    .selectFrom('users')
    .select(['name', 'instruments', 'areaName'])
    .where('id', '=', userId)
    .executeTakeFirst();
  return (
    user && {
      authorId: userId,
      text: joinDetails(user.name, ...user.instruments, user.areaName),
    }
  );
}

async function findFillRequest(
  database: Database,
  recipientId: string,
  requestId: string,
): Promise<ReportedContent | undefined> {
  const request = await database
    .selectFrom('fillRequests')
    .innerJoin('fillRecipients', 'fillRecipients.requestId', 'fillRequests.id')
    .select(['senderId', 'senderName', 'instrument', 'venueName', 'message'])
    .where('fillRequests.id', '=', requestId)
    .where('fillRecipients.userId', '=', recipientId)
    .executeTakeFirst();
  if (!request) {
    return undefined;
  }
  const { senderId, senderName, instrument, venueName, message } = request;
  return {
    authorId: senderId,
    text: joinDetails(senderName, instrument, venueName, message),
  };
}

/**
 * Returns the author and text of a target, if `reporterId` is in its audience. Blocks are
 * ignored, so that an author cannot prevent a report by blocking the reporter.
 */
export async function findReportedContent(
  database: Database,
  reporterId: string,
  { kind, id }: ReportTarget,
): Promise<ReportedContent | undefined> {
  switch (kind) {
    case 'profile':
      return findProfile(database, id);
    case 'message':
      return database
        .selectFrom('messages')
        .innerJoin('chatMembers', 'chatMembers.chatId', 'messages.chatId')
        .select(['senderId as authorId', 'text'])
        .where('messages.id', '=', id)
        .where('chatMembers.userId', '=', reporterId)
        .executeTakeFirst();
    case 'fillRequest':
      return findFillRequest(database, reporterId, id);
    case 'gearPost':
      return database
        .selectFrom('gearPosts')
        .select(['authorId', 'item as text'])
        .where('id', '=', id)
        .where(await loadAudienceCondition(database, reporterId))
        .executeTakeFirst();
    case 'gearReply':
      return database
        .selectFrom('gearReplies')
        .innerJoin('gearPosts', 'gearPosts.id', 'gearReplies.postId')
        .select(['gearReplies.authorId', 'text'])
        .where('gearReplies.id', '=', id)
        .where(await loadAudienceCondition(database, reporterId))
        .executeTakeFirst();
  }
}
