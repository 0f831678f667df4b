import {screen} from '@testing-library/react-native';
import {buildDiary, OPEN_PERIOD, TWO_PERIODS} from '../../../test/app/diaries';
import {launchWithLostMonth} from '../../../test/app/flows';
import {getControl, pickValue, pressControls, queryControls, typeText} from '../../../test/app/interactions';
import {launchApp} from '../../../test/app/launchApp';

describe('Trends', () => {
  it.each([
    ['no period', {}, 'Your pattern will show here'],
    ['one period', OPEN_PERIOD, /^After your next period/],
    ['a flagged period', TWO_PERIODS, '1 of 2 periods.'],
  ])('should explain a diary with %s', async (_, diary, expectedText) => {
    await launchApp({diary});

    await pressControls('Trends');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('should include older periods when the range is widened', async () => {
    await launchApp({diary: buildDiary('2026-09-01', '2026-10-01', '2026-11-01', '2026-12-01')});
    await pressControls('Trends');
    expect(queryControls('1 Sep 2026')).toHaveLength(0);

    await pressControls('All');

    expect(getControl('1 Sep 2026')).toBeOnTheScreen();
  });
});

describe('treatments', () => {
  const TREATED_DIARY = {treatments: [{name: 'Coil', startDate: '2026-11-20', endDate: null}]};

  it('should compare the periods before and during a new treatment', async () => {
    await launchApp({diary: TWO_PERIODS});
    await pressControls('Trends', 'Add a treatment');

    await typeText('Name of the treatment', 'Coil');
    await pickValue('Start', '2026-11-20');
    await pressControls('Save');

    expect(screen.getByLabelText('Before (1 period): 12 millilitres')).toBeOnTheScreen();
    expect(screen.getByLabelText('During (1 period): at least 85 millilitres')).toBeOnTheScreen();
  });

  it('should give a mean next to a lost month as a lower bound', async () => {
    await launchWithLostMonth(TREATED_DIARY.treatments);

    await pressControls('Trends');

    expect(screen.getByLabelText('During (1 period): at least 6 millilitres')).toBeOnTheScreen();
  });

  it('should require a name', async () => {
    await launchApp({diary: {}});

    await pressControls('Trends', 'Add a treatment', 'Save');

    expect(screen.getByText('Give the treatment a name.')).toBeOnTheScreen();
  });

  it('should show an end that is added later', async () => {
    await launchApp({diary: TREATED_DIARY});
    await pressControls('Trends', 'Edit, Coil');

    await pickValue('End', '2026-12-20');
    await pressControls('Save');

    expect(screen.getByText('20 Nov – 20 Dec 2026')).toBeOnTheScreen();
  });

  it('should delete a treatment once confirmed', async () => {
    await launchApp({diary: TREATED_DIARY});

    await pressControls('Trends', 'Edit, Coil', 'Delete treatment', 'Delete');

    expect(getControl('Add a treatment')).toBeOnTheScreen();
    expect(screen.queryByText('Coil')).toBeNull();
  });
});
