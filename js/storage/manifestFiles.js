import {decodeManifest, encodeManifest} from './manifestCodec';
import {tryFileOperation} from './tryFileOperation';

export const MANIFEST_FILE_NAMES = ['manifest-a', 'manifest-b'];

function getOtherFileName(fileName) {
  return MANIFEST_FILE_NAMES.find((candidate) => candidate !== fileName);
}

/**
 * Keeps the manifest in two files. A write can destroy its target, and a rename cannot replace a file on iOS,
 * so one copy is written only while the other is intact.
 */
export function createManifestFiles(files, key) {
  let lastSequence = 0;
  let checkpoint = null;
  /** The copy that may differ from the committed manifest, or null if both are current. */
  let staleFileName = null;

  async function updateSecondCopy(fileName, base64) {
    const isWritten = await tryFileOperation(() => files.writeFile(fileName, base64));
    staleFileName = isWritten ? null : fileName;
  }

  /** Resolves to the newest manifest that authenticates, or null, and repairs the other copy. */
  async function loadManifest(listedFileNames) {
    const copies = await Promise.all(
      MANIFEST_FILE_NAMES.map(async (fileName) => ({
        fileName,
        base64: listedFileNames.includes(fileName) ? await files.readFile(fileName) : '',
      })),
    );
    const areCopiesEqual = copies[0].base64 === copies[1].base64;
    const [newest] = (areCopiesEqual ? [copies[0]] : copies)
      .map((copy) => ({...copy, decoded: decodeManifest(key, copy.base64)}))
      .filter((copy) => copy.decoded !== null)
      .sort((left, right) => right.decoded.sequence - left.decoded.sequence);
    if (newest === undefined) {
      return null;
    }
    lastSequence = newest.decoded.sequence;
    checkpoint = newest.decoded.checkpoint;
    if (!areCopiesEqual) {
      await updateSecondCopy(getOtherFileName(newest.fileName), newest.base64);
    }
    return newest.decoded.manifest;
  }

  /** Returns a sequence number above `usedSequence` and every earlier one, including those of failed commits. */
  function allocateSequence(usedSequence = 0) {
    lastSequence = Math.max(lastSequence, usedSequence) + 1;
    return lastSequence;
  }

  /** The first write is the commit point: the next start would load it, so a failed second write does not reject. */
  async function saveManifest(manifest, sequence) {
    const encoded = encodeManifest(key, {manifest, sequence, previousCheckpoint: checkpoint});
    const firstFileName = staleFileName ?? MANIFEST_FILE_NAMES[0];
    staleFileName = firstFileName;
    await files.writeFile(firstFileName, encoded.base64);
    checkpoint = encoded.checkpoint;
    await updateSecondCopy(getOtherFileName(firstFileName), encoded.base64);
  }

  /** A write that rejected may still have stored its manifest. Call this before deleting files that it could name. */
  async function deleteStaleCopy() {
    if (staleFileName !== null) {
      await files.deleteFile(staleFileName);
    }
  }

  return {loadManifest, allocateSequence, saveManifest, deleteStaleCopy};
}
