// SKELETON
import { z } from 'zod';
import type { OwnedRecord } from '../common/ownedRecord';

export const joinRequestFieldsSchema = z.object({ name: z.string() });

export type JoinRequest = OwnedRecord &
  z.output<typeof joinRequestFieldsSchema>;
