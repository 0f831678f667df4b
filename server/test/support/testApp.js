import {buildApp} from '../../src/app.js';
import {loadConfig} from '../../src/config.js';
import {createTemporaryDatabase} from './temporaryDatabase.js';

export const FEEDBACK = {text: 'The calendar is easy to read', appVersion: '1.0.0', os: 'iOS'};
export const EVENT = {name: 'app_opened', appVersion: '1.0.0', os: 'Android'};

/** Builds the app on a database of its own. Both are removed when the test of `testContext` ends. */
export async function createTestApp(testContext, environment = {}) {
  const database = await createTemporaryDatabase();
  const logLines = [];
  const logStream = {write: (line) => logLines.push(line)};
  const app = await buildApp(loadConfig({DATABASE_URL: database.url, ...environment}), {logStream});
  testContext.after(async () => {
    await app.close();
    await database.dropDatabase();
  });

  /** `payload` is an object, or a string that is sent unchanged. */
  function postJson(url, payload, {headers, remoteAddress} = {}) {
    return app.inject({
      method: 'POST',
      url,
      payload,
      remoteAddress,
      headers: {'content-type': 'application/json', ...headers},
    });
  }

  return {app, database, logLines, postJson};
}
