import { z } from 'zod';
import { allowNull, idSchema, shortTextSchema } from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';
import { termsSchema } from '../lineup/terms';

export const MAX_BAND_MEMBER_COUNT = 50;

export const bandMemberFieldsSchema = z
  .object({
    bandId: idSchema,
    userId: allowNull(idSchema),
    contactId: allowNull(idSchema),
    /** The server replaces it with the name of the user or contact. */
    name: shortTextSchema,
    /** The defaults for the member's lineup slots. */
    ...termsSchema.shape,
    /** A member without a `userId` is always `accepted`. A user who left is `declined`. */
    status: z.enum(['invited', 'accepted', 'declined']).default('invited'),
  })
  .refine(member => member.userId !== null || member.contactId !== null, {
    path: ['userId'],
    message: 'Choose a musician or a contact.',
  });

export type BandMember = OwnedRecord & z.output<typeof bandMemberFieldsSchema>;
export type BandMemberStatus = BandMember['status'];

/** Returns the member id for the user or contact `personId`, so two devices add a person once. */
export function getBandMemberId(bandId: string, personId: string): string {
  return `band-member:${bandId}:${personId}`;
}

/** Invited and accepted members see the band, and fill its lineups. */
export function isActiveBandMember(member: BandMember): boolean {
  return member.status !== 'declined';
}
