import { buildUpsert } from '../../model/sync/change';
import { markEmailVerified } from '../../server/auth/accounts';
import type { SeedContext } from './SeedContext';
import type { SeedRole } from './testLogins';

const CONNECTIONS: [SeedRole, SeedRole, 'pending' | 'accepted'][] = [
  ['leader', 'bassist', 'accepted'],
  ['leader', 'drummer', 'accepted'],
  ['soloist', 'leader', 'accepted'],
  ['bassist', 'drummer', 'accepted'],
  ['drummer', 'soloist', 'accepted'],
  ['soloist', 'bassist', 'pending'],
];

export async function seedNetwork({
  server,
  userIds,
  pushChanges,
}: SeedContext): Promise<void> {
  for (const userId of Object.values(userIds)) {
    await markEmailVerified(server, userId);
  }
  for (const [sender, recipient, status] of CONNECTIONS) {
    const id = `${sender}-${recipient}`;
    await pushChanges(sender, [
      buildUpsert('connection', id, { toUserId: userIds[recipient] }),
    ]);
    if (status === 'accepted') {
      await pushChanges(recipient, [buildUpsert('connection', id, { status })]);
    }
  }
}
