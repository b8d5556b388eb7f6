import { getZonedIsoDate } from '../../model/common/zonedTime';
import { buildUpsert } from '../../model/sync/change';
import { createAccount } from '../../server/auth/accounts';
import type { ServerContext } from '../../server/ServerContext';
import { pruneNotifications } from './pruneNotifications';
import { pushSeedChanges } from './pushSeedChanges';
import { seedAvailability } from './seedAvailability';
import { seedBands } from './seedBands';
import { seedBandShows } from './seedBandShows';
import { seedChats } from './seedChats';
import type { SeedContext } from './SeedContext';
import { seedDirectory } from './seedDirectory';
import { seedEverydayMoney } from './seedEverydayMoney';
import { seedFillRequests } from './seedFillRequests';
import { seedGearPosts } from './seedGearPosts';
import { seedInvoices } from './seedInvoices';
import { seedNetwork } from './seedNetwork';
import { seedReceipts } from './seedReceipts';
import { seedSetlists } from './seedSetlists';
import { seedSoloShows } from './seedSoloShows';
import { seedTax } from './seedTax';
import { TEST_LOGINS, TEST_PASSWORD, type SeedRole } from './testLogins';

const SEED_STEPS = [
  seedDirectory,
  seedBandShows,
  seedSoloShows,
  seedEverydayMoney,
  seedNetwork,
  seedBands,
  seedAvailability,
  seedSetlists,
  seedInvoices,
  seedReceipts,
  seedTax,
  seedChats,
  seedFillRequests,
  seedGearPosts,
];

async function createMusician(
  server: ServerContext,
  role: SeedRole,
): Promise<string> {
  const { email, name, instruments } = TEST_LOGINS[role];
  const userId = await createAccount(server, {
    email,
    password: TEST_PASSWORD,
  });
  const handle = `${email.split('@')[0]}GigtillDemo`;
  await pushSeedChanges(server, userId, [
    buildUpsert('user', userId, {
      name,
      instruments,
      areaName: 'Nashville, TN',
      homeLat: 36.17,
      homeLng: -86.77,
      lookingForWork: role !== 'leader',
      payHandles: { cash: handle, paypal: handle },
    }),
  ]);
  return userId;
}

/** Fills a database that has no account with four musicians and two years of their work. */
export async function seedDatabase(server: ServerContext): Promise<void> {
  if (
    await server.database
      .selectFrom('accounts')
      .select('id')
      .limit(1)
      .executeTakeFirst()
  ) {
    return;
  }
  const userIds = {
    leader: await createMusician(server, 'leader'),
    bassist: await createMusician(server, 'bassist'),
    drummer: await createMusician(server, 'drummer'),
    soloist: await createMusician(server, 'soloist'),
  };
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const context: SeedContext = {
    server,
    userIds,
    timeZone,
    today: getZonedIsoDate(server.getNow(), timeZone),
    pushChanges: (role, changes) =>
      pushSeedChanges(server, userIds[role], changes),
  };
  for (const runSeedStep of SEED_STEPS) {
    await runSeedStep(context);
  }
  await pruneNotifications(context);
}
