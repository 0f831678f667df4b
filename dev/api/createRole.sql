-- Creates the login for local development and tests. Idempotent.
-- The password is public: run this only on a development machine.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'milli_dev') THEN
    CREATE ROLE milli_dev;
  END IF;
END
$$;

ALTER ROLE milli_dev WITH LOGIN CREATEDB PASSWORD 'milli_dev';
