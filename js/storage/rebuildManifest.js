import {StorageError} from '../domain/errors';
import {addVersions, createEmptyManifest} from './manifest';

/** Replays the headers of the document files `fileNames` in commit order. Resolves to {manifest, lastSequence}. */
export async function rebuildManifest(documentFiles, fileNames) {
  const versions = [];
  const damagedFileNames = [];
  for (const fileName of fileNames) {
    const header = await documentFiles.readHeader(fileName);
    if (header === null) {
      damagedFileNames.push(fileName);
    } else {
      versions.push({...header, fileName});
    }
  }
  if (versions.length === 0) {
    throw new StorageError('key_mismatch', `dataKey authenticates no manifest and 0 of ${fileNames.length} documents`);
  }
  versions.sort((left, right) => left.sequence - right.sequence);

  // Always reported: without a manifest, a missing file or an unfinished commit cannot be detected.
  const damage = [{name: null, isRecovered: damagedFileNames.length === 0}];
  return {
    manifest: {...addVersions(createEmptyManifest(), versions), damage, damagedFileNames},
    lastSequence: versions[versions.length - 1].sequence,
  };
}
