import { z } from 'zod';
import { instrumentSchema } from '../account/instruments';
import type { PayHandles } from '../account/payHandles';
import {
  allowNull,
  amountCentsSchema,
  idSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

export const PAYMENT_ROLES = [
  'paidByLeader',
  'paidByVenue',
  'payer',
  'unpaid',
] as const;
export type PaymentRole = (typeof PAYMENT_ROLES)[number];

const LINEUP_STATUSES = [
  'invited',
  'requested',
  'confirmed',
  'declined',
  'removed',
] as const;
export type LineupStatus = (typeof LINEUP_STATUSES)[number];

export const lineupMemberFieldsSchema = z
  .object({
    showId: idSchema,
    userId: allowNull(idSchema),
    contactId: allowNull(idSchema),
    /** Displayed until the server replaces it with the name of the user or contact. */
    name: shortTextSchema,
    instrument: instrumentSchema.default(''),
    paymentRole: z.enum(PAYMENT_ROLES).default('paidByLeader'),
    agreedPayCents: allowNull(amountCentsSchema),
    status: z.enum(LINEUP_STATUSES).default('invited'),
  })
  .refine(
    member =>
      member.userId !== null || member.contactId !== null || member.name !== '',
    {
      path: ['userId'],
      message: 'Choose a musician or a contact.',
    },
  );

export type LineupMemberFields = z.output<typeof lineupMemberFieldsSchema>;

interface LineupMemberComputedFields {
  payHandles: PayHandles;
}

export const LINEUP_MEMBER_COMPUTED_DEFAULTS: LineupMemberComputedFields = {
  payHandles: {},
};

export type LineupMember = OwnedRecord &
  LineupMemberFields &
  LineupMemberComputedFields;

/** Returns the slot id for the user or contact `personId`, so two devices add a person once. */
export function getLineupMemberId(showId: string, personId: string): string {
  return `lineup:${showId}:${personId}`;
}

/** Invited and confirmed members see the show and are told of its changes. */
export function isActiveMember(member: Pick<LineupMember, 'status'>): boolean {
  return member.status === 'invited' || member.status === 'confirmed';
}

/** Returns the confirmed member who pays the band in the owner's stead, if there is one. */
export function findPayerMember(
  members: readonly LineupMember[],
): LineupMember | undefined {
  return members.find(
    member =>
      member.paymentRole === 'payer' &&
      member.status === 'confirmed' &&
      member.userId !== member.ownerId,
  );
}

/** Returns the pay of `member` that comes out of the owner's fee. */
export function getPayFromFeeCents(member: LineupMember): number {
  const isPaidFromFee =
    member.userId !== member.ownerId &&
    (member.paymentRole === 'paidByLeader' || member.paymentRole === 'payer');
  return isPaidFromFee ? (member.agreedPayCents ?? 0) : 0;
}
