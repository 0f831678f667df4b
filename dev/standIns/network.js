import axios, {AxiosError} from 'axios';
import {createApiClient} from '../../js/api/client';
import {usePreviewStore} from '../preview/previewStore';

function isOnline() {
  return navigator.onLine && usePreviewStore.getState().isConnected;
}

export const network = {
  subscribeToConnectivity(listener) {
    const notifyListener = () => listener(isOnline());
    // The event can arrive after navigator.onLine has changed back.
    const notifyOffline = () => listener(false);
    const timeoutId = setTimeout(notifyListener);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyOffline);
    const unsubscribeFromStore = usePreviewStore.subscribe((state, previousState) => {
      if (state.isConnected !== previousState.isConnected) {
        notifyListener();
      }
    });
    return () => {
      clearTimeout(timeoutId);
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyOffline);
      unsubscribeFromStore();
    };
  },
};

async function sendRequest(config) {
  if (!isOnline()) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return axios.getAdapter('xhr')(config);
}

export const api = createApiClient({baseURL: '/api', adapter: sendRequest});
