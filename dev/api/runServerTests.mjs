// Runs the server's tests with the development login.
import {spawnSync} from 'node:child_process';
import {getDatabaseUrl} from './databaseUrl.mjs';
import {prepareServer, SetupError} from './setup.mjs';

try {
  await prepareServer();
} catch (error) {
  if (!(error instanceof SetupError)) {
    throw error;
  }
  console.error(`The server's tests cannot run. ${error.message}`);
  process.exit(1);
}

const {status} = spawnSync('npm test', {
  cwd: new URL('../../server', import.meta.url),
  env: {...process.env, DATABASE_URL: getDatabaseUrl()},
  shell: true,
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
