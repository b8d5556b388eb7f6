// SKELETON
import { z } from 'zod';
import type { OwnedRecord } from '../common/ownedRecord';

export const bandFieldsSchema = z.object({ name: z.string() });

export type Band = OwnedRecord & z.output<typeof bandFieldsSchema>;
