import {buildChange} from '../../../test/builders';
import {buildPad, getDate} from '../../../test/store/diaries';
import {calculatePbacScore} from '../pbac';

describe('calculatePbacScore', () => {
  it('should score six tampons, two pads and a clot as 85', () => {
    const tampons = [5, 5, 5, 5, 5, 3].map((fillLevel) => buildChange(getDate(1), {size: 'tampon_super', fillLevel}));
    const pads = [buildPad(1, {fillLevel: 5}), buildPad(1, {fillLevel: 4, clots: true})];

    expect(calculatePbacScore([...tampons, ...pads])).toBe(85);
  });

  it('should score fill levels 1 and 2 as light', () => {
    expect(calculatePbacScore([buildPad(1, {fillLevel: 1}), buildPad(1, {fillLevel: 2})])).toBe(2);
  });

  it('should score nothing for a leak', () => {
    expect(calculatePbacScore([buildPad(1, {fillLevel: 3, flooding: true})])).toBe(5);
  });
});
