import {exists, getFSInfo, readDir, unlink} from '@dr.pogodin/react-native-fs';

import {ServiceError} from '../js/domain/errors';

// File systems reserve blocks, so a write can fail before the free space reaches zero.
const MIN_FREE_BYTES = 50 * 1024 * 1024;

async function isDiskFull(writeError) {
  if (writeError.message.includes('ENOSPC')) {
    return true;
  }
  // iOS does not report why a write failed.
  const {freeSpace} = await getFSInfo();
  return freeSpace < MIN_FREE_BYTES;
}

/** Throws ServiceError('disk_full') if a lack of space caused `writeError`, and `writeError` itself otherwise. */
export async function rethrowWriteError(writeError) {
  if (await isDiskFull(writeError)) {
    throw new ServiceError('disk_full', writeError.message, {cause: writeError});
  }
  throw writeError;
}

/** Deletes a file, or a directory with its content. A missing `path` is not an error. */
export async function deletePath(path) {
  if (!(await exists(path))) {
    return;
  }
  await unlink(path);
  // Android resolves even if the deletion failed.
  if (await exists(path)) {
    throw new Error(`${path} still exists after unlink`);
  }
}

/** Attempts every deletion, then throws the first failure. */
export async function deletePaths(paths) {
  const results = await Promise.allSettled(paths.map(deletePath));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

/** Returns the paths of the entries in `directory` whose name matches `namePattern`. */
export async function findPaths(directory, namePattern) {
  const entries = await readDir(directory);
  return entries.filter((entry) => namePattern.test(entry.name)).map((entry) => entry.path);
}

export function convertPathToUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(fileUri) {
  return decodeURIComponent(fileUri.replace('file://', ''));
}
