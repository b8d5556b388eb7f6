import { z } from 'zod';
import { amountCentsSchema } from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

const RATE_MESSAGE = 'Enter a percentage from 0 to 100, like 12 or 15.3.';
const rateSchema = z
  .number(RATE_MESSAGE)
  .min(0, RATE_MESSAGE)
  .max(1, RATE_MESSAGE);

export const taxSettingsFieldsSchema = z.object({
  seRate: rateSchema.default(0.153),
  /** The share of profit that self-employment tax applies to. */
  seBase: rateSchema.default(0.9235),
  incomeTaxRate: rateSchema.default(0.12),
  /** Keyed by `YYYY`. A year without wages has no key. */
  w2WagesCentsByYear: z
    .record(z.string().regex(/^(19|20|21)\d\d$/), amountCentsSchema)
    .default({}),
});

export type TaxSettingsFields = z.output<typeof taxSettingsFieldsSchema>;
export type TaxSettings = OwnedRecord & TaxSettingsFields;

export const DEFAULT_TAX_SETTINGS = taxSettingsFieldsSchema.parse({});

export function getTaxSettingsId(userId: string): string {
  return `tax-settings:${userId}`;
}

/** Parses a typed percentage such as `15.3` or ` 12 % ` to a fraction. Returns NaN for any other `text`. */
export function parsePercent(text: string): number {
  const match = /^(\d+(?:[.,]\d{0,4})?|[.,]\d{1,4})\s*%?$/.exec(text.trim());
  return match ? Number(`${match[1].replace(',', '.')}e-2`) : NaN;
}
