import {
  createTemporaryDatabase,
  dropTemporaryDatabase,
} from '../../dev/databases';
import { createFakeMailer } from '../../dev/fakes/fakeMailer';
import { fakePurchaseVerifier } from '../../dev/fakes/fakePurchaseVerifier';
import { readConfiguration } from '../../server/configuration';
import { createLogger } from '../../server/logger';
import type { ServerDependencies } from '../../server/ServerContext';
import { startServer, type RunningServer } from '../../server/startServer';
import { createTestClock, TEST_START_TIME } from './testClock';

export type TestServer = ReturnType<typeof setUpTestServer>;

/**
 * Runs the real server on a temporary database for a test file. Its clock is reset before each test.
 * No timer runs, since it would race a test that moves the clock: a test calls the job that it needs.
 */
export function setUpTestServer(
  dependencies: Partial<ServerDependencies> = {},
) {
  const clock = createTestClock();
  const mailer = createFakeMailer();
  const instances: RunningServer[] = [];
  let databaseUrl: string;

  /** Starts a further server on the same database. */
  async function startInstance() {
    const configuration = readConfiguration({
      DATABASE_URL: databaseUrl,
      PORT: '0',
    });
    const instance = await startServer(configuration, {
      logger: createLogger('error'),
      getNow: clock.getNow,
      mailer,
      purchaseVerifiers: { appStore: fakePurchaseVerifier },
      ...dependencies,
    });
    instances.push(instance);
    return {
      ...instance,
      stop() {
        instances.splice(instances.indexOf(instance), 1);
        return instance.stop();
      },
    };
  }

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
    await startInstance();
  });
  beforeEach(() => clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await Promise.all(instances.map(instance => instance.stop()));
    if (databaseUrl) {
      await dropTemporaryDatabase(databaseUrl);
    }
  });

  return {
    clock,
    mailer,
    startInstance,
    get url() {
      return instances[0].url;
    },
    get context() {
      return instances[0].context;
    },
  };
}
