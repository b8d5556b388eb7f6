import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../database/tables';

type UserId = string | Expression<string>;

/** Returns an SQL condition that is true when either user has blocked the other. */
export function buildBlockCondition(
  left: UserId,
  right: UserId,
): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT 1 FROM blocks WHERE blocks.deleted_at IS NULL
      AND (blocks.owner_id, blocks.blocked_user_id) IN ((${left}, ${right}), (${right}, ${left}))
  )`;
}

/** Returns an SQL condition that is true when the users have an accepted connection. */
function buildConnectionCondition(
  left: UserId,
  right: UserId,
): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT 1 FROM connections WHERE connections.deleted_at IS NULL AND connections.status = 'accepted'
      AND (connections.owner_id, connections.to_user_id) IN ((${left}, ${right}), (${right}, ${left}))
  )`;
}

async function evaluateCondition(
  database: Database,
  condition: RawBuilder<boolean>,
): Promise<boolean> {
  const { rows } = await sql<{
    isTrue: boolean;
  }>`SELECT ${condition} AS is_true`.execute(database);
  return rows[0].isTrue;
}

export function hasBlockBetween(
  database: Database,
  leftUserId: string,
  rightUserId: string,
): Promise<boolean> {
  return evaluateCondition(
    database,
    buildBlockCondition(leftUserId, rightUserId),
  );
}

export function hasConnectionBetween(
  database: Database,
  leftUserId: string,
  rightUserId: string,
): Promise<boolean> {
  return evaluateCondition(
    database,
    buildConnectionCondition(leftUserId, rightUserId),
  );
}
