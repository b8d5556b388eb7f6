import { z } from 'zod';
import {
  clockTimeSchema,
  createNameSchema,
  idSchema,
  orderSchema,
} from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

export const itineraryItemFieldsSchema = z.object({
  showId: idSchema,
  label: createNameSchema('Say what happens, like Load-in.'),
  time: clockTimeSchema,
  order: orderSchema,
});

export type ItineraryItemFields = z.output<typeof itineraryItemFieldsSchema>;
export type ItineraryItem = OwnedRecord & ItineraryItemFields;
