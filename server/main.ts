import { readConfiguration } from './configuration';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { startServer } from './startServer';
import { createPurchaseVerifiers } from './subscription/stores/createPurchaseVerifiers';
import { startTimer } from './timer/timerJobs';

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function runServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const logger = createLogger(configuration.logLevel);
  const server = await startServer(configuration, {
    logger,
    getNow: Date.now,
    purchaseVerifiers: createPurchaseVerifiers(process.env, Date.now),
    mailer: configuration.smtp && createSmtpMailer(configuration.smtp),
  });
  const stopTimer = startTimer(server.context);
  logger.info({ url: server.url }, 'Server listening');

  const handleSignal = async (signal: string): Promise<void> => {
    logger.info({ signal }, 'Server stopping');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await stopTimer();
    await server.stop();
  };
  process.once('SIGINT', handleSignal);
  process.once('SIGTERM', handleSignal);
}

runServer().catch((error: unknown) => {
  createLogger('fatal').fatal({ error }, 'Server failed to start');
  process.exit(1);
});
