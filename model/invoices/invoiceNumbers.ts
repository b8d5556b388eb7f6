/** An invoice number is a sequence, such as `1004`. One issued offline adds a device suffix: `1004-7F3A`. */
import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import type { InvoiceFields } from './invoice';

const SEQUENCE_PATTERN = /^\d{1,12}(?!\d)/;

export const numberRequestSchema = z.object({
  invoiceId: idSchema,
  /** The device's next sequence, which reflects settings and invoices that are not synced yet. */
  minSequence: z.int().min(1).max(1e12),
});

export type NumberRequest = z.output<typeof numberRequestSchema>;

/** Returns the sequence with which `invoiceNumber` starts, or 0 if it has none. */
export function parseSequence(invoiceNumber: string | null): number {
  return Number(invoiceNumber?.match(SEQUENCE_PATTERN)?.[0] ?? 0);
}

/** Returns the sequence after the highest of `invoices`, and at least `startNumber`. */
export function getNextSequence(
  invoices: readonly InvoiceFields[],
  startNumber: number,
): number {
  return invoices.reduce(
    (sequence, { number }) => Math.max(sequence, parseSequence(number) + 1),
    startNumber,
  );
}

/** Parses a typed start number such as `2001` or `#2,001`. Returns NaN for any other `text`. */
export function parseStartNumber(text: string): number {
  const digits = text.replace(/[\s#,]/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
