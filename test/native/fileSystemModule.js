import {Buffer} from 'node:buffer';
import {posix} from 'node:path';

import {createNativeError} from './createNativeError';

const FREE_BYTES = 8 * 1024 ** 3;

// A full disk still reports its reserved blocks as free.
const RESERVED_BYTES = {ios: 4 * 1024 ** 2, android: 128 * 1024 ** 2};

function createCommonOperations(platform, disk) {
  function getMetadata(path) {
    const type = disk.files.has(path) ? 'file' : 'directory';
    return {name: posix.basename(path), path, type, size: disk.files.get(path)?.length ?? 0, ctime: 0, mtime: 0};
  }

  return {
    exists: disk.hasPath,
    getFSInfo: () => ({freeSpace: disk.isFull ? RESERVED_BYTES[platform] : FREE_BYTES}),
    readDir: (directory) => disk.listDirectory(posix.resolve(directory)).map(getMetadata),
    stat: (path) => ({...getMetadata(path), size: disk.readFile(path).length}),
    appendFile: (path, base64) => {
      disk.writeFile(path, Buffer.concat([disk.files.get(path) ?? Buffer.alloc(0), Buffer.from(base64, 'base64')]));
    },
    read: (path, length, offset) => disk.readFile(path).toString('base64', offset, offset + length),
  };
}

function createIosOperations(disk) {
  return {
    mkdir(directory, options) {
      disk.createDirectory(directory);
      if (options.NSURLIsExcludedFromBackupKey) {
        disk.backupExcludedPaths.add(directory);
      }
    },
    readFile: (path) => (disk.unreadablePaths.has(path) ? undefined : disk.readFile(path).toString('base64')),
    writeFile(path, base64) {
      try {
        disk.writeFile(path, Buffer.from(base64, 'base64'));
      } catch {
        throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
      }
    },
    moveFile(sourcePath, destinationPath) {
      if (disk.hasPath(destinationPath)) {
        throw new Error('EEXIST');
      }
      disk.moveFile(sourcePath, destinationPath);
    },
    unlink(path) {
      if (!disk.hasPath(path)) {
        throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
      }
      if (!disk.deletePath(path)) {
        throw new Error('EACCES');
      }
    },
  };
}

function createAndroidOperations(disk) {
  return {
    mkdir: disk.createDirectory,
    readFile: (path) => disk.readFile(path).toString('base64'),
    writeFile(path, base64) {
      // Opening the stream truncates the file, also if the write then fails.
      disk.writeFile(path, '');
      disk.writeFile(path, Buffer.from(base64, 'base64'));
    },
    moveFile: disk.moveFile,
    unlink(path) {
      if (!disk.hasPath(path)) {
        throw createNativeError('RNFS', 'File does not exist');
      }
      disk.deletePath(path);
    },
  };
}

/** Android's message names the errno; iOS's is a localized sentence. */
function convertDiskError(platform, errno) {
  if (platform === 'ios') {
    return createNativeError('NSCocoaErrorDomain:512', 'The operation couldn’t be completed.');
  }
  return errno === 'ENOSPC'
    ? createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)')
    : createNativeError('ENOENT', `ENOENT: open failed: ${errno}`);
}

/** The native module of @dr.pogodin/react-native-fs. */
export function createFileSystemModule({platform, disk}) {
  const nativeModule = {
    getConstants: () => ({
      DocumentDirectoryPath: disk.documentDirectory,
      CachesDirectoryPath: disk.cacheDirectory,
      TemporaryDirectoryPath: platform === 'ios' ? `${disk.temporaryDirectory}/` : disk.temporaryDirectory,
      FileTypeRegular: 'file',
      FileTypeDirectory: 'directory',
    }),
  };
  const operations = {
    ...createCommonOperations(platform, disk),
    ...(platform === 'ios' ? createIosOperations(disk) : createAndroidOperations(disk)),
  };
  for (const [name, operation] of Object.entries(operations)) {
    nativeModule[name] = async (...args) => {
      try {
        return operation(...args);
      } catch (error) {
        throw error.code ? error : convertDiskError(platform, error.message);
      }
    };
  }
  return nativeModule;
}
