import { z } from 'zod';
import { isValidTimeZone } from './zonedTime';

export const MAX_AMOUNT_CENTS = 100_000_000;
export const MAX_NAME_LENGTH = 200;
const MAX_NOTES_LENGTH = 5_000;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN =
  /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'This text has a character that can’t be saved.',
    );
}

export function createNameSchema(emptyMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, emptyMessage);
}

/** Makes `schema` accept null, and read a missing value as null. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH).default('');
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH).default('');

export const idSchema = z
  .string('Expected an id.')
  .regex(
    /^[\w:.-]{1,250}$/,
    'Expected 1 to 250 characters of A-Z a-z 0-9 _:.-',
  );

export const amountCentsSchema = z
  .number('Enter an amount, like 150 or 150.50.')
  .positive('Enter an amount above $0.')
  .max(MAX_AMOUNT_CENTS, 'Enter $1,000,000 or less.')
  .int('Enter whole cents, like 150.50.');

export const isoDateSchema = z.iso
  .date('Choose a real date.')
  .refine(
    date => date >= '1950-01-01' && date <= '2100-12-31',
    'Choose a date between 1950 and 2100.',
  );

export const isoDateTimeSchema = z.iso
  .datetime({
    offset: true,
    error: 'Choose a date and time.',
  })
  .refine(
    instant => isoDateSchema.safeParse(instant.slice(0, 10)).success,
    'Choose a date between 1950 and 2100.',
  );

export const clockTimeSchema = z
  .string('Choose a time.')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

export const timeZoneSchema = z
  .string('Choose a time zone.')
  .max(64)
  .refine(isValidTimeZone, 'Choose a time zone.');

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address, like dana@example.com.'));

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const orderSchema = z.int().min(-1_000_000).max(1_000_000).default(0);

export const milesSchema = z
  .number('Enter miles, like 42 or 42.5.')
  .positive('Enter more than 0 miles.')
  .max(100_000, 'Enter 100,000 miles or fewer.');
