import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const OUTPUT_DIRECTORY = resolvePath('build/native');

/** Every path parameter in this module is absolute or relative to PROJECT_DIRECTORY. */
export function resolvePath(...segments) {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function assertFileExists(filePath, referencedBy) {
  assert.ok(fs.existsSync(resolvePath(filePath)), `${referencedBy} references ${filePath}, which does not exist`);
}

/** Returns the absolute paths of the files in `directory` and its subdirectories. */
export function listFiles(directory) {
  return fs
    .readdirSync(resolvePath(directory), {recursive: true, withFileTypes: true})
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

export function readText(filePath) {
  return fs.readFileSync(resolvePath(filePath), 'utf8');
}

/** Returns `parse(text)` for the file's text, and adds `filePath` to a parser error. */
export function parseFile(filePath, parse) {
  try {
    return parse(readText(filePath));
  } catch (error) {
    throw new Error(`Cannot parse ${filePath}: ${error.message}`, {cause: error});
  }
}

export function readJson(filePath) {
  return parseFile(filePath, JSON.parse);
}

export function readXml(filePath) {
  const parser = new DOMParser({onError: onWarningStopParsing});
  return parseFile(filePath, (text) => parser.parseFromString(text, 'text/xml'));
}

/** Returns the non-empty values of `attributeName` on the `tagName` elements of `xmlDocument`. */
export function getAttributeValues(xmlDocument, tagName, attributeName) {
  return Array.from(xmlDocument.getElementsByTagName(tagName))
    .map((element) => element.getAttribute(attributeName))
    .filter(Boolean);
}
