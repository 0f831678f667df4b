import {ServiceError} from '../../js/domain/errors';

const PICKED_FILE_PATH = '/cache/picked-backup';

/** The `backupFiles` service in memory. */
export function createFakeBackupFiles() {
  const temporaryFiles = new Map();
  const savedFiles = [];
  let pickedText = null;
  let saveResult = 'saved';
  let isDiskFull = false;

  function getChunks(path, errorCode) {
    if (!temporaryFiles.has(path)) {
      throw new ServiceError(errorCode, `File ${path} does not exist`);
    }
    return temporaryFiles.get(path);
  }

  return {
    async createTemporaryFile(fileName) {
      const path = `/cache/${fileName}`;
      temporaryFiles.set(path, []);
      return path;
    },

    async appendText(path, text) {
      if (isDiskFull) {
        throw new ServiceError('disk_full', `No space left for file ${path}`);
      }
      getChunks(path, 'write_failed').push(Buffer.from(text));
    },

    async saveFile({path, fileName}) {
      const text = Buffer.concat(getChunks(path, 'write_failed')).toString();
      if (saveResult === 'saved') {
        savedFiles.push({fileName, text});
      }
      return saveResult;
    },

    async pickFile({maxSizeBytes = Infinity} = {}) {
      if (pickedText === null) {
        return null;
      }
      const bytes = Buffer.from(pickedText);
      if (bytes.length > maxSizeBytes) {
        throw new ServiceError('backup_too_large', `sizeBytes is ${bytes.length}; the maximum is ${maxSizeBytes}`);
      }
      temporaryFiles.set(PICKED_FILE_PATH, [bytes]);
      return {path: PICKED_FILE_PATH, sizeBytes: bytes.length};
    },

    async readChunk(path, {offset, length}) {
      const chunks = getChunks(path, 'read_failed');
      const bytes = chunks.length === 1 ? chunks[0] : Buffer.concat(chunks);
      return bytes.toString('base64', offset, offset + length);
    },

    async deleteTemporaryFile(path) {
      temporaryFiles.delete(path);
    },

    /** Map of path to Buffer[], for the files that have not been deleted. */
    temporaryFiles,

    /** [{fileName, text}], oldest first. */
    savedFiles,

    /** null makes the picker report a cancellation. */
    setPickedText(text) {
      pickedText = text;
    },

    setSaveResult(result) {
      saveResult = result;
    },

    setDiskFull(value) {
      isDiskFull = value;
    },
  };
}
