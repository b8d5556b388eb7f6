import { randomUUID } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/gigtill_dev';

const UNKNOWN_DATABASE_SQL_STATE = '3D000';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return new Client(databaseUrl).database ?? '';
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${(error as Error).message}). ` +
        `Start it, or set DATABASE_URL, for example to ${DEFAULT_DATABASE_URL}`,
      { cause: error },
    );
  }
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { cause } = error as Error;
    if (!(
      cause instanceof DatabaseError &&
      cause.code === UNKNOWN_DATABASE_SQL_STATE
    )) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

/** Creates a database on the development server, empty or as a copy of `sourceUrl`, and returns its URL. */
export async function createTemporaryDatabase(
  sourceUrl?: string,
): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `gigtill_tmp_${randomUUID().replace(/-/g, '')}`,
  );
  await createDatabase(databaseUrl, sourceUrl && getDatabaseName(sourceUrl));
  return databaseUrl;
}

export function dropTemporaryDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${name} WITH (FORCE)`,
  );
}
