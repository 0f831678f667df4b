import {fromBase64} from '@exodus/bytes/base64.js';
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';

const CHUNK_BYTES = 64 * 1024;
/** Above the longest valid record. It keeps a large file without line ends from being read into memory. */
const MAX_LINE_LENGTH = 256 * 1024;

/** Streams the non-blank lines of an ASCII file, with any line ends and an optional byte order mark. */
export function createLineReader(backupFiles, {path, sizeBytes}) {
  let offset = 0;
  let lines = [];
  let incompleteLine = '';

  async function readNextChunk() {
    const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
    const chunk = utf8toStringLoose(fromBase64(await backupFiles.readChunk(path, {offset, length})));
    offset += length;
    const rawLines = (incompleteLine + chunk.replaceAll('\r', '\n')).split('\n');
    const isContinued = offset < sizeBytes && rawLines[rawLines.length - 1].length < MAX_LINE_LENGTH;
    incompleteLine = isContinued ? rawLines.pop() : '';
    // trim() also removes the byte order mark.
    lines = rawLines.map((line) => line.trim()).filter((line) => line !== '');
  }

  /** Resolves to the next line, or null at the end of the file. */
  async function readLine() {
    while (lines.length === 0 && offset < sizeBytes) {
      await readNextChunk();
    }
    return lines.shift() ?? null;
  }

  return {readLine};
}
