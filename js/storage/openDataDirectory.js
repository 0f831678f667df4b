import {bytesToHex, hexToBytes, randomBytes} from '@noble/ciphers/utils.js';
import {StorageError} from '../domain/errors';
import {createDocumentFiles, isDocumentFileName} from './documentFiles';
import {createEmptyManifest} from './manifest';
import {createManifestFiles} from './manifestFiles';
import {rebuildManifest} from './rebuildManifest';
import {tryFileOperation} from './tryFileOperation';

const KEY_ITEM_NAME = 'dataKey';
const KEY_BYTES = 32;
const KEY_PATTERN = /^[0-9a-f]{64}$/;

async function initializeDirectory(files, keyStore) {
  // iOS keeps key store items after an uninstall.
  await keyStore.clearItems();
  const key = randomBytes(KEY_BYTES);
  await keyStore.setItem(KEY_ITEM_NAME, bytesToHex(key));

  const manifest = createEmptyManifest();
  const manifestFiles = createManifestFiles(files, key);
  await manifestFiles.saveManifest(manifest, manifestFiles.allocateSequence());
  return {manifest, manifestFiles, documentFiles: createDocumentFiles(files, key)};
}

/**
 * Loads the key and the manifest, or creates both on a fresh install.
 * Resolves to {manifest, manifestFiles, documentFiles}.
 */
export async function openDataDirectory(files, keyStore) {
  const fileNames = await files.listFiles();
  const documentFileNames = fileNames.filter(isDocumentFileName);
  const hasDocuments = documentFileNames.length > 0;

  const keyHex = await keyStore.getItem(KEY_ITEM_NAME);
  if (keyHex === null || !KEY_PATTERN.test(keyHex)) {
    if (!hasDocuments) {
      return initializeDirectory(files, keyStore);
    }
    const code = keyHex === null ? 'key_missing' : 'key_mismatch';
    throw new StorageError(code, `${documentFileNames.length} document files exist without a valid ${KEY_ITEM_NAME}`);
  }

  const key = hexToBytes(keyHex);
  const manifestFiles = createManifestFiles(files, key);
  const documentFiles = createDocumentFiles(files, key);
  const manifest = await manifestFiles.loadManifest(fileNames);
  if (manifest !== null) {
    return {manifest, manifestFiles, documentFiles};
  }
  if (!hasDocuments) {
    return initializeDirectory(files, keyStore);
  }

  const rebuilt = await rebuildManifest(documentFiles, documentFileNames);
  const sequence = manifestFiles.allocateSequence(rebuilt.lastSequence);
  await tryFileOperation(() => manifestFiles.saveManifest(rebuilt.manifest, sequence));
  return {manifest: rebuilt.manifest, manifestFiles, documentFiles};
}
