import Share from 'react-native-share';

import {deleteCacheFiles} from './cacheFiles';
import {convertPathToUri} from './fileSystem';
import {wrapErrors} from './wrapErrors';

/** Opens the system share sheet for a `path` below the shared directory. Cancelling resolves. */
async function shareFile({path, mimeType}) {
  await Share.open({url: convertPathToUri(path), type: mimeType, failOnCancel: false});
}

export const fileSharing = {
  shareFile: wrapErrors('share_failed', shareFile),
  deleteSharedFiles: wrapErrors('delete_failed', deleteCacheFiles),
};
