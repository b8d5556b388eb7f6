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
