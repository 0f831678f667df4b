import {bytesToHex, randomBytes} from '@noble/ciphers/utils.js';
import {isValidContent} from './documentContent';
import {assertSupportedFormat, STORAGE_FORMAT_VERSION} from './formatVersion';
import {decryptSegment, encryptSegment, splitSegments, splitText} from './segments';
import {yieldToEventLoop} from './yieldToEventLoop';

const FILE_NAME_BYTES = 8;
const FILE_NAME_PATTERN = /^[0-9a-f]{16}$/;

/** File names are random, because the name of a month would reveal bleeding. */
export function generateDocumentFileName() {
  return bytesToHex(randomBytes(FILE_NAME_BYTES));
}

export function isDocumentFileName(fileName) {
  return FILE_NAME_PATTERN.test(fileName);
}

/** A document file holds one version of one document: a header segment, then the content's segments. */
export function createDocumentFiles(files, key) {
  /** A null `content` writes a tombstone, which keeps a rebuilt manifest from restoring a deleted document. */
  async function writeVersion(fileName, {name, sequence, content}) {
    const parts = content === null ? [] : splitText(JSON.stringify(content));
    const header = {formatVersion: STORAGE_FORMAT_VERSION, name, sequence, segmentCount: parts.length};
    const segments = [encryptSegment(key, JSON.stringify(header), `${fileName}:header`)];
    for (const [index, part] of parts.entries()) {
      if (parts.length > 1) {
        await yieldToEventLoop();
      }
      segments.push(encryptSegment(key, part, `${fileName}:${index}`));
    }
    await files.writeFile(fileName, segments.join(''));
  }

  async function readSegments(fileName) {
    try {
      return splitSegments(await files.readFile(fileName));
    } catch (error) {
      // Only the listing distinguishes a missing file, which is damage, from a read that can be retried.
      if ((await files.listFiles()).includes(fileName)) {
        throw error;
      }
      return [];
    }
  }

  function decryptHeader(fileName, headerSegment = '') {
    const json = decryptSegment(key, headerSegment, `${fileName}:header`);
    if (json === null) {
      return null;
    }
    const header = JSON.parse(json);
    assertSupportedFormat(header.formatVersion);
    return header;
  }

  /** Resolves to {name, sequence, isTombstone}, or null if the header is damaged. */
  async function readHeader(fileName) {
    const [headerSegment] = await readSegments(fileName);
    const header = decryptHeader(fileName, headerSegment);
    return header && {name: header.name, sequence: header.sequence, isTombstone: header.segmentCount === 0};
  }

  /** Resolves to the validated content of document `name`, or null if the file is missing or damaged. */
  async function readContent(fileName, name) {
    const [headerSegment, ...segments] = await readSegments(fileName);
    const header = decryptHeader(fileName, headerSegment);
    if (header === null || header.name !== name || segments.length < header.segmentCount) {
      return null;
    }
    const parts = [];
    for (let index = 0; index < header.segmentCount; index += 1) {
      const part = decryptSegment(key, segments[index], `${fileName}:${index}`);
      if (part === null) {
        return null;
      }
      parts.push(part);
      if (header.segmentCount > 1) {
        await yieldToEventLoop();
      }
    }
    const content = JSON.parse(parts.join(''));
    return isValidContent(name, content) ? content : null;
  }

  return {writeVersion, readHeader, readContent};
}
