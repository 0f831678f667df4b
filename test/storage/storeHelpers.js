import {hexToBytes} from '@noble/ciphers/utils.js';
import {isDocumentFileName} from '../../js/storage/documentFiles';
import {createDocumentStore} from '../../js/storage/documentStore';
import {MANIFEST_FILE_NAMES} from '../../js/storage/manifestFiles';
import {encryptSegment} from '../../js/storage/segments';
import {createFakeFiles} from '../fakes/fakeFiles';
import {createFakeKeyStore} from '../fakes/fakeKeyStore';

export function createDevice(platform) {
  return {files: createFakeFiles({platform}), keyStore: createFakeKeyStore()};
}

/** Opens a new store on `device`, as a start of the app does. */
export async function openStore(device) {
  const store = createDocumentStore(device);
  await store.openDocuments();
  return store;
}

export function listDocumentFileNames({files}) {
  return [...files.contents.keys()].filter(isDocumentFileName);
}

/** Runs each of `commits` on a new device. `fileNames` are the document files in the order written. */
export async function createStoreWithCommits(commits, platform) {
  const device = createDevice(platform);
  const store = await openStore(device);
  for (const contentByName of commits) {
    await store.commitDocuments(contentByName);
  }
  return {device, store, fileNames: listDocumentFileNames(device)};
}

/** Resolves to {[name]: content} for every usable document. */
export async function readAllDocuments(store) {
  const contentByName = {};
  for (const name of store.listDocumentNames()) {
    const content = await store.readDocument(name);
    if (content !== undefined) {
      contentByName[name] = content;
    }
  }
  return contentByName;
}

export async function readAfterRestart(device) {
  return readAllDocuments(await openStore(device));
}

/** Changes a byte of the last authentication tag in `fileName`. */
export function corruptFile({files}, fileName) {
  const bytes = Buffer.from(files.contents.get(fileName), 'base64');
  bytes[bytes.length - 8] += 1;
  files.contents.set(fileName, bytes.toString('base64'));
}

export function corruptManifests(device) {
  MANIFEST_FILE_NAMES.forEach((fileName) => corruptFile(device, fileName));
}

/** Replaces the manifests with those that a later version of the app would write. */
export function writeNewerManifests({files, keyStore}) {
  const key = hexToBytes(keyStore.items.get('dataKey'));
  const base64 = encryptSegment(key, JSON.stringify({formatVersion: 2}), 'manifest:header');
  MANIFEST_FILE_NAMES.forEach((fileName) => files.contents.set(fileName, base64));
}
