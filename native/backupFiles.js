import {appendFile, read, stat, writeFile} from '@dr.pogodin/react-native-fs';
import {errorCodes, keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';

import {ServiceError} from '../js/domain/errors';
import {BACKUP_DIRECTORY, createUniquePath, findInboxDirectories} from './cacheFiles';
import {convertPathToUri, convertUriToPath, deletePath, deletePaths, rethrowWriteError} from './fileSystem';
import {wrapErrors} from './wrapErrors';

// With a more specific type, Android would append that type's extension to the file name.
const BACKUP_MIME_TYPE = 'application/octet-stream';
const PICKED_FILE_NAME = 'picked-backup';

/** Returns the first document of a system dialog's result, or null if the user cancelled. */
async function waitForDocument(dialogPromise) {
  try {
    const [document] = await dialogPromise;
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function createTemporaryFile(fileName) {
  const path = await createUniquePath(BACKUP_DIRECTORY, fileName).catch(rethrowWriteError);
  await writeFile(path, '').catch(rethrowWriteError);
  return path;
}

async function appendText(path, asciiText) {
  // Hermes implements btoa natively; the library's encoder is JavaScript.
  await appendFile(path, btoa(asciiText), 'base64').catch(rethrowWriteError);
}

/** Android suggests `fileName` for the copy; iOS suggests the name that `path` was created with. */
async function saveFile({path, fileName}) {
  const document = await waitForDocument(
    saveDocuments({sourceUris: [convertPathToUri(path)], fileName, mimeType: BACKUP_MIME_TYPE, copy: true}),
  );
  if (!document) {
    return 'cancelled';
  }
  if (document.error) {
    throw new Error(`saveDocuments failed: ${document.error}`);
  }
  return 'saved';
}

/** On Android `document.uri` is a content:// URI, which may not support seeking. */
async function copyToCache(document) {
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: PICKED_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return convertUriToPath(copy.localUri);
  }
  // Android reports the copy of an empty file as a failure.
  if (document.size === 0) {
    return createTemporaryFile(PICKED_FILE_NAME);
  }
  throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
}

function createSizeError(sizeBytes, maxSizeBytes) {
  return new ServiceError(
    'backup_too_large',
    `The picked file has ${sizeBytes} bytes; maxSizeBytes is ${maxSizeBytes}`,
  );
}

/** Returns `{path, sizeBytes}` for a temporary copy of the file that the user picks, or null if cancelled. */
async function pickFile({maxSizeBytes}) {
  // In 'open' mode, keepLocalCopy would move the user's original on iOS.
  const document = await waitForDocument(pick({mode: 'import'}));
  if (!document) {
    return null;
  }
  if (document.size > maxSizeBytes) {
    await deletePaths(await findInboxDirectories());
    throw createSizeError(document.size, maxSizeBytes);
  }

  const path = await copyToCache(document);
  // An Android document provider does not have to report a size.
  const {size: sizeBytes} = await stat(path);
  if (sizeBytes > maxSizeBytes) {
    await deletePath(path);
    throw createSizeError(sizeBytes, maxSizeBytes);
  }
  return {path, sizeBytes};
}

function readChunk(path, {offset, length}) {
  return read(path, length, offset, 'base64');
}

export const backupFiles = {
  createTemporaryFile: wrapErrors('write_failed', createTemporaryFile),
  appendText: wrapErrors('write_failed', appendText),
  saveFile: wrapErrors('write_failed', saveFile),
  pickFile: wrapErrors('read_failed', pickFile),
  readChunk: wrapErrors('read_failed', readChunk),
  deleteTemporaryFile: wrapErrors('delete_failed', deletePath),
};
