import {splitRecoveryCode, generateRecoveryCode, parseRecoveryCode} from '../recoveryCode';

const CODE = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

describe('generateRecoveryCode', () => {
  it('should return 32 Base32 characters', () => {
    expect(generateRecoveryCode()).toMatch(/^[0-9A-HJKMNP-TV-Z]{32}$/);
  });

  it('should return a new code for each call', () => {
    expect(generateRecoveryCode()).not.toBe(generateRecoveryCode());
  });
});

describe('splitRecoveryCode', () => {
  it('should return groups of four characters', () => {
    expect(splitRecoveryCode(CODE)).toEqual(['0123', '4567', '89AB', 'CDEF', 'GHJK', 'MNPQ', 'RSTV', 'WXYZ']);
  });
});

describe('parseRecoveryCode', () => {
  it.each([
    ['lower case', CODE.toLowerCase()],
    ['any spaces', ' 0123 4567\t89AB\nCDEF\u00a0GHJK\u202fMNPQ\u200bRSTV\r\nWXYZ '],
    ['any dashes', '0123-4567\u201389AB\u2014CDEF\u2011GHJK\u2212MNPQ\u00adRSTV--WXYZ'],
    ['O for 0', CODE.replace('0', 'o')],
    ['I for 1', CODE.replace('1', 'I')],
    ['l for 1', CODE.replace('1', 'l')],
    ['U for V', CODE.replace('V', 'U')],
  ])('should accept %s', (_, typedText) => {
    expect(parseRecoveryCode(typedText)).toBe(CODE);
  });

  it.each([
    ['recovery_code_length', ''],
    ['recovery_code_length', CODE.slice(1)],
    ['recovery_code_length', `${CODE}0`],
    ['recovery_code_character', CODE.replace('A', 'Ä')],
    ['recovery_code_character', CODE.replace('A', '🩸')],
  ])('should throw %s for "%s"', (code, typedText) => {
    expect(() => parseRecoveryCode(typedText)).toThrow(expect.objectContaining({code}));
  });
});
