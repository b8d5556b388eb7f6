import { hashPassword } from '../auth/passwords';
import { disconnectSession } from '../auth/sessions';
import type { ServerContext } from '../ServerContext';

/** Stores `newPassword`, and revokes the user's emailed codes and every session but `keptTokenHash`. */
export async function replacePassword(
  context: ServerContext,
  userId: string,
  newPassword: string,
  keptTokenHash: string | null,
): Promise<void> {
  const passwordHash = await hashPassword(newPassword);
  const revokedSessions = await context.database
    .transaction()
    .execute(async database => {
      await database
        .updateTable('accounts')
        .set({ passwordHash })
        .where('id', '=', userId)
        .execute();
      await database
        .deleteFrom('emailCodes')
        .where('userId', '=', userId)
        .execute();
      return database
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('tokenHash', 'is distinct from', keptTokenHash)
        .returning('tokenHash')
        .execute();
    });
  for (const { tokenHash } of revokedSessions) {
    disconnectSession(context, tokenHash);
  }
}
