import {screen, within} from '@testing-library/react-native';
import {buildDiary, OPEN_PERIOD, TWO_PERIODS} from '../../../test/app/diaries';
import {getControl, pickValue, pressControls, queryControls} from '../../../test/app/interactions';
import {launchApp} from '../../../test/app/launchApp';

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
