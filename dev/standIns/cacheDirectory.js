import {ServiceError} from '../../js/domain/errors';

/** Maps a path to a File. It is held in memory, since a phone may also empty its cache between launches. */
export const cacheDirectory = new Map();

/** Returns the path under which `file` is stored. */
export function addCachedFile(file) {
  const path = `cache/${crypto.randomUUID()}/${file.name}`;
  cacheDirectory.set(path, file);
  return path;
}

export function getCachedFile(path, errorCode) {
  if (!cacheDirectory.has(path)) {
    throw new ServiceError(errorCode, `path ${path} does not exist`);
  }
  return cacheDirectory.get(path);
}
