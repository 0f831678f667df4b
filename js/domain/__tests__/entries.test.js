import {buildDiary, buildPad} from '../../../test/store/diaries';
import {buildChangeEntries, getInitialSize, resolveChangedAt} from '../entries';

const NOW = '2027-02-12T10:15:30+01:00';

describe('buildChangeEntries', () => {
  it('should count a clot and a leak once for products worn together', () => {
    const products = [
      {size: 'tampon_super', fillLevel: 5},
      {size: 'pad_night', fillLevel: 3},
    ];

    expect(buildChangeEntries({products, changedAt: NOW, clots: true, flooding: true})).toMatchObject([
      {productType: 'tampon', clots: true, flooding: true},
      {productType: 'pad', clots: false, flooding: false},
    ]);
  });
});

describe('getInitialSize', () => {
  it('should preselect the product of the latest change, not of the last one saved', () => {
    const {days, profile} = buildDiary(1, {
      entries: [buildPad(1, {time: '11:00', size: 'pad_long'}), buildPad(1, {time: '08:00'})],
    });

    expect(getInitialSize(days, profile)).toBe('pad_long');
  });

  it('should preselect a product of the profile at first', () => {
    expect(getInitialSize([], {productTypes: ['tampon', 'other']})).toBe('tampon_normal');
  });
});

describe('resolveChangedAt', () => {
  it('should default to now', () => {
    expect(resolveChangedAt({date: null, time: null}, undefined, NOW)).toBe(NOW);
  });

  it('should keep the UTC offset of an entry whose time is unchanged', () => {
    const changedAt = '2027-02-10T23:30:45-08:00';

    expect(resolveChangedAt({date: '2027-02-10', time: '23:30'}, {changedAt}, NOW)).toBe(changedAt);
  });

  it('should use the UTC offset of the chosen date', () => {
    expect(resolveChangedAt({date: '2027-03-27', time: '08:00'}, undefined, '2027-03-29T12:00:00+02:00')).toBe(
      '2027-03-27T08:00:00+01:00',
    );
  });
});
