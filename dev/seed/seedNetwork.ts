import { randomUUID } from 'node:crypto';
import type { UserFields } from '../../model/account/user';
import { buildUpsert } from '../../model/sync/change';
import { createAccount, markEmailVerified } from '../../server/auth/accounts';
import { pushSeedChanges } from './pushSeedChanges';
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

/** Musicians for searches to find. They have no test login, and the first asks the leader to connect. */
const OTHER_PROFILES: Partial<UserFields>[] = [
  {
    name: 'Camille Ortiz',
    instruments: ['trumpet'],
    areaName: 'Nashville, TN',
  },
  {
    name: 'Hank Delacroix',
    instruments: ['pedal steel', 'guitar'],
    areaName: 'Nashville, TN',
  },
  {
    name: 'Yuki Brennan',
    instruments: ['violin', 'mandolin'],
    areaName: 'Nashville, TN',
  },
  { name: 'Otis Fairley', instruments: ['drums'], areaName: 'Memphis, TN' },
];

async function seedOtherMusicians({
  server,
  userIds,
}: SeedContext): Promise<void> {
  for (const [index, profile] of OTHER_PROFILES.entries()) {
    const userId = await createAccount(server, {
      email: `musician${index + 1}@example.com`,
      password: randomUUID(),
    });
    const changes = [buildUpsert('user', userId, profile)];
    if (index === 0) {
      const fields = { toUserId: userIds.leader };
      changes.push(buildUpsert('connection', randomUUID(), fields));
    }
    await pushSeedChanges(server, userId, changes);
  }
}

export async function seedNetwork(context: SeedContext): Promise<void> {
  const { server, userIds, pushChanges } = context;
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
  await seedOtherMusicians(context);
}
