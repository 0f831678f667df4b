import {mapInChunks} from '../mapInChunks';

const NUMBERS = Array.from({length: 101}, (_, index) => index);

describe('mapInChunks', () => {
  it('should map every item in order', async () => {
    expect(await mapInChunks(NUMBERS, String)).toEqual(NUMBERS.map(String));
  });

  it('should let a timer run between the first item and the last', async () => {
    let hasTimerRun = false;
    const results = await mapInChunks(NUMBERS, (number) => {
      if (number === 0) {
        setTimeout(() => (hasTimerRun = true), 0);
      }
      return hasTimerRun;
    });

    expect(results.at(-1)).toBe(true);
  });
});
