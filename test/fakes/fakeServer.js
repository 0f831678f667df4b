import {AxiosError} from 'axios';

const DEFAULT_RESPONSE = {status: 204, delayMs: 0};

function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * A fake API for `createApiClient({adapter})`. `requests` lists each request that reached the server, including one
 * that then times out, but none that was sent while the server was unreachable.
 */
export function createFakeServer() {
  const requests = [];
  let configuredResponse = DEFAULT_RESPONSE;
  let isReachable = true;

  async function handleRequest(config) {
    if (!isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    requests.push({path: config.url, body: JSON.parse(config.data)});

    const {status, delayMs} = configuredResponse;
    if (config.timeout > 0 && delayMs >= config.timeout) {
      await waitForDelay(config.timeout);
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config);
    }
    if (delayMs > 0) {
      await waitForDelay(delayMs);
    }

    const response = {status, data: '', headers: {}, config};
    if (!config.validateStatus(status)) {
      const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(`Request failed with status code ${status}`, code, config, null, response);
    }
    return response;
  }

  return {
    adapter: handleRequest,
    requests,
    /** Applies to every later request. An omitted `status` is 204, and an omitted `delayMs` is 0. */
    setResponse(response) {
      configuredResponse = {...DEFAULT_RESPONSE, ...response};
    },
    setReachable(value) {
      isReachable = value;
    },
  };
}
