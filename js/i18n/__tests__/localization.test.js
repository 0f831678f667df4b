import {describeError} from '../describeError';
import {searchFaqItems} from '../faq';
import {createLocalization} from '../localization';

function createDevice(localeTags, uses24HourClock = true) {
  return {getLocaleTags: () => localeTags, uses24HourClock: () => uses24HourClock};
}

const english = createLocalization('en', createDevice(['en-US'], false));
const german = createLocalization('de', createDevice(['de-DE']));

describe('createLocalization', () => {
  it.each([
    ['de', 'system', ['de-AT']],
    ['de', 'system', ['fr-FR', 'de-DE', 'en-GB']],
    ['en', 'system', ['fr-FR']],
    ['en', 'en', ['de-DE']],
  ])('should select %s for the setting %s and the locales %j', (expectedLanguage, setting, localeTags) => {
    expect(createLocalization(setting, createDevice(localeTags)).language).toBe(expectedLanguage);
  });

  it('should take the first weekday from the region and not from the language', () => {
    expect(createLocalization('de', createDevice(['en-US'])).firstWeekday).toBe(0);
  });
});

describe('formatTime', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['20:30', '8:30 PM'],
  ])('should format %s as %s on a 12-hour clock', (time, expectedText) => {
    expect(english.formatTime(time)).toBe(expectedText);
  });

  it('should keep the time on a 24-hour clock', () => {
    expect(german.formatTime('20:30')).toBe('20:30');
  });
});

describe('formatDate', () => {
  it('should use German names and punctuation', () => {
    expect(german.formatDate('2027-03-28', 'weekdayLong')).toBe('Sonntag, 28. März');
  });

  it('should use English names', () => {
    expect(english.formatDate('2027-03-28', 'weekdayLong')).toBe('Sunday 28 March');
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-09', '2027-01-09', '9 Jan 2027'],
    ['2027-01-03', '2027-01-09', '3–9 Jan 2027'],
    ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb 2027'],
    ['2026-01-03', '2027-01-09', '3 Jan 2026 – 9 Jan 2027'],
  ])('should format %s to %s as %s', (firstDate, lastDate, expectedText) => {
    expect(english.formatDateRange(firstDate, lastDate)).toBe(expectedText);
  });

  it('should write German days as ordinals', () => {
    expect(german.formatDateRange('2027-05-03', '2027-05-09')).toBe('3.–9. Mai 2027');
  });
});

describe('formatVolume', () => {
  it.each([
    [0, false, '0 mL'],
    [49, false, '<1 mL'],
    [50, false, '1 mL'],
    [7950, true, '≥80 mL'],
    [null, false, '–'],
  ])('should format %s hundredths with isLowerBound %s as %s', (hundredths, isLowerBound, expectedText) => {
    expect(english.formatVolume(hundredths, isLowerBound)).toBe(expectedText);
  });
});

describe('describeVolume', () => {
  it.each([
    [15, 'under 1 millilitre'],
    [100, '1 millilitre'],
    [200, '2 millilitres'],
  ])('should describe %i hundredths as %s', (hundredths, expectedText) => {
    expect(english.describeVolume(hundredths)).toBe(expectedText);
  });
});

describe('formatList', () => {
  it('should join the last item with the conjunction of the language', () => {
    expect(german.formatList(['A', 'B', 'C'])).toBe('A, B und C');
  });
});

describe('t', () => {
  it.each([
    [0, '0 days', '0 Tage'],
    [1, '1 day', '1 Tag'],
    [2, '2 days', '2 Tage'],
  ])('should select the plural form for %i', (count, expectedEnglish, expectedGerman) => {
    expect(english.t('common.dayCount', {count})).toBe(expectedEnglish);
    expect(german.t('common.dayCount', {count})).toBe(expectedGerman);
  });

  it('should group German thousands with a point', () => {
    expect(german.t('restore.entryCount', {count: 8190})).toMatch(/^8\.190 /);
  });
});

describe('describeError', () => {
  it('should hide the message of an error without a code', () => {
    expect(describeError(new TypeError('value is undefined'), english)).toBe('That didn’t work. Please try again.');
  });
});

describe('searchFaqItems', () => {
  it.each(['müde', 'MUEDE', 'mude'])('should match an umlaut typed as %s', (query) => {
    const items = [
      {question: 'Warum bin ich müde?', answer: ''},
      {question: 'Was ist ein Zyklus?', answer: ''},
    ];

    expect(searchFaqItems(items, query)).toEqual([items[0]]);
  });
});
