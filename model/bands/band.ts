import { z } from 'zod';
import { createNameSchema, shortTextSchema } from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

export const bandFieldsSchema = z.object({
  name: createNameSchema('Enter the band’s name.'),
  /** The server replaces it with the name of the owner's account. */
  ownerName: shortTextSchema,
});

/** A saved roster. Its owner and its invited and accepted members receive it. */
export type Band = OwnedRecord & z.output<typeof bandFieldsSchema>;
