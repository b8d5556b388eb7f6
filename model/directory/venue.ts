import { z } from 'zod';
import {
  allowNull,
  createNameSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  milesSchema,
  notesSchema,
} from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

export const venueFieldsSchema = z.object({
  name: createNameSchema('Enter the venue’s name.'),
  address: createTextSchema(500).default(''),
  lat: allowNull(latitudeSchema),
  lng: allowNull(longitudeSchema),
  contactId: allowNull(idSchema),
  notes: notesSchema,
  roundTripMiles: allowNull(milesSchema),
});

export type VenueFields = z.output<typeof venueFieldsSchema>;
export type Venue = OwnedRecord & VenueFields;
