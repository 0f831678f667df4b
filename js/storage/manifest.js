// A manifest is an immutable value:
//   versionsByName    Map of document name to the file names of its committed versions, newest first.
//                     An empty array marks a document that was lost to damage.
//   damage            [{name, isRecovered}] that the user has not acknowledged
//   damagedFileNames  Files that are kept although they cannot be used

/** The current version and two fallbacks. */
const MAX_VERSION_COUNT = 3;

export function createEmptyManifest() {
  return {versionsByName: new Map(), damage: [], damagedFileNames: []};
}

/** Applies `versions`, which is [{name, fileName, isTombstone}], oldest first. */
export function addVersions(manifest, versions) {
  const versionsByName = new Map(manifest.versionsByName);
  for (const {name, fileName, isTombstone} of versions) {
    if (isTombstone) {
      versionsByName.delete(name);
    } else {
      const olderFileNames = versionsByName.get(name) ?? [];
      versionsByName.set(name, [fileName, ...olderFileNames].slice(0, MAX_VERSION_COUNT));
    }
  }
  return {...manifest, versionsByName};
}

/** Returns a manifest that has only the documents in `names`. */
export function selectDocuments(manifest, names) {
  return {
    versionsByName: new Map([...manifest.versionsByName].filter(([name]) => names.includes(name))),
    damage: manifest.damage.filter(({name}) => names.includes(name)),
    damagedFileNames: [],
  };
}

/** Removes `damagedFileNames` from the versions of document `name`, and reports the damage. */
export function recordDamage(manifest, name, damagedFileNames) {
  const fileNames = manifest.versionsByName.get(name).filter((fileName) => !damagedFileNames.includes(fileName));
  const otherDamage = manifest.damage.filter((item) => item.name !== name);
  return {
    versionsByName: new Map(manifest.versionsByName).set(name, fileNames),
    damage: [...otherDamage, {name, isRecovered: fileNames.length > 0}],
    damagedFileNames: [...manifest.damagedFileNames, ...damagedFileNames],
  };
}

/** Removes the fallbacks of each document whose current version is in the Set `verifiedFileNames`. */
export function removeFallbacks(manifest, verifiedFileNames) {
  const versionsByName = new Map(manifest.versionsByName);
  manifest.versionsByName.forEach((fileNames, name) => {
    if (fileNames.length > 1 && verifiedFileNames.has(fileNames[0])) {
      versionsByName.set(name, [fileNames[0]]);
    }
  });
  return {...manifest, versionsByName};
}

export function getReferencedFileNames(manifest) {
  return new Set([...manifest.versionsByName.values(), manifest.damagedFileNames].flat());
}
