import { z } from 'zod';
import {
  buildPosition,
  roundHomeCoordinate,
  type Coordinates,
} from '../common/coordinates';
import {
  allowNull,
  createNameSchema,
  latitudeSchema,
  longitudeSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';
import { instrumentSchema } from './instruments';
import { payHandlesSchema } from './payHandles';

export const userFieldsSchema = z.object({
  /** Empty until the user finishes Profile Setup. */
  name: shortTextSchema,
  instruments: z.array(instrumentSchema.min(1)).max(30).default([]),
  areaName: shortTextSchema,
  homeLat: allowNull(latitudeSchema.overwrite(roundHomeCoordinate)),
  homeLng: allowNull(longitudeSchema.overwrite(roundHomeCoordinate)),
  radiusKm: z.number().min(1).max(500).default(40),
  lookingForWork: z.boolean().default(false),
  payHandles: payHandlesSchema.default({}),
  hasEmailAlerts: z.boolean().default(true),
});

export const profileFormSchema = userFieldsSchema.extend({
  name: createNameSchema('Enter your name.'),
});

export type UserFields = z.output<typeof userFieldsSchema>;
export type User = OwnedRecord & UserFields;

/** A town that can be a user's home area. */
export interface Area extends Coordinates {
  name: string;
}

export function getHomePosition({
  homeLat,
  homeLng,
}: Pick<User, 'homeLat' | 'homeLng'>): Coordinates | null {
  return buildPosition(homeLat, homeLng);
}
