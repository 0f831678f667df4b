import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {loadConfig} from '../../src/config.js';
import {migrateDatabase} from '../../src/migrate.js';

async function queryRows(databaseUrl, statement, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const {rows} = await client.query(statement, values);
    return rows;
  } finally {
    await client.end();
  }
}

/** Creates a migrated database with a random name on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase() {
  const adminUrl = loadConfig(process.env).databaseUrl;
  const name = `milli_temporary_${randomBytes(6).toString('hex')}`;
  const url = new URL(adminUrl);
  url.pathname = `/${name}`;

  await queryRows(adminUrl, `CREATE DATABASE ${name}`);
  await migrateDatabase(url.href);

  return {
    url: url.href,
    queryRows: (statement, values) => queryRows(url.href, statement, values),
    /** Terminates this database's connections and refuses new ones. */
    async startOutage() {
      await queryRows(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await queryRows(
        adminUrl,
        'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
      );
    },
    endOutage: () => queryRows(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    dropDatabase: () => queryRows(adminUrl, `DROP DATABASE ${name}`),
  };
}
