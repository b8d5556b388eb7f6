/** Only a verified email address links a contact to an account. */
import type { AccountDetails } from '../../model/account/credentials';
import type { Contact } from '../../model/directory/contact';
import { inviteLinkedUser } from '../invitations/contactSlots';
import { findReachableUser } from '../network/findReachableUser';
import type { RecordTransaction } from '../sync/RecordTransaction';

/** Returns the user, other than the owner and not blocked, who has verified `contact.email`. */
export async function findLinkedUserId(
  transaction: RecordTransaction,
  { ownerId, email }: Contact,
): Promise<string | null> {
  if (email === null) {
    return null;
  }
  // The lock makes a concurrent verification wait, so it finds this contact.
  const account = await transaction.database
    .selectFrom('accounts')
    .select(['id', 'isEmailVerified'])
    .where('email', '=', email)
    .where('id', '<>', ownerId)
    .forShare()
    .executeTakeFirst();
  if (!account?.isEmailVerified) {
    return null;
  }
  const user = await findReachableUser(transaction, ownerId, account.id);
  return user?.id ?? null;
}

/** Links every user's contacts that have the newly verified address of `account`. */
export async function linkContacts(
  transaction: RecordTransaction,
  account: AccountDetails,
): Promise<void> {
  const rows = await transaction.database
    .selectFrom('contacts')
    .select('id')
    .where('email', '=', account.email)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();
  for (const { id } of rows) {
    const contact = await transaction.findRecord('contact', id);
    if (contact) {
      const linkedUserId = await findLinkedUserId(transaction, contact);
      transaction.records.putRecord('contact', { ...contact, linkedUserId });
      await inviteLinkedUser(transaction, id);
    }
  }
}
