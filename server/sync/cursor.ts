import { z } from 'zod';
import type { Database } from '../database/tables';
import { HttpError } from '../http/HttpError';

/** A position in one user's change history. `epoch` changes when the database is restored. */
export interface Cursor {
  epoch: string;
  version: number;
}

export const cursorSchema = z
  .string()
  .regex(/^[0-9a-f-]{36}\.\d{1,15}$/, 'Expected the cursor of an earlier pull.')
  .transform((text): Cursor => {
    const [epoch, version] = text.split('.');
    return { epoch, version: Number(version) };
  });

export function formatCursor({ epoch, version }: Cursor): string {
  return `${epoch}.${version}`;
}

/**
 * Returns the end of the history of `userId`. Throws a 409 when `since` is not part of that
 * history, which means that the database was restored from a backup.
 */
export async function readLatestCursor(
  database: Database,
  userId: string,
  since: Cursor | undefined,
): Promise<Cursor> {
  const latest = await database
    .selectFrom(['syncEpoch', 'syncCounters'])
    .select(['syncEpoch.value as epoch', 'syncCounters.version'])
    .where('syncCounters.userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (
    since &&
    (since.epoch !== latest.epoch || since.version > latest.version)
  ) {
    throw new HttpError(
      409,
      'epoch_changed',
      'The since cursor predates a database restore. Pull without it.',
    );
  }
  return latest;
}
