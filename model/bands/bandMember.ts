// SKELETON
import { z } from 'zod';
import type { OwnedRecord } from '../common/ownedRecord';

export const bandMemberFieldsSchema = z.object({ name: z.string() });

export type BandMember = OwnedRecord & z.output<typeof bandMemberFieldsSchema>;
