import {loadConfig} from '../src/config.js';
import {migrateDatabase} from '../src/migrate.js';

const migrationNames = await migrateDatabase(loadConfig(process.env).databaseUrl);
console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'No pending migrations');
