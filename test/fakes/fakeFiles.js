import {ServiceError} from '../../js/domain/errors';

const BASE64_GROUP_LENGTH = 4;

function getFirstHalf(base64) {
  const groupCount = Math.floor(base64.length / BASE64_GROUP_LENGTH / 2);
  return base64.slice(0, groupCount * BASE64_GROUP_LENGTH);
}

/**
 * The `files` service in memory. Android truncates a file before it writes, so a failed write leaves it empty.
 * On iOS a failed write leaves the previous content.
 */
export function createFakeFiles({platform = 'ios'} = {}) {
  const contents = new Map();
  let isDiskFull = false;
  let isUnreadable = () => false;
  let readCount = 0;
  let remainingOperationCount = Infinity;
  let hasPartialWrite = false;

  function startOperation(errorCode) {
    remainingOperationCount -= 1;
    if (remainingOperationCount < 0) {
      throw new ServiceError(errorCode, 'The file operation was interrupted');
    }
  }

  return {
    async listFiles() {
      startOperation('read_failed');
      return [...contents.keys()].sort();
    },

    async readFile(fileName) {
      startOperation('read_failed');
      readCount += 1;
      if (!contents.has(fileName) || isUnreadable(fileName)) {
        throw new ServiceError('read_failed', `File ${fileName} is missing or unreadable`);
      }
      return contents.get(fileName);
    },

    async writeFile(fileName, base64) {
      if (remainingOperationCount >= 0 && platform === 'android') {
        contents.set(fileName, '');
      }
      if (remainingOperationCount === 0 && hasPartialWrite) {
        contents.set(fileName, getFirstHalf(base64));
      }
      startOperation('write_failed');
      if (isDiskFull) {
        throw new ServiceError('disk_full', `No space left for file ${fileName}`);
      }
      contents.set(fileName, base64);
    },

    async deleteFile(fileName) {
      startOperation('delete_failed');
      contents.delete(fileName);
    },

    async deleteAllFiles() {
      startOperation('delete_failed');
      contents.clear();
    },

    /** Map of file name to base64. */
    contents,

    setDiskFull(value) {
      isDiskFull = value;
    },

    /** Makes readFile reject for `fileName`, or for every file if it is omitted. */
    setReadFailing(isFailing, fileName) {
      isUnreadable = (candidate) => isFailing && (fileName === undefined || candidate === fileName);
    },

    getReadCount: () => readCount,

    /** Simulates process termination: `operationCount` more operations succeed, and all later ones reject. */
    interruptAfter(operationCount, {isPartialWrite = false} = {}) {
      remainingOperationCount = operationCount;
      hasPartialWrite = isPartialWrite;
    },

    isInterrupted: () => remainingOperationCount < 0,

    clearInterruption() {
      remainingOperationCount = Infinity;
    },
  };
}
