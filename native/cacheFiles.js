import {CachesDirectoryPath, mkdir, TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';

import {deletePaths, findPaths} from './fileSystem';

/** Plaintext PDFs. Android's file providers expose this directory and no other. */
export const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;
export const BACKUP_DIRECTORY = `${CachesDirectoryPath}/backup`;

// The names under which libraries and the system create files on the app's behalf.
const RENDERED_PDF_NAME = /\.pdf$/;
const PICKER_COPY_DIRECTORY_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const IOS_INBOX_DIRECTORY_NAME = /-Inbox$/;

/**
 * Returns an unused path below `directory` that ends in `fileName`. A mail app may read an attachment long after
 * it received the path, so a path is never reused for other content.
 */
export async function createUniquePath(directory, fileName) {
  const subdirectory = `${directory}/${uuid.v4()}`;
  await mkdir(subdirectory);
  return `${subdirectory}/${fileName}`;
}

/** Returns the directories into which iOS copies a picked file before the app sees it. Android has none. */
export function findInboxDirectories() {
  return findPaths(TemporaryDirectoryPath, IOS_INBOX_DIRECTORY_NAME);
}

/** Deletes every PDF and backup copy, including those that an interrupted operation left behind. */
export async function deleteCacheFiles() {
  await deletePaths([
    SHARED_DIRECTORY,
    BACKUP_DIRECTORY,
    ...(await findPaths(TemporaryDirectoryPath, RENDERED_PDF_NAME)),
    ...(await findPaths(CachesDirectoryPath, PICKER_COPY_DIRECTORY_NAME)),
    ...(await findInboxDirectories()),
  ]);
}
