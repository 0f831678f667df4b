-- Up Migration

-- The route schemas validate the values. The tables have no CHECK constraint, because a violation would copy the
-- failing row, with a timestamp, to PostgreSQL's log.

CREATE TABLE feedback (
  -- Random, because a sequence would record the order of arrival.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  received_on date NOT NULL DEFAULT (now() AT TIME ZONE 'UTC')::date,
  text text NOT NULL,
  app_version text NOT NULL,
  os text NOT NULL
);

-- One counter per day, because a row per event would record the sequence of a user's actions.
CREATE TABLE event_counts (
  received_on date NOT NULL DEFAULT (now() AT TIME ZONE 'UTC')::date,
  name text NOT NULL,
  app_version text NOT NULL,
  os text NOT NULL,
  event_count bigint NOT NULL,
  PRIMARY KEY (received_on, name, app_version, os)
);

-- Down Migration

DROP TABLE event_counts;
DROP TABLE feedback;
