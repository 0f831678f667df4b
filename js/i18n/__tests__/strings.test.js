import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import germanFaq from '../../../json/faq/de.json';
import englishFaq from '../../../json/faq/en.json';
import germanStrings from '../../../json/strings/de.json';
import englishStrings from '../../../json/strings/en.json';

// The first two have the start-up screen's text. The others are programming errors, shown as `errors.unexpected`.
const CODES_WITHOUT_MESSAGE = ['key_missing', 'key_mismatch', 'invalid_document', 'storage_closed'];

// The adapters pass these codes through a wrapper, so a search for error constructors does not find them.
const SERVICE_ERROR_CODES = [
  'read_failed',
  'write_failed',
  'delete_failed',
  'key_store_unavailable',
  'notifications_failed',
  'pdf_failed',
  'no_pdf_viewer',
  'mail_failed',
  'share_failed',
];

/** Returns `[key, text]` for each leaf of `table`, with keys such as 'home.empty'. */
function flattenTable(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTable(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(table) {
  return Object.fromEntries(flattenTable(table).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]));
}

/** Returns the first group of each match of `pattern` in the source of the app and its adapters. */
function searchSource(pattern) {
  return ['js', 'native'].flatMap((directoryName) => {
    const directory = path.join(__dirname, '../../..', directoryName);
    return readdirSync(directory, {recursive: true})
      .filter((fileName) => fileName.endsWith('.js') && !fileName.includes('__tests__'))
      .flatMap((fileName) => [...readFileSync(path.join(directory, fileName), 'utf8').matchAll(pattern)])
      .map((match) => match[1]);
  });
}

describe.each([
  ['string tables', englishStrings, germanStrings],
  ['FAQ files', englishFaq, germanFaq],
])('%s', (_, english, german) => {
  it('should have equal keys and placeholders in English and German', () => {
    expect(getPlaceholdersByKey(german)).toEqual(getPlaceholdersByKey(english));
  });

  it('should have no blank text', () => {
    expect(flattenTable({english, german}).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('FAQ items', () => {
  it('should have equal ids and categories in English and German', () => {
    const getIdentity = ({id, category}) => ({id, category});

    expect(germanFaq.map(getIdentity)).toEqual(englishFaq.map(getIdentity));
  });

  it('should number at least 24', () => {
    expect(englishFaq.length).toBeGreaterThanOrEqual(24);
  });
});

describe('English string table', () => {
  it('should have a message for every error code that users can meet', () => {
    const thrownCodes = searchSource(/new (?:Validation|Storage|Service)Error\(\s*'(\w+)'/g);
    const codes = [...thrownCodes, ...SERVICE_ERROR_CODES].filter((code) => !CODES_WITHOUT_MESSAGE.includes(code));

    expect(thrownCodes).toContain('future_time');
    expect(codes.filter((code) => !englishStrings.errors[code])).toEqual([]);
  });

  it('should have every literal key that the source translates', () => {
    const definedKeys = flattenTable(englishStrings).map(([key]) => key.replace(/(_one|_other|\.\d+)$/, ''));
    const usedKeys = searchSource(/\bt\(\s*'(\w+\.[\w.]+)'/g);

    expect(usedKeys).toContain('common.save');
    expect(usedKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
  });
});
