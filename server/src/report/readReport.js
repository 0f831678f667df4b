const IS_IN_RANGE = `received_on > (now() AT TIME ZONE 'UTC')::date - $1::integer`;

// Ordering by the random id hides the order of arrival within a day.
const SELECT_FEEDBACK = `
  SELECT to_char(received_on, 'YYYY-MM-DD') AS date, os, app_version AS "appVersion", text
  FROM feedback
  WHERE ${IS_IN_RANGE}
  ORDER BY received_on, id`;

const SELECT_EVENT_COUNTS = `
  SELECT to_char(received_on, 'YYYY-MM-DD') AS date, os, app_version AS "appVersion", name, event_count AS "eventCount"
  FROM event_counts
  WHERE ${IS_IN_RANGE}
  ORDER BY received_on, name, os, app_version`;

/** Reads the feedback and event counts of the last `dayCount` UTC days, today included, oldest first. */
export async function readReport(database, dayCount) {
  const feedback = await database.query(SELECT_FEEDBACK, [dayCount]);
  const eventCounts = await database.query(SELECT_EVENT_COUNTS, [dayCount]);
  return {feedback: feedback.rows, eventCounts: eventCounts.rows};
}
