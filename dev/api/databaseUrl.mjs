// createRole.sql creates this login.
const DEVELOPMENT_DATABASE_URL = 'postgres://milli_dev:milli_dev@127.0.0.1:5432/milli_dev';

/** Returns DATABASE_URL or else the development URL. `databaseName` selects another database on the same server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEVELOPMENT_DATABASE_URL);
  if (databaseName) {
    url.pathname = `/${databaseName}`;
  }
  return url.href;
}
