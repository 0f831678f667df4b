import {buildPad, getDate} from '../../../test/store/diaries';
import {logEntries, setUpApp} from '../../../test/store/storeHarness';
import {getMethodForDate} from '../../domain/methods';

describe('completeSetup', () => {
  it('should create no period when today is the first day', async () => {
    const app = await setUpApp(1, {lastPeriodStart: getDate(1)});

    expect(app.getState().periods).toEqual([]);
  });
});

describe('updateProfile', () => {
  it.each([
    [4, 'pictogram'],
    [5, 'diary'],
  ])('should apply a new method from the next period: day %i uses the %s form', async (dayNumber, expectedMethod) => {
    const app = await setUpApp(5);
    await logEntries(app, [buildPad(1)]);
    await app.actions.updateProfile({method: 'diary'});
    const {periods, profile} = app.getState();

    expect(getMethodForDate(periods, getDate(dayNumber), profile)).toBe(expectedMethod);
  });

  it('should switch to the diary method when only other products remain', async () => {
    const app = await setUpApp(1);
    await app.actions.updateProfile({productTypes: ['other']});

    expect(app.getState().profile.method).toBe('diary');
  });

  it('should reject a last start in the future', async () => {
    const app = await setUpApp(1);

    await expect(app.actions.updateProfile({lastPeriodStart: getDate(2)})).rejects.toMatchObject({code: 'future_date'});
  });
});
