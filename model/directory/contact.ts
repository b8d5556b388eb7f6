import { z } from 'zod';
import { payHandlesSchema } from '../account/payHandles';
import {
  allowNull,
  createNameSchema,
  createTextSchema,
  emailSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

const MIN_PHONE_DIGIT_COUNT = 7;

export const phoneSchema = createTextSchema(40).refine(
  phone => phone.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
  'Enter a phone number, like (615) 555-0142.',
);

export const contactFieldsSchema = z.object({
  name: createNameSchema('Enter the contact’s name.'),
  phone: allowNull(phoneSchema),
  email: allowNull(emailSchema),
  role: shortTextSchema,
  payHandles: payHandlesSchema.default({}),
});

export type ContactFields = z.output<typeof contactFieldsSchema>;

interface ContactComputedFields {
  /** The user whose verified email address is `email`. */
  linkedUserId: string | null;
}

export const CONTACT_COMPUTED_DEFAULTS: ContactComputedFields = {
  linkedUserId: null,
};

export type Contact = OwnedRecord & ContactFields & ContactComputedFields;
