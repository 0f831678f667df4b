import {existsSync} from 'node:fs';
import pg from 'pg';
import {getDatabaseUrl} from './databaseUrl.mjs';

const FASTIFY_DIRECTORY = new URL('../../server/node_modules/fastify', import.meta.url);
const CONNECTION_TIMEOUT_MS = 5000;

// PostgreSQL's SQLSTATE codes.
const MISSING_DATABASE_CODE = '3D000';
const ACCESS_DENIED_CODES = ['28000', '28P01', '42501'];

/** A missing prerequisite. The message is one line that says what to do. */
export class SetupError extends Error {}

function describeDatabaseError(error) {
  const {host, username} = new URL(getDatabaseUrl());
  if (!ACCESS_DENIED_CODES.includes(error.code)) {
    return `PostgreSQL is unavailable at ${host} (${error.code ?? error.message}). Start it, or set DATABASE_URL.`;
  }
  if (process.env.DATABASE_URL) {
    return `PostgreSQL refused the login ${username} (${error.message}). Correct DATABASE_URL, or unset it.`;
  }
  return `PostgreSQL refused the login ${username}. Create it: sudo -u postgres psql < dev/api/createRole.sql (Homebrew: psql postgres < dev/api/createRole.sql)`;
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS});
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new SetupError(describeDatabaseError(error), {cause: error});
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== MISSING_DATABASE_CODE) {
      throw error;
    }
    const databaseName = decodeURI(new URL(databaseUrl).pathname.slice(1));
    await runStatement(getDatabaseUrl('postgres'), `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}

/** Checks the server's prerequisites and creates the database at `getDatabaseUrl()`. Throws a SetupError. */
export async function prepareServer() {
  if (!existsSync(FASTIFY_DIRECTORY)) {
    throw new SetupError("The server's packages are missing. Install them: npm ci --prefix server");
  }
  await createDatabaseIfMissing(getDatabaseUrl());
}
