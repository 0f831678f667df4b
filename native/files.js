import * as fs from '@dr.pogodin/react-native-fs';

import {deletePath, deletePaths, rethrowWriteError} from './fileSystem';
import {wrapErrors} from './wrapErrors';

const DATA_DIRECTORY = `${fs.DocumentDirectoryPath}/data`;

function getPath(fileName) {
  return `${DATA_DIRECTORY}/${fileName}`;
}

async function listFiles() {
  await fs.mkdir(DATA_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
  return fs.readdir(DATA_DIRECTORY);
}

async function readFile(fileName) {
  const base64 = await fs.readFile(getPath(fileName), 'base64');
  // iOS resolves without a value if the file exists but cannot be read.
  if (typeof base64 !== 'string') {
    throw new Error(`File ${fileName} is not readable`);
  }
  return base64;
}

async function writeFile(fileName, base64) {
  await fs.writeFile(getPath(fileName), base64, 'base64').catch(rethrowWriteError);
}

function deleteFile(fileName) {
  return deletePath(getPath(fileName));
}

/** Keeps the directory, which carries the exclusion from the iOS backup. */
async function deleteAllFiles() {
  const fileNames = await listFiles();
  await deletePaths(fileNames.map(getPath));
}

/** The private, flat data directory. Content is base64 text. */
export const files = {
  listFiles: wrapErrors('read_failed', listFiles),
  readFile: wrapErrors('read_failed', readFile),
  writeFile: wrapErrors('write_failed', writeFile),
  deleteFile: wrapErrors('delete_failed', deleteFile),
  deleteAllFiles: wrapErrors('delete_failed', deleteAllFiles),
};
