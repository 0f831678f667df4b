import pLimit from 'p-limit';
import {StorageError} from '../domain/errors';
import {validateContent} from './documentContent';
import {generateDocumentFileName, isDocumentFileName} from './documentFiles';
import {addVersions, getReferencedFileNames, recordDamage, removeFallbacks, selectDocuments} from './manifest';
import {openDataDirectory} from './openDataDirectory';
import {tryFileOperation} from './tryFileOperation';
import {yieldToEventLoop} from './yieldToEventLoop';

/** Encrypted JSON documents with atomic commits. docs/data-formats.md describes the files and the protocol. */
export function createDocumentStore({files, keyStore}) {
  const runExclusively = pLimit(1);
  /** Files written since openDocuments(). Writes are not flushed, so reading one back does not show that it is durable. */
  const newFileNames = new Set();
  /** Older files that have been read successfully, so their fallbacks are no longer needed. */
  const verifiedFileNames = new Set();
  /** The result of openDataDirectory, or null while the store is closed. */
  let directory = null;

  function getDirectory() {
    if (directory === null) {
      throw new StorageError('storage_closed', 'The document store is closed; call openDocuments() first');
    }
    return directory;
  }

  async function openDocuments() {
    directory = null;
    newFileNames.clear();
    verifiedFileNames.clear();
    directory = await openDataDirectory(files, keyStore);
  }

  function listNames(matchesVersions) {
    const {versionsByName} = getDirectory().manifest;
    return [...versionsByName.keys()].filter((name) => matchesVersions(versionsByName.get(name))).sort();
  }

  /** Must work on a full disk. If `manifest` cannot be saved now, the next commit saves it. */
  async function updateDamageRecords(manifest) {
    const {manifestFiles} = getDirectory();
    directory.manifest = manifest;
    await tryFileOperation(() => manifestFiles.saveManifest(manifest, manifestFiles.allocateSequence()));
  }

  async function recoverDocument(name) {
    const {manifest, documentFiles} = getDirectory();
    const damagedFileNames = [];
    let content = null;
    for (const fileName of manifest.versionsByName.get(name) ?? []) {
      content = await documentFiles.readContent(fileName, name);
      if (content !== null) {
        break;
      }
      damagedFileNames.push(fileName);
    }
    if (damagedFileNames.length > 0) {
      await updateDamageRecords(recordDamage(manifest, name, damagedFileNames));
    }
    return content ?? undefined;
  }

  /** Resolves to the validated content, or undefined if the document is absent or lost to damage. */
  async function readDocument(name) {
    const {manifest, documentFiles} = getDirectory();
    const fileName = manifest.versionsByName.get(name)?.[0];
    if (fileName === undefined) {
      return undefined;
    }
    // Document files are immutable, so only recovery needs the lock and a long read does not delay a commit.
    const content = await documentFiles.readContent(fileName, name);
    if (content === null) {
      return runExclusively(recoverDocument, name);
    }
    if (!newFileNames.has(fileName)) {
      verifiedFileNames.add(fileName);
    }
    return content;
  }

  async function deleteDocumentFiles(fileNames) {
    await getDirectory().manifestFiles.deleteStaleCopy();
    for (const fileName of fileNames) {
      await files.deleteFile(fileName);
    }
  }

  /** Writes each of `documents` to a new file, then commits them all on top of `baseManifest`. */
  async function writeCommit(baseManifest, documents, onDocumentWritten) {
    const {manifestFiles, documentFiles} = getDirectory();
    const sequence = manifestFiles.allocateSequence();
    const versions = [];
    try {
      for (const {name, content} of documents) {
        const isTombstone = content === null;
        if (!isTombstone) {
          validateContent(name, content);
        }
        const fileName = generateDocumentFileName();
        newFileNames.add(fileName);
        versions.push({name, fileName, isTombstone});
        await documentFiles.writeVersion(fileName, {name, sequence, content});
        await onDocumentWritten?.(versions.length / documents.length);
      }
      const manifest = addVersions(baseManifest, versions);
      await manifestFiles.saveManifest(manifest, sequence);
      directory.manifest = manifest;
    } catch (error) {
      await tryFileOperation(() => deleteDocumentFiles(versions.map(({fileName}) => fileName)));
      throw error;
    }
  }

  /** `contentByName` is {[name]: content | null}; null deletes the document. */
  function commitDocuments(contentByName) {
    const documents = Object.entries(contentByName).map(([name, content]) => ({name, content}));
    return writeCommit(getDirectory().manifest, documents);
  }

  /** Replaces everything except `keptNames` with `documents`, which is [{name, content}]. */
  function replaceDocuments(documents, {keptNames = [], onProgress} = {}) {
    const {manifest} = getDirectory();
    const remainingNames = new Set([...keptNames, ...documents.map(({name}) => name)]);
    const deletions = [...manifest.versionsByName.keys()]
      .filter((name) => !remainingNames.has(name))
      .map((name) => ({name, content: null}));
    // The base omits the replaced documents, so that a restored document cannot fall back to the previous diary.
    return writeCommit(selectDocuments(manifest, keptNames), [...documents, ...deletions], (fraction) => {
      onProgress?.(fraction);
      return yieldToEventLoop();
    });
  }

  function acknowledgeDamage() {
    return updateDamageRecords({...getDirectory().manifest, damage: []});
  }

  async function deleteUnreferencedFiles() {
    const manifest = removeFallbacks(getDirectory().manifest, verifiedFileNames);
    directory.manifest = manifest;
    const referencedFileNames = getReferencedFileNames(manifest);
    const documentFileNames = (await files.listFiles()).filter(isDocumentFileName);
    await deleteDocumentFiles(documentFileNames.filter((fileName) => !referencedFileNames.has(fileName)));
  }

  async function deleteAllDocuments() {
    directory = null;
    // The key is deleted first, so that files left by an interruption are unreadable.
    try {
      await keyStore.clearItems();
    } finally {
      await files.deleteAllFiles();
    }
  }

  return {
    readDocument,
    listDocumentNames: () => listNames((fileNames) => fileNames.length > 0),
    listLostDocumentNames: () => listNames((fileNames) => fileNames.length === 0),
    listDamage: () => getDirectory().manifest.damage,
    openDocuments: () => runExclusively(openDocuments),
    commitDocuments: (contentByName) => runExclusively(commitDocuments, contentByName),
    replaceDocuments: (documents, options) => runExclusively(replaceDocuments, documents, options),
    acknowledgeDamage: () => runExclusively(acknowledgeDamage),
    deleteUnreferencedFiles: () => runExclusively(deleteUnreferencedFiles),
    deleteAllDocuments: () => runExclusively(deleteAllDocuments),
  };
}
