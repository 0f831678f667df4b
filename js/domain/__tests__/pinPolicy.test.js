import {getRemainingDelayMs, isLockDue} from '../pinPolicy';

function getInitialDelayMs(count) {
  return getRemainingDelayMs({count, lastFailureMs: 0}, 0);
}

describe('getRemainingDelayMs', () => {
  it('should not delay after four failures', () => {
    expect(getInitialDelayMs(4)).toBe(0);
  });

  it('should double the delay from the fifth failure', () => {
    expect([5, 6, 7].map(getInitialDelayMs)).toEqual([30_000, 60_000, 120_000]);
  });

  it('should delay for at most an hour', () => {
    expect(getInitialDelayMs(5000)).toBe(3_600_000);
  });

  it('should subtract the elapsed time', () => {
    expect(getRemainingDelayMs({count: 5, lastFailureMs: 1000}, 11_000)).toBe(20_000);
  });

  it('should not extend the delay if the clock was set back', () => {
    expect(getRemainingDelayMs({count: 5, lastFailureMs: 86_400_000}, 0)).toBeLessThanOrEqual(30_000);
  });
});

describe('isLockDue', () => {
  it('should lock if the clock was set back', () => {
    expect(isLockDue(5000, 4000)).toBe(true);
  });
});
