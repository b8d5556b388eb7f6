import { z } from 'zod';
import {
  allowNull,
  amountCentsSchema,
  createTextSchema,
  idSchema,
  isoDateSchema,
  MAX_NAME_LENGTH,
  milesSchema,
  notesSchema,
} from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

const INCOME_CATEGORIES = [
  'show',
  'tips',
  'merch',
  'lessons',
  'session',
  'other_income',
] as const;
const EXPENSE_CATEGORIES = [
  'gear',
  'travel',
  'supplies',
  'food',
  'fees',
  'band_pay',
  'other_expense',
] as const;

export const ENTRY_KINDS = ['income', 'expense'] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];
export type IncomeCategory = (typeof INCOME_CATEGORIES)[number];
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type Category = IncomeCategory | ExpenseCategory;

export const CATEGORIES_BY_KIND: Record<EntryKind, readonly Category[]> = {
  income: INCOME_CATEGORIES,
  expense: EXPENSE_CATEGORIES,
};

export const TRAVEL_TYPES = [
  'mileage',
  'vehicle',
  'parking_tolls',
  'trip',
] as const;
export type TravelType = (typeof TRAVEL_TYPES)[number];

export const moneyEntryFieldsSchema = z
  .object({
    kind: z.enum(ENTRY_KINDS),
    amountCents: amountCentsSchema,
    date: isoDateSchema,
    category: z.enum([...INCOME_CATEGORIES, ...EXPENSE_CATEGORIES]),
    showId: allowNull(idSchema),
    venueId: allowNull(idSchema),
    /** Copied from the linked show or venue. An imported entry may have a name and no link. */
    venueName: allowNull(createTextSchema(MAX_NAME_LENGTH)),
    note: notesSchema,
    autoCategorized: z.boolean().default(false),
    /** Income that is owed to the user. It counts in no total until it is paid. */
    isAwaitingPayment: z.boolean().default(false),
    /** Who received a `band_pay` expense. */
    payeeName: allowNull(createTextSchema(MAX_NAME_LENGTH)),
    travelType: allowNull(z.enum(TRAVEL_TYPES)),
    miles: allowNull(milesSchema),
    receiptId: allowNull(idSchema),
    /** Shared by the entries of one CSV import, so the import can be undone. */
    importId: allowNull(idSchema),
  })
  .refine(entry => CATEGORIES_BY_KIND[entry.kind].includes(entry.category), {
    path: ['category'],
    message: 'Choose a category that matches income or expense.',
  })
  .refine(entry => entry.kind === 'income' || !entry.isAwaitingPayment, {
    path: ['isAwaitingPayment'],
    message: 'Only income can be awaiting payment.',
  });

export type MoneyEntryFields = z.output<typeof moneyEntryFieldsSchema>;

interface MoneyEntryComputedFields {
  /** True while `deriveShowMoney` maintains the entry. The user's own edit ends that. */
  isGenerated: boolean;
}

export const MONEY_ENTRY_COMPUTED_DEFAULTS: MoneyEntryComputedFields = {
  isGenerated: false,
};

export type MoneyEntry = OwnedRecord &
  MoneyEntryFields &
  MoneyEntryComputedFields;
