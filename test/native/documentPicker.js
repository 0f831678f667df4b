import {randomUUID} from 'node:crypto';
import {posix} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

import {createNativeError} from './createNativeError';

const CONTENT_URI_PREFIX = 'content://com.android.externalstorage.documents/document/';

/** Where the user's own files are, outside the app's container. */
export const USER_DIRECTORY = '/user/Documents';

/** @react-native-documents/picker. */
export function createDocumentPicker({platform, disk}) {
  const isIos = platform === 'ios';
  const picker = {selectedPath: null, shouldCancel: false, shouldReportSize: true, saveError: null};
  disk.createDirectory(USER_DIRECTORY);

  function showDialog() {
    if (picker.shouldCancel) {
      throw createNativeError('OPERATION_CANCELED', 'user canceled the document picker');
    }
  }

  function getSelectedUri(mode) {
    if (!isIos) {
      return CONTENT_URI_PREFIX + encodeURIComponent(picker.selectedPath);
    }
    if (mode === 'open') {
      return pathToFileURL(picker.selectedPath).href;
    }
    const copyPath = `${disk.temporaryDirectory}/app.milli.diary-Inbox/${posix.basename(picker.selectedPath)}`;
    disk.createDirectory(posix.dirname(copyPath));
    disk.writeFile(copyPath, disk.readFile(picker.selectedPath));
    return pathToFileURL(copyPath).href;
  }

  function transferFile(uri, destinationPath) {
    if (isIos) {
      disk.moveFile(fileURLToPath(uri), destinationPath);
      return;
    }
    const content = disk.readFile(decodeURIComponent(uri.replace(CONTENT_URI_PREFIX, '')));
    disk.writeFile(destinationPath, content);
    if (content.length === 0) {
      throw new Error('No data was copied to the destination file');
    }
  }

  picker.nativeModule = {
    async pick({mode}) {
      showDialog();
      const size = picker.shouldReportSize ? disk.files.get(picker.selectedPath).length : null;
      return [{uri: getSelectedUri(mode), name: posix.basename(picker.selectedPath), size, type: null, error: null}];
    },
    async keepLocalCopy({files: [{uri, fileName}]}) {
      const path = `${disk.cacheDirectory}/${isIos ? randomUUID().toUpperCase() : randomUUID()}/${fileName}`;
      try {
        disk.createDirectory(posix.dirname(path));
        transferFile(uri, path);
        return [{status: 'success', sourceUri: uri, localUri: pathToFileURL(path).href}];
      } catch (error) {
        return [{status: 'error', sourceUri: uri, copyError: error.message}];
      }
    },
    // On Android the library passes the result of saveDocument to writeDocuments.
    saveDocument: async (options) => options,
    async writeDocuments({sourceUris: [sourceUri], fileName, copy}) {
      showDialog();
      const sourcePath = fileURLToPath(sourceUri);
      const name = isIos ? posix.basename(sourcePath) : fileName;
      const path = `${USER_DIRECTORY}/${name}`;
      if (!picker.saveError) {
        disk.writeFile(path, disk.readFile(sourcePath));
      }
      if (isIos && !copy) {
        disk.deletePath(sourcePath);
      }
      return [{uri: pathToFileURL(path).href, name, error: picker.saveError}];
    },
  };
  return picker;
}
