// An encoded manifest has two segments. The checkpoint lists every document; its ciphertext is reused between commits.
// The header lists the changes since the checkpoint. So the cost of a commit does not depend on the diary's size.

import {bytesToHex, randomBytes} from '@noble/ciphers/utils.js';
import {assertSupportedFormat, STORAGE_FORMAT_VERSION} from './formatVersion';
import {decryptSegment, encryptSegment, splitSegments} from './segments';

const MAX_CHANGE_COUNT = 16;
const CHECKPOINT_ID_BYTES = 8;
const HEADER_ASSOCIATED_DATA = 'manifest:header';

function createCheckpoint(key, versionsByName) {
  const id = bytesToHex(randomBytes(CHECKPOINT_ID_BYTES));
  return {id, versionsByName, segment: encryptSegment(key, JSON.stringify([...versionsByName]), `manifest:${id}`)};
}

/** Returns [name, fileNames | null] pairs. Manifests are immutable, so unchanged arrays are identical. */
function listChanges(checkpoint, versionsByName) {
  const changes = [];
  versionsByName.forEach((fileNames, name) => {
    if (checkpoint.versionsByName.get(name) !== fileNames) {
      changes.push([name, fileNames]);
    }
  });
  checkpoint.versionsByName.forEach((_, name) => {
    if (!versionsByName.has(name)) {
      changes.push([name, null]);
    }
  });
  return changes;
}

function applyChanges(checkpoint, changes) {
  const versionsByName = new Map(checkpoint.versionsByName);
  for (const [name, fileNames] of changes) {
    if (fileNames === null) {
      versionsByName.delete(name);
    } else {
      versionsByName.set(name, fileNames);
    }
  }
  return versionsByName;
}

/** Returns {base64, checkpoint}. `previousCheckpoint` comes from the last encode or decode, or is null. */
export function encodeManifest(key, {manifest, sequence, previousCheckpoint}) {
  const {versionsByName, damage, damagedFileNames} = manifest;
  let checkpoint = previousCheckpoint ?? createCheckpoint(key, versionsByName);
  let changes = listChanges(checkpoint, versionsByName);
  if (changes.length > MAX_CHANGE_COUNT) {
    checkpoint = createCheckpoint(key, versionsByName);
    changes = [];
  }
  const header = {
    formatVersion: STORAGE_FORMAT_VERSION,
    sequence,
    checkpointId: checkpoint.id,
    changes,
    damage,
    damagedFileNames,
  };
  return {base64: encryptSegment(key, JSON.stringify(header), HEADER_ASSOCIATED_DATA) + checkpoint.segment, checkpoint};
}

/** Returns {manifest, sequence, checkpoint}, or null if `base64` does not authenticate. */
export function decodeManifest(key, base64) {
  const [headerSegment = '', checkpointSegment = ''] = splitSegments(base64);
  const headerJson = decryptSegment(key, headerSegment, HEADER_ASSOCIATED_DATA);
  if (headerJson === null) {
    return null;
  }
  const {formatVersion, sequence, checkpointId, changes, damage, damagedFileNames} = JSON.parse(headerJson);
  assertSupportedFormat(formatVersion);
  const checkpointJson = decryptSegment(key, checkpointSegment, `manifest:${checkpointId}`);
  if (checkpointJson === null) {
    return null;
  }
  const checkpoint = {
    id: checkpointId,
    versionsByName: new Map(JSON.parse(checkpointJson)),
    segment: checkpointSegment,
  };
  const manifest = {versionsByName: applyChanges(checkpoint, changes), damage, damagedFileNames};
  return {manifest, sequence, checkpoint};
}
