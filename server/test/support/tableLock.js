import {setTimeout} from 'node:timers/promises';
import pg from 'pg';

const POLL_INTERVAL_MS = 10;
const SELECT_BLOCKED_QUERIES = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))';

/** Blocks every query on `tableName` until `releaseLock` is called. */
export async function lockTable(databaseUrl, tableName) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);

  async function waitForBlockedQuery() {
    while ((await client.query(SELECT_BLOCKED_QUERIES)).rowCount === 0) {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  return {waitForBlockedQuery, releaseLock: () => client.end()};
}
