import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import { EDITABLE_TYPES, type RecordType } from './recordTypes';

export const MAX_PUSH_MUTATION_COUNT = 500;
export const MAX_PUSH_BYTE_COUNT = 2 * 1024 * 1024;
export const MAX_PAGE_RECORD_COUNT = 1_000;

export const mutationSchema = z.object({
  id: idSchema,
  type: z.enum(EDITABLE_TYPES),
  // Derived ids contain up to two plain ones, and must fit `idSchema` too.
  recordId: idSchema.refine(
    id => id.length <= 100 || id.includes(':'),
    'Expected at most 100 characters.',
  ),
  operation: z.enum(['upsert', 'delete']),
  /** Only the fields that changed. */
  fields: z.record(z.string(), z.unknown()).default({}),
  /** Epoch milliseconds. */
  updatedAt: z.int().nonnegative(),
});

export type Mutation = z.output<typeof mutationSchema>;

export type RejectionCode = 'invalid' | 'forbidden' | 'deleted' | 'conflict';

export interface Rejection {
  /** Null when the mutation has no string `id`. */
  mutationId: string | null;
  code: RejectionCode;
  message: string;
}

/** A mutation that the server rejected, kept on the device with what the user entered. */
export interface RejectedMutation extends Mutation {
  code: RejectionCode;
  message: string;
}

export interface PushResult {
  rejections: Rejection[];
  /** Mutations that need a subscription. They stay queued until it is renewed. */
  deferredMutationIds: string[];
}

/** A record on the wire. `data` omits the fields hidden from its recipient, and is null once deleted. */
export interface SyncRecord {
  type: RecordType;
  id: string;
  data: object | null;
}

export interface PullPage {
  records: SyncRecord[];
  cursor: string;
  hasMore: boolean;
  serverTime: number;
}
