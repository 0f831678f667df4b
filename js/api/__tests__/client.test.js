import {createFakeServer} from '../../../test/fakes/fakeServer';
import {createApiClient, REQUEST_TIMEOUT_MS} from '../client';

const FEEDBACK = {text: 'The calendar is easy to read', appVersion: '1.0.0', os: 'iOS'};
const EVENT = {name: 'app_opened', appVersion: '1.0.0', os: 'Android'};

let server;
let client;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
  client = createApiClient({adapter: server.adapter});
});

describe('createApiClient', () => {
  async function getRequestConfig(axiosOptions) {
    const adapter = jest.fn(server.adapter);
    await createApiClient({...axiosOptions, adapter}).sendFeedback(FEEDBACK);
    return adapter.mock.calls[0][0];
  }

  it('should use the baseURL and headers of the entry point', async () => {
    const axiosOptions = {baseURL: 'https://api.invalid', headers: {'User-Agent': 'Milli'}};

    expect(await getRequestConfig(axiosOptions)).toMatchObject(axiosOptions);
  });

  it('should not let the entry point enable credentials', async () => {
    expect(await getRequestConfig({withCredentials: true})).toMatchObject({withCredentials: false});
  });

  it('should not let the entry point disable the timeout', async () => {
    expect(await getRequestConfig({timeout: 0})).toMatchObject({timeout: 10_000});
  });
});

describe('sendFeedback', () => {
  it('should post only text, appVersion and os', async () => {
    await client.sendFeedback({...FEEDBACK, id: 'draft-1', createdAt: '2027-01-09T06:40:00+01:00'});

    expect(server.requests).toEqual([{path: '/feedback', body: FEEDBACK}]);
  });

  it.each([
    ['sent', 200],
    ['sent', 204],
    ['failed', 400],
    ['failed', 429],
    ['queued', 500],
    ['queued', 503],
  ])('should return %s for status %i', async (expectedStatus, status) => {
    server.setResponse({status});

    expect(await client.sendFeedback(FEEDBACK)).toBe(expectedStatus);
  });

  it('should return queued when the server is unreachable', async () => {
    server.setReachable(false);

    expect(await client.sendFeedback(FEEDBACK)).toBe('queued');
  });

  it('should return sent for a response just before the timeout', async () => {
    server.setResponse({status: 204, delayMs: REQUEST_TIMEOUT_MS - 1});

    const statusPromise = client.sendFeedback(FEEDBACK);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await statusPromise).toBe('sent');
  });

  it('should return queued at the timeout', async () => {
    server.setResponse({status: 204, delayMs: REQUEST_TIMEOUT_MS + 1});

    const statusPromise = client.sendFeedback(FEEDBACK);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await statusPromise).toBe('queued');
  });
});

describe('sendEvent', () => {
  it('should post only name, appVersion and os', async () => {
    await client.sendEvent({...EVENT, totalMl: 86});

    expect(server.requests).toEqual([{path: '/events', body: EVENT}]);
  });

  it.each([400, 503])('should resolve for status %i', async (status) => {
    server.setResponse({status});

    await expect(client.sendEvent(EVENT)).resolves.toBeUndefined();
  });

  it('should resolve when the server is unreachable', async () => {
    server.setReachable(false);

    await expect(client.sendEvent(EVENT)).resolves.toBeUndefined();
  });
});
