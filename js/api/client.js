import axios from 'axios';

/** @typedef {import('./schema').components['schemas']['Feedback']} Feedback */
/** @typedef {import('./schema').components['schemas']['UsageEvent']} UsageEvent */

export const REQUEST_TIMEOUT_MS = 10_000;

function isClientError(error) {
  const status = error.response?.status;
  return status >= 400 && status < 500;
}

/**
 * Each method copies the permitted fields by name, so no other property of its argument leaves the device.
 *
 * @param {import('axios').CreateAxiosDefaults} axiosOptions The entry point's `baseURL`, `headers` or `adapter`.
 */
export function createApiClient(axiosOptions) {
  // By default, React Native sends cookies, and Android has no timeout.
  const httpClient = axios.create({...axiosOptions, timeout: REQUEST_TIMEOUT_MS, withCredentials: false});

  /**
   * Returns the draft's new status: 'sent' for a 2xx response, 'failed' for a 4xx, otherwise 'queued'. Never rejects.
   *
   * @param {Feedback} feedback
   * @returns {Promise<'sent' | 'queued' | 'failed'>}
   */
  async function sendFeedback({text, appVersion, os}) {
    try {
      await httpClient.post('/feedback', {text, appVersion, os});
      return 'sent';
    } catch (error) {
      return isClientError(error) ? 'failed' : 'queued';
    }
  }

  /**
   * Never rejects.
   *
   * @param {UsageEvent} event
   */
  async function sendEvent({name, appVersion, os}) {
    try {
      await httpClient.post('/events', {name, appVersion, os});
    } catch {
      // Usage statistics are best effort: a failure is neither shown nor retried.
    }
  }

  return {sendFeedback, sendEvent};
}
