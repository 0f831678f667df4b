// i18next needs Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import de from '../../json/strings/de.json';
import en from '../../json/strings/en.json';

const i18next = createInstance();

i18next.init({
  resources: {en: {translation: en}, de: {translation: de}},
  lng: 'en',
  initAsync: false,
  // React Native renders plain text, and the report escapes values where it builds its HTML.
  interpolation: {escapeValue: false},
});

/** Returns `t(key, options)`. A key without options is cached, because a report looks it up for every entry. */
export function getTranslator(language) {
  const translateKey = i18next.getFixedT(language);
  const textsByKey = new Map();
  return (key, options) => {
    if (options !== undefined || Array.isArray(key)) {
      return translateKey(key, options);
    }
    if (!textsByKey.has(key)) {
      textsByKey.set(key, translateKey(key));
    }
    return textsByKey.get(key);
  };
}
