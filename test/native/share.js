import {fileURLToPath} from 'node:url';

import {createNativeError} from './createNativeError';

/** react-native-share. */
export function createShare({platform, disk}) {
  // result: 'shared' | 'cancelled' | 'failed'
  const share = {sharedPaths: [], result: 'shared'};

  share.nativeModule = {
    getConstants: () => ({}),
    isBase64File: async (url) => url.startsWith('data:'),
    async open(options) {
      if (share.result === 'failed') {
        throw createNativeError('error', 'activityError');
      }
      if (share.result === 'cancelled') {
        return {success: false, message: ''};
      }
      const path = fileURLToPath(platform === 'ios' ? options.urls[0] : options.url);
      // For a path outside its provider, Android opens the sheet without the file and reports no error.
      if (platform === 'ios' || disk.isProviderPath(path)) {
        share.sharedPaths.push(path);
      }
      return {success: true, message: ''};
    },
  };
  return share;
}
