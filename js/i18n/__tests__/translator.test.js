import {getTranslator} from '../translator';

describe('getTranslator', () => {
  it('should apply the options of each call', () => {
    const t = getTranslator('en');

    expect([1, 2].map((count) => t('common.dayCount', {count}))).toEqual(['1 day', '2 days']);
  });

  it('should not share a cached text between languages', () => {
    expect(['en', 'de'].map((language) => getTranslator(language)('common.cancel'))).toEqual(['Cancel', 'Abbrechen']);
  });
});
