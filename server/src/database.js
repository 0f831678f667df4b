// A query settles within 6 s. That is below the app's timeout, so the app does not resend a write that is still running.
export const POOL_OPTIONS = {
  max: 10,
  connectionTimeoutMillis: 2000,
  // PostgreSQL cancels the statement. query_timeout covers a database that does not respond at all.
  statement_timeout: 3000,
  query_timeout: 4000,
};

export class DatabaseUnavailableError extends Error {}

/** The statements are constant and `values` are validated, so every failure is the database's, not the request's. */
async function runQuery(database, statement, values) {
  try {
    await database.query(statement, values);
  } catch (error) {
    throw new DatabaseUnavailableError('Database query failed', {cause: error});
  }
}

/** Rejects unless the database is reachable and has the tables. */
export function checkDatabase(database) {
  return runQuery(database, 'SELECT FROM feedback, event_counts LIMIT 0');
}

export function insertFeedback(database, {text, appVersion, os}) {
  return runQuery(database, 'INSERT INTO feedback (text, app_version, os) VALUES ($1, $2, $3)', [text, appVersion, os]);
}

// ORDER BY gives every server instance the same lock order, which prevents deadlocks.
const INCREMENT_EVENT_COUNTS = `
  INSERT INTO event_counts (name, app_version, os, event_count)
  SELECT name, "appVersion", os, count(*)
  FROM json_to_recordset($1) AS events (name text, "appVersion" text, os text)
  GROUP BY name, "appVersion", os
  ORDER BY name, "appVersion", os
  ON CONFLICT (received_on, name, app_version, os)
  DO UPDATE SET event_count = event_counts.event_count + excluded.event_count`;

/** Adds `events` ({name, appVersion, os}[]) to today's counts in one transaction. */
export function incrementEventCounts(database, events) {
  return runQuery(database, INCREMENT_EVENT_COUNTS, [JSON.stringify(events)]);
}
