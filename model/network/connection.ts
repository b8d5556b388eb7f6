import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';
import { sortByText } from '../common/textSearch';
import type { RecordTables } from '../sync/RecordTable';
import type { Musician } from './musician';

export const connectionFieldsSchema = z.object({
  toUserId: idSchema,
  status: z.enum(['pending', 'accepted', 'declined']).default('pending'),
});

/** These are absent until the server has stored the request. */
interface ConnectionComputedFields {
  /** Equal to `ownerId`. */
  fromUserId?: string;
  /** ISO 8601 instant. */
  createdAt?: string;
}

/** `ownerId` is the user who asked to connect. Both users receive the record. */
export type Connection = OwnedRecord &
  z.output<typeof connectionFieldsSchema> &
  ConnectionComputedFields;

export function getOtherUserId(connection: Connection, userId: string): string {
  return connection.ownerId === userId
    ? connection.toUserId
    : connection.ownerId;
}

/** Returns the musicians with whom `userId` has an accepted connection, by name. */
export function listConnectedMusicians(
  tables: Pick<RecordTables, 'connection' | 'musician'>,
  userId: string,
): Musician[] {
  const musicians = tables.connection
    .listAll()
    .filter(connection => connection.status === 'accepted')
    .flatMap(
      connection =>
        tables.musician.getById(getOtherUserId(connection, userId)) ?? [],
    );
  return sortByText(musicians, musician => musician.name);
}
