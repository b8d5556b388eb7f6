/** The entry point of `npm run reports`. */
import { readConfiguration } from '../configuration';
import { createDatabase, createPool } from '../database/connection';
import { createLogger } from '../logger';
import { runReportCommand } from './runReportCommand';

async function runCommandLine(): Promise<void> {
  const { databaseUrl } = readConfiguration(process.env);
  const database = createDatabase(
    createPool(databaseUrl, createLogger('warn')),
  );
  try {
    const output = await runReportCommand(
      { database, getNow: Date.now },
      process.argv.slice(2),
    );
    process.stdout.write(`${output}\n`);
  } finally {
    await database.destroy();
  }
}

runCommandLine().catch((error: NodeJS.ErrnoException) => {
  // A refused connection can be an AggregateError, which has a code and no message.
  process.stderr.write(`${error.message || error.code}\n`);
  process.exitCode = 1;
});
