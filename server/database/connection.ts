import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './tables';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 20_000;

/** Makes each column type arrive as the value that the model uses. */
function createTypeParsers(): TypeOverrides {
  const parseTimestamp = types.getTypeParser(types.builtins.TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  // Dates stay text. As a local Date, pg's default, one can shift by a day and change its tax year.
  parsers.setTypeParser(types.builtins.DATE, value => value);
  parsers.setTypeParser(types.builtins.TIME, value => value.slice(0, 5));
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, value =>
    parseTimestamp(value).toISOString(),
  );
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // Without both listeners, a database restart is an uncaught exception.
  const logError = (error: Error): void =>
    logger.warn({ error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
