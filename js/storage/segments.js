// A segment is the unit of encryption in stored files and backups: the base64 of
//   ciphertext length (3 bytes) | nonce (12 bytes) | AES-256-GCM ciphertext and tag | zero padding
// Its byte length is a multiple of 3, so concatenated segments are valid base64 and decode one at a time.

import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {gcm} from '@noble/ciphers/aes.js';
import {bytesToHex, concatBytes, equalBytes, hexToBytes, randomBytes} from '@noble/ciphers/utils.js';

/** In UTF-16 code units. Bounds how long the encryption of one segment blocks the thread. */
export const MAX_SEGMENT_TEXT_LENGTH = 32_768;

const BASE64_GROUP_BYTES = 3;
const BASE64_GROUP_LENGTH = 4;
const LENGTH_PREFIX_PATTERN = /^[A-Za-z0-9+/]{4}$/;
const NONCE_BYTES = 12;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function createPadding(ciphertextBytes) {
  const remainder = ciphertextBytes % BASE64_GROUP_BYTES;
  return new Uint8Array(remainder === 0 ? 0 : BASE64_GROUP_BYTES - remainder);
}

function encodeLengthPrefix(ciphertextBytes) {
  return toBase64(hexToBytes(ciphertextBytes.toString(16).padStart(2 * BASE64_GROUP_BYTES, '0')));
}

function decodeLengthPrefix(prefix) {
  return parseInt(bytesToHex(fromBase64(prefix)), 16);
}

/** Splits `text` into parts of at most MAX_SEGMENT_TEXT_LENGTH, never inside a surrogate pair. */
export function splitText(text) {
  const parts = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_SEGMENT_TEXT_LENGTH;
    if (text.codePointAt(end - 1) > MAX_SINGLE_UNIT_CODE_POINT) {
      end -= 1;
    }
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** `associatedData` is a string that identifies the segment's position. Decryption requires the same string. */
export function encryptSegment(key, text, associatedData) {
  const nonce = randomBytes(NONCE_BYTES);
  const ciphertext = gcm(key, nonce, utf8fromString(associatedData)).encrypt(utf8fromString(text));
  const body = concatBytes(nonce, ciphertext, createPadding(ciphertext.length));
  return encodeLengthPrefix(ciphertext.length) + toBase64(body);
}

/** Returns the text, or null if `segment` is malformed or does not authenticate. */
export function decryptSegment(key, segment, associatedData) {
  let plaintext;
  try {
    const ciphertextBytes = decodeLengthPrefix(segment.slice(0, BASE64_GROUP_LENGTH));
    const body = fromBase64(segment.slice(BASE64_GROUP_LENGTH));
    const paddingOffset = NONCE_BYTES + ciphertextBytes;
    if (body.length < paddingOffset || !equalBytes(body.subarray(paddingOffset), createPadding(ciphertextBytes))) {
      return null;
    }
    const cipher = gcm(key, body.subarray(0, NONCE_BYTES), utf8fromString(associatedData));
    plaintext = cipher.decrypt(body.subarray(NONCE_BYTES, paddingOffset));
  } catch {
    return null;
  }
  return utf8toString(plaintext);
}

/** Returns the complete segments at the start of `base64`. It stops at the first malformed or truncated one. */
export function splitSegments(base64) {
  const segments = [];
  let start = 0;
  while (start < base64.length) {
    const prefix = base64.slice(start, start + BASE64_GROUP_LENGTH);
    if (!LENGTH_PREFIX_PATTERN.test(prefix)) {
      break;
    }
    const bodyGroupCount = Math.ceil((NONCE_BYTES + decodeLengthPrefix(prefix)) / BASE64_GROUP_BYTES);
    const end = start + prefix.length + bodyGroupCount * BASE64_GROUP_LENGTH;
    if (end > base64.length) {
      break;
    }
    segments.push(base64.slice(start, end));
    start = end;
  }
  return segments;
}
