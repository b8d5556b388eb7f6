/** The stored result of each mutation, which makes a repeated push harmless. */
import { sql } from 'kysely';
import type { Rejection } from '../../model/sync/protocol';
import type { Database } from '../database/tables';

/** The rejection of each mutation id, or null for a mutation that was applied. */
export type MutationResults = Map<string, Rejection | null>;

export async function readMutationResults(
  database: Database,
  userId: string,
  mutationIds: string[],
): Promise<MutationResults> {
  const rows = await database
    .selectFrom('processedMutations')
    .select(['id', 'rejectionCode as code', 'rejectionMessage as message'])
    .where('userId', '=', userId)
    .where('id', '=', sql<string>`ANY(${mutationIds}::text[])`)
    .execute();
  return new Map(
    rows.map(({ id, code, message }) => [
      id,
      code && { mutationId: id, code, message: message ?? '' },
    ]),
  );
}

export async function writeMutationResults(
  database: Database,
  userId: string,
  results: MutationResults,
): Promise<void> {
  const rejections = [...results.values()];
  await sql`
    INSERT INTO processed_mutations (user_id, id, rejection_code, rejection_message)
    SELECT ${userId}, * FROM unnest(
      ${[...results.keys()]}::text[],
      ${rejections.map(rejection => rejection?.code ?? null)}::text[],
      ${rejections.map(rejection => rejection?.message ?? null)}::text[]
    )
  `.execute(database);
}
