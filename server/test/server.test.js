import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {describe, it} from 'node:test';
import {startServerProcess} from './support/serverProcess.js';
import {lockTable} from './support/tableLock.js';
import {createTemporaryDatabase} from './support/temporaryDatabase.js';
import {FEEDBACK} from './support/testApp.js';

async function startServer(testContext) {
  const database = await createTemporaryDatabase();
  const server = await startServerProcess('src/server.js', {DATABASE_URL: database.url});
  testContext.after(async () => {
    await server.stopProcess();
    await database.dropDatabase();
  });
  return {server, database};
}

/** Like a reverse proxy, the agent keeps its connection open until the server closes it. */
function createFeedbackRequest(server) {
  const agent = new http.Agent({keepAlive: true});
  return http.request(`${server.url}/feedback`, {method: 'POST', headers: {'content-type': 'application/json'}, agent});
}

describe('server process', {timeout: 120_000}, () => {
  it('should finish a running request and exit with 0 on SIGTERM', async (t) => {
    const {server, database} = await startServer(t);
    const lock = await lockTable(database.url, 'feedback');
    const responseEvent = once(createFeedbackRequest(server).end(JSON.stringify(FEEDBACK)), 'response');
    await lock.waitForBlockedQuery();

    const exitCodePromise = server.stopProcess();
    await server.waitForLogLine(/Shutting down/);
    await lock.releaseLock();

    const [response] = await responseEvent;
    assert.equal(response.statusCode, 204);
    assert.equal(await exitCodePromise, 0);
  });

  it('should respond 408 to a body that never ends', async (t) => {
    const {server} = await startServer(t);
    const request = createFeedbackRequest(server);

    request.write('{"text": ');

    const [response] = await once(request, 'response');
    assert.equal(response.statusCode, 408);
  });
});
