import {Buffer} from 'node:buffer';
import {posix} from 'node:path';

const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/Milli';
const ANDROID_CONTAINER = '/data/user/0/app.milli.diary';

const SYSTEM_DIRECTORIES = {
  ios: {
    documentDirectory: `${IOS_CONTAINER}/Documents`,
    cacheDirectory: `${IOS_CONTAINER}/Library/Caches`,
    temporaryDirectory: `${IOS_CONTAINER}/tmp`,
  },
  android: {
    documentDirectory: `${ANDROID_CONTAINER}/files`,
    cacheDirectory: `${ANDROID_CONTAINER}/cache`,
    temporaryDirectory: `${ANDROID_CONTAINER}/cache`,
  },
};

/** The in-memory file system that all doubles share. An operation throws an Error whose message is the errno name. */
export function createDisk(platform) {
  const disk = {
    ...SYSTEM_DIRECTORIES[platform],
    /** Absolute path → Buffer */
    files: new Map(),
    directories: new Set(Object.values(SYSTEM_DIRECTORIES[platform])),
    backupExcludedPaths: new Set(),

    // Failures that a test can set.
    isFull: false,
    unreadablePaths: new Set(),
    readOnlyPaths: new Set(),

    hasPath: (path) => disk.files.has(path) || disk.directories.has(path),

    /** Mirrors the paths of the Android project's file providers. */
    isProviderPath: (path) => path.startsWith(`${disk.cacheDirectory}/shared/`),

    listDirectory(directory) {
      validateReadable(directory);
      return [...disk.directories, ...disk.files.keys()].filter((path) => posix.dirname(path) === directory);
    },

    createDirectory(directory) {
      if (disk.directories.has(directory) || directory === '/') {
        return;
      }
      if (disk.isFull) {
        throw new Error('ENOSPC');
      }
      disk.createDirectory(posix.dirname(directory));
      disk.directories.add(directory);
    },

    readFile(path) {
      validateReadable(path);
      return disk.files.get(path);
    },

    writeFile(path, content) {
      if (!disk.directories.has(posix.dirname(path))) {
        throw new Error('ENOENT');
      }
      if (disk.readOnlyPaths.has(path)) {
        throw new Error('EACCES');
      }
      if (disk.isFull && content.length > 0) {
        throw new Error('ENOSPC');
      }
      disk.files.set(path, Buffer.from(content));
    },

    moveFile(sourcePath, destinationPath) {
      disk.writeFile(destinationPath, disk.readFile(sourcePath));
      disk.files.delete(sourcePath);
    },

    /** Recursively deletes what it can, and returns whether `path` is gone. */
    deletePath(path) {
      const childResults = disk.directories.has(path) ? disk.listDirectory(path).map(disk.deletePath) : [];
      if (childResults.includes(false) || disk.readOnlyPaths.has(path)) {
        return false;
      }
      return disk.files.delete(path) || disk.directories.delete(path);
    },
  };

  function validateReadable(path) {
    if (!disk.hasPath(path)) {
      throw new Error('ENOENT');
    }
    if (disk.unreadablePaths.has(path)) {
      throw new Error('EACCES');
    }
  }

  return disk;
}
