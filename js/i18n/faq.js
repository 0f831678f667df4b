import de from '../../json/faq/de.json';
import en from '../../json/faq/en.json';
import {getCoefficientContext} from './getCoefficientContext';

export const HELP_ANSWER_ID = 'when_to_get_help';
export const FAQ_CATEGORIES = ['menstruation', 'your_period', 'heavy_bleeding'];

const ITEMS_BY_LANGUAGE = {en, de};

/** Ignores case, accents, punctuation and the spelling of umlauts as ae, oe and ue. */
function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/[.,?!"“”„-]/g, ' ');
}

export function listFaqItems({language, t}) {
  const coefficientStatus = t('statement.coefficients', getCoefficientContext());
  return ITEMS_BY_LANGUAGE[language].map((item) => ({
    ...item,
    answer: item.answer.replace('{{coefficientStatus}}', coefficientStatus),
  }));
}

/** Returns the items whose question or answer contains every word of `query`. */
export function searchFaqItems(items, query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return items.filter((item) => words.every((word) => normalizeText(`${item.question} ${item.answer}`).includes(word)));
}
