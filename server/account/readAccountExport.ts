import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { ServerContext } from '../ServerContext';

/** Reads the views that sync publishes, so the export holds nothing that the user may not see. */
async function readRecordsByType(
  database: Database,
  userId: string,
): Promise<Record<string, object[]>> {
  const rows = await database
    .selectFrom('syncRecords')
    .select(['type', sql<object[]>`json_agg(data ORDER BY id)`.as('records')])
    .where('userId', '=', userId)
    .where('data', 'is not', null)
    .groupBy('type')
    .orderBy('type')
    .execute();
  return Object.fromEntries(rows.map(({ type, records }) => [type, records]));
}

/** Returns the synced records of `userId`, and what they wrote outside sync. Receipt images are left out. */
export async function readAccountExport(
  { database, getNow }: ServerContext,
  userId: string,
): Promise<object> {
  return {
    exportedAt: new Date(getNow()).toISOString(),
    records: await readRecordsByType(database, userId),
    messages: await database
      .selectFrom('messages')
      .select(['chatId', 'text', 'sentAt'])
      .where('senderId', '=', userId)
      .orderBy('sentAt')
      .execute(),
    gearPosts: await database
      .selectFrom('gearPosts')
      .select([
        'id',
        'item',
        'neededBy',
        'lat',
        'lng',
        'areaName',
        'isResolved',
      ])
      .where('authorId', '=', userId)
      .orderBy('neededBy')
      .execute(),
    gearReplies: await database
      .selectFrom('gearReplies')
      .select(['postId', 'text', 'createdAt'])
      .where('authorId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    reports: await database
      .selectFrom('reports')
      .select(['targetKind', 'reason', 'createdAt'])
      .where('reporterId', '=', userId)
      .orderBy('createdAt')
      .execute(),
  };
}
