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

export function getTranslator(language) {
  return i18next.getFixedT(language);
}
