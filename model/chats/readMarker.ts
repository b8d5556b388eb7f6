import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

export const readMarkerFieldsSchema = z.object({
  chatId: idSchema,
  /** The owner has read every message up to this sequence number. */
  sequence: z.int32().min(0),
});

/** A synced record, so a chat that is read offline becomes read on the owner's other devices too. */
export type ReadMarker = OwnedRecord & z.output<typeof readMarkerFieldsSchema>;

export function getReadMarkerId(userId: string, chatId: string): string {
  return `read-marker:${userId}:${chatId}`;
}
