import {screen, within} from '@testing-library/react-native';
import {buildDiary, OPEN_PERIOD, TWO_PERIODS} from '../../../test/app/diaries';
import {getControl, pickValue, pressControls, queryControls, typeText} from '../../../test/app/interactions';
import {launchApp, TODAY} from '../../../test/app/launchApp';

const DAYS_PER_WEEK = 7;

/** Returns the number of day cells in the calendar row that holds the cell named `label`. */
function countWeekCells(label) {
  let element = getControl(label).parent;
  while (typeof element.type !== 'string' || element.children.length !== DAYS_PER_WEEK) {
    element = element.parent;
  }
  return within(element).getAllByRole('button').length;
}

describe('Calendar', () => {
  // 1 January 2027 is a Friday.
  it.each([
    ['Monday', 'de-DE', 'Kalender', 'Freitag, 1. Januar', 3],
    ['Sunday', 'en-US', 'Calendar', 'Friday 1 January', 2],
  ])('should start the week on %s for %s', async (_, localeTag, menuLabel, dayLabel, expectedCellCount) => {
    await launchApp({diary: {}, localeTag});

    await pressControls(menuLabel);

    expect(countWeekCells(dayLabel)).toBe(expectedCellCount);
  });

  it('should mark the expected start', async () => {
    await launchApp({diary: buildDiary('2026-12-24')});

    await pressControls('Calendar');

    expect(getControl('Thursday 21 January, Expected start')).toBeOnTheScreen();
  });

  it('should select the first bleeding day of another month', async () => {
    await launchApp({diary: TWO_PERIODS});

    await pressControls('Calendar', 'Previous month');

    expect(getControl('Thursday 3 December, 48 millilitres, selected')).toBeOnTheScreen();
  });

  it('should jump to a picked date', async () => {
    await launchApp({diary: TWO_PERIODS});
    await pressControls('Calendar');

    await pickValue('January 2027', '2026-11-06');

    expect(getControl('Friday 6 November, 6 millilitres, selected')).toBeOnTheScreen();
  });

  describe('with 6 mL today', () => {
    beforeEach(async () => {
      await launchApp({diary: OPEN_PERIOD});
      await pressControls('Calendar');
    });

    it('should add an entry to the selected day', async () => {
      await pressControls('Friday 8 January', 'Add to this day', 'Fully soaked', 'Save');

      expect(getControl('Friday 8 January, 12 millilitres')).toBeOnTheScreen();
    });

    it('should show the new total after an edit', async () => {
      await pressControls('Edit', 'Mostly soaked', 'Save');

      expect(getControl('Saturday 9 January, 9 millilitres')).toBeOnTheScreen();
    });

    it('should reject moving an entry to tomorrow', async () => {
      await pressControls('Edit');

      await pickValue('Date', '2027-01-10');
      await pressControls('Save');

      expect(screen.getByText(/hasn’t happened yet/)).toBeOnTheScreen();
    });

    it('should delete an entry once confirmed', async () => {
      await pressControls('Delete', 'Delete', 'Go back');

      expect(screen.getByLabelText('This period: 0 millilitres')).toBeOnTheScreen();
    });

    it('should keep an entry when its deletion is cancelled', async () => {
      await pressControls('Delete', 'Cancel');

      expect(getControl('Saturday 9 January, 6 millilitres')).toBeOnTheScreen();
    });

    it.each(['No bleeding', 'Spotting', 'Bleeding, no amount'])('should mark a day as "%s"', async (status) => {
      await pressControls('Friday 8 January', status);

      expect(getControl(`Friday 8 January, ${status}`)).toBeOnTheScreen();
    });

    it('should clear a status', async () => {
      await pressControls('Friday 8 January', 'Spotting', 'Clear this day’s status');

      expect(getControl('Friday 8 January')).toHaveAccessibleName('Friday 8 January, selected');
    });

    it('should not offer an entry on a future day', async () => {
      await pressControls('Sunday 10 January');

      expect(queryControls('Add to this day')).toHaveLength(0);
    });
  });
});

describe('period screen', () => {
  it('should show the figures of the period', async () => {
    await launchApp({diary: TWO_PERIODS});

    await pressControls('Trends', '3–5 Dec 2026');

    expect(screen.getByLabelText('Peak day: 48 millilitres')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days logged: 2 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Products: 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Night changes: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('PBAC score: ≥145')).toBeOnTheScreen();
  });

  it('should change the last day', async () => {
    await launchApp({diary: TWO_PERIODS});
    await pressControls('Trends', '3–5 Dec 2026', 'Change the last day');

    await pickValue('Last day', '2026-12-07');
    await pressControls('Save');

    expect(screen.getByText('3–7 Dec 2026')).toBeOnTheScreen();
  });

  it('should split a period', async () => {
    await launchApp({diary: TWO_PERIODS});

    await pressControls('Trends', '3–5 Dec 2026', 'Split into two periods', '5 Dec', 'Split', 'Go back');

    expect(getControl('3 Dec 2026')).toHaveAccessibleName(/, 48 millilitres$/);
    expect(getControl('5 Dec 2026')).toHaveAccessibleName(/, 37 millilitres$/);
  });

  it('should join a period to the previous one', async () => {
    await launchApp({diary: buildDiary('2027-01-01', TODAY)});

    await pressControls('Calendar', 'View period', 'Join to the previous period', 'Join');

    expect(screen.getByLabelText('Total: at least 12 millilitres')).toBeOnTheScreen();
  });

  it('should leave bleeding between periods out of the expected start', async () => {
    await launchApp({diary: buildDiary('2026-12-15', '2026-12-30')});

    await pressControls('Trends', '30 Dec 2026', 'Bleeding between periods', 'Go back', 'Go back');

    expect(screen.getByText('Next period around 12 Jan')).toBeOnTheScreen();
  });

  it('should delete only its own period', async () => {
    await launchApp({diary: TWO_PERIODS});

    await pressControls('Trends', '3–5 Dec 2026', 'Delete period', 'Delete');

    expect(queryControls('3–5 Dec 2026')).toHaveLength(0);
    expect(getControl('5–6 Nov 2026')).toBeOnTheScreen();
  });
});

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
