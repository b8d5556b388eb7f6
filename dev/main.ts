/** The entry point of `npm run dev`: the real server with seed data, and the browser preview. */
import path from 'node:path';
import { readConfiguration } from '../server/configuration';
import { createLogger } from '../server/logger';
import { startServer } from '../server/startServer';
import { startTimer } from '../server/timer/timerJobs';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases';
import { createFakeMailer } from './fakes/fakeMailer';
import { fakePurchaseVerifier } from './fakes/fakePurchaseVerifier';
import { seedDatabase } from './seed/seedDatabase';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';
import { createSubscriptionStateRoute } from './subscriptionStates';

async function runDevelopment(): Promise<void> {
  const configuration = readConfiguration({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
    // The test logins are public, so the server stays on loopback whatever HOST says.
    HOST: '127.0.0.1',
  });
  await createDatabaseIfMissing(configuration.databaseUrl);
  const server = await startServer(configuration, {
    logger: createLogger(configuration.logLevel),
    getNow: Date.now,
    purchaseVerifiers: { appStore: fakePurchaseVerifier },
    mailer: createFakeMailer(({ to, subject, text }) =>
      console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
    ),
  });
  await seedDatabase({ ...server.context, mailer: null });
  startTimer(server.context);

  const { createServer } = await import('vite');
  const preview = await createServer({
    configFile: path.join(__dirname, 'browser/vite.config.mts'),
    plugins: [
      {
        name: 'subscription-state',
        configureServer({ middlewares }) {
          middlewares.use(createSubscriptionStateRoute(server.context));
        },
      },
    ],
    server: { proxy: { '^/(?!preview|$)': { target: server.url, ws: true } } },
  });
  await preview.listen();

  console.log(
    `Preview: ${preview.resolvedUrls?.local[0]}\nServer:  ${server.url}`,
  );
  console.log(`Test logins (password: ${TEST_PASSWORD})`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(22)}${description}`);
  }
}

runDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
