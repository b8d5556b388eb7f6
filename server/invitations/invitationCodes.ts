import { DAY_MS } from '../../model/common/isoDate';
import { INVITATION_LIFETIME_DAYS } from '../../model/invitations/invitation';
import { generateToken, hashToken } from '../auth/tokens';
import type { RecordTransaction } from '../sync/RecordTransaction';

/** Returns a new code for the slot `memberId`. Its earlier codes keep working. */
export async function createInvitationCode(
  { database, now }: RecordTransaction,
  memberId: string,
): Promise<string> {
  const code = generateToken();
  const expiresAt = new Date(now + INVITATION_LIFETIME_DAYS * DAY_MS);
  await database
    .deleteFrom('invitations')
    .where('expiresAt', '<=', new Date(now).toISOString())
    .execute();
  await database
    .insertInto('invitations')
    .values({
      codeHash: hashToken(code),
      memberId,
      expiresAt: expiresAt.toISOString(),
    })
    .execute();
  return code;
}

export async function findInvitedMemberId(
  { database, now }: RecordTransaction,
  code: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('invitations')
    .select('memberId')
    .where('codeHash', '=', hashToken(code))
    .where('expiresAt', '>', new Date(now).toISOString())
    .executeTakeFirst();
  return row?.memberId;
}

/** Revokes the codes of the slots whose `fieldName` is `id`. */
export async function revokeInvitationCodes(
  { database }: RecordTransaction,
  fieldName: 'id' | 'contactId' | 'userId',
  id: string,
): Promise<void> {
  const memberIds = database
    .selectFrom('lineupMembers')
    .select('id')
    .where(fieldName, '=', id);
  await database
    .deleteFrom('invitations')
    .where('memberId', 'in', memberIds)
    .execute();
}
