import {randomBytes} from '@noble/ciphers/utils.js';
import {ValidationError} from '../../domain/errors';

/** 32 characters of 5 bits each: 160 bits. */
const RECOVERY_CODE_LENGTH = 32;

/** Crockford's Base32. Its length divides 256, so a random byte selects a character without bias. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CHARACTERS_BY_HOMOGLYPH = {O: '0', I: '1', L: '1', U: 'V'};
const GROUP_PATTERN = /.{4}/g;
const SPACE_PATTERN = /[\s\u200b-\u200f\u2060]/g;
const DASH_PATTERN = /[-_\u00ad\u2010-\u2015\u2212\ufe58\ufe63\uff0d]/g;

export function generateRecoveryCode() {
  return Array.from(randomBytes(RECOVERY_CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Returns `code` as groups of four characters. */
export function splitRecoveryCode(code) {
  return code.match(GROUP_PATTERN);
}

/** Returns the canonical code. Error messages omit `typedText`, which is a secret. */
export function parseRecoveryCode(typedText) {
  const compactText = typedText.replace(SPACE_PATTERN, '').replace(DASH_PATTERN, '').toUpperCase();
  const characters = Array.from(compactText, (character) => CHARACTERS_BY_HOMOGLYPH[character] ?? character);
  const invalidIndex = characters.findIndex((character) => !ALPHABET.includes(character));
  if (invalidIndex !== -1) {
    throw new ValidationError(
      'recovery_code_character',
      `typedText has a non-Base32 character at index ${invalidIndex}`,
    );
  }
  if (characters.length !== RECOVERY_CODE_LENGTH) {
    throw new ValidationError(
      'recovery_code_length',
      `typedText has ${characters.length} characters; expected ${RECOVERY_CODE_LENGTH}`,
    );
  }
  return characters.join('');
}
