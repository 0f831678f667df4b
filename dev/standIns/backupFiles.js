import {toBase64} from '@exodus/bytes/base64.js';
import {ServiceError} from '../../js/domain/errors';
import {addCachedFile, cacheDirectory, getCachedFile} from './cacheDirectory';
import {assertDiskSpace, rethrowWithCode} from './serviceErrors';

/** Resolves to the selected File, or to null if the user cancels. */
function showFilePicker() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files.item(0)));
    input.addEventListener('cancel', () => resolve(null));
    input.showPicker();
  });
}

export const backupFiles = {
  async createTemporaryFile(fileName) {
    return addCachedFile(new File([], fileName));
  },
  async appendText(path, text) {
    assertDiskSpace('disk_full');
    const file = getCachedFile(path, 'write_failed');
    cacheDirectory.set(path, new File([file, text], file.name));
  },
  async saveFile({path, fileName}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(getCachedFile(path, 'write_failed'));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },
  async pickFile({maxSizeBytes}) {
    const file = await showFilePicker().catch(rethrowWithCode('read_failed'));
    if (!file) {
      return null;
    }
    if (file.size > maxSizeBytes) {
      throw new ServiceError('backup_too_large', `File size ${file.size} exceeds maxSizeBytes ${maxSizeBytes}`);
    }
    return {path: addCachedFile(file), sizeBytes: file.size};
  },
  async readChunk(path, {offset, length}) {
    const chunk = getCachedFile(path, 'read_failed').slice(offset, offset + length);
    const buffer = await chunk.arrayBuffer().catch(rethrowWithCode('read_failed'));
    return toBase64(new Uint8Array(buffer));
  },
  async deleteTemporaryFile(path) {
    cacheDirectory.delete(path);
  },
};
