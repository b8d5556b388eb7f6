import { z } from 'zod';
import { idSchema, shortTextSchema } from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

export const blockFieldsSchema = z.object({
  blockedUserId: idSchema,
  /** The blocked user's name when they were blocked. */
  name: shortTextSchema,
});

/** Only its owner receives a block. Deleting it unblocks. */
export type Block = OwnedRecord & z.output<typeof blockFieldsSchema>;

export function getBlockId(userId: string, blockedUserId: string): string {
  return `block:${userId}:${blockedUserId}`;
}
