// SKELETON
import { z } from 'zod';
import type { OwnedRecord } from '../common/ownedRecord';

export const taxSettingsFieldsSchema = z.object({ name: z.string() });

export type TaxSettings = OwnedRecord &
  z.output<typeof taxSettingsFieldsSchema>;
