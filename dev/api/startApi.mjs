// Creates and migrates the development database, then starts the API on loopback.
import {getDatabaseUrl} from './databaseUrl.mjs';
import {prepareServer, SetupError} from './setup.mjs';

try {
  await prepareServer();
} catch (error) {
  if (!(error instanceof SetupError)) {
    throw error;
  }
  console.log(`The app runs without the API. ${error.message}`);
  process.exit(0);
}

process.env.DATABASE_URL = getDatabaseUrl();
process.env.HOST = '127.0.0.1';

// The imports are dynamic because they need the packages that prepareServer checks.
const {migrateDatabase} = await import('../../server/src/migrate.js');
await migrateDatabase(process.env.DATABASE_URL);
await import('../../server/src/server.js');
