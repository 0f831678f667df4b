import dayjs from 'dayjs';
import 'dayjs/locale/de';
import {getWeekStartByLocale} from 'weekstart';
import {getMonth, getYear} from '../domain/dates';
import {roundToMl} from '../domain/estimates';
import {LANGUAGES} from '../domain/vocabulary';
import {getTranslator} from './translator';

export const NO_VALUE = '–';

function resolveLanguage(languageSetting, localeTags) {
  const candidates = [languageSetting, ...localeTags.map((tag) => tag.split('-')[0])];
  return candidates.find((candidate) => LANGUAGES.includes(candidate)) ?? 'en';
}

/** Formats a volume without its unit: '16', '≥126', '<1', or a dash for null. */
export function formatAmount(hundredths, isLowerBound = false) {
  if (hundredths === null) {
    return NO_VALUE;
  }
  const ml = roundToMl(hundredths);
  if (ml === 0 && hundredths > 0) {
    return isLowerBound ? '>0' : '<1';
  }
  return isLowerBound ? `≥${ml}` : String(ml);
}

/** Formats `{min, max, isOpenEnded}` as '6–8' or '6–19+', or as '6' if both are equal. */
export function formatValueRange(range) {
  if (range === null) {
    return NO_VALUE;
  }
  return range.min === range.max ? String(range.min) : `${range.min}–${range.max}${range.isOpenEnded ? '+' : ''}`;
}

/** Returns the translator and formatters for `languageSetting`, which is 'system' or one of LANGUAGES. */
export function createLocalization(languageSetting, device) {
  const localeTags = device.getLocaleTags();
  const language = resolveLanguage(languageSetting, localeTags);
  const uses24HourClock = device.uses24HourClock();
  const t = getTranslator(language);
  const dateFormats = t('dateFormats', {returnObjects: true});

  /** `formatName` is a key of `dateFormats` in the string table. */
  function formatDate(date, formatName) {
    return dayjs(date, {locale: language}).format(dateFormats[formatName]);
  }

  function formatDateRange(firstDate, lastDate, {hasYear = true} = {}) {
    const isSameYear = getYear(firstDate) === getYear(lastDate);
    const lastText = formatDate(lastDate, hasYear ? 'shortWithYear' : 'short');
    if (firstDate === lastDate) {
      return lastText;
    }
    if (getMonth(firstDate) === getMonth(lastDate)) {
      return `${formatDate(firstDate, 'rangeDay')}–${lastText}`;
    }
    return `${formatDate(firstDate, hasYear && !isSameYear ? 'shortWithYear' : 'short')} – ${lastText}`;
  }

  function formatTime(time) {
    return uses24HourClock ? time : dayjs(`2000-01-01T${time}`).format('h:mm A');
  }

  function formatVolume(hundredths, isLowerBound) {
    return hundredths === null ? NO_VALUE : `${formatAmount(hundredths, isLowerBound)} mL`;
  }

  /** Like `formatVolume`, with words in place of symbols for a screen reader. */
  function describeVolume(hundredths, isLowerBound) {
    if (hundredths === null) {
      return t('volume.unknown');
    }
    const count = roundToMl(hundredths);
    if (count === 0 && hundredths > 0) {
      return t(isLowerBound ? 'volume.aboveZero' : 'volume.belowOne');
    }
    return t(isLowerBound ? 'volume.atLeast' : 'volume.exact', {count});
  }

  function formatList(items) {
    if (items.length < 2) {
      return items.join('');
    }
    return `${items.slice(0, -1).join(', ')} ${t('common.and')} ${items.at(-1)}`;
  }

  return {
    language,
    uses24HourClock,
    firstWeekday: getWeekStartByLocale(localeTags[0]),
    t,
    formatDate,
    formatDateRange,
    formatTime,
    formatVolume,
    describeVolume,
    formatList,
  };
}
