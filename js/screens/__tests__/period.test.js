import {screen} from '@testing-library/react-native';
import {buildDiary, TWO_PERIODS} from '../../../test/app/diaries';
import {launchWithLostMonth} from '../../../test/app/flows';
import {getControl, pickValue, pressControls, queryControls} from '../../../test/app/interactions';
import {launchApp, TODAY} from '../../../test/app/launchApp';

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

  it('should give a total next to a lost month as a lower bound', async () => {
    await launchWithLostMonth();

    await pressControls('Trends', '30 Nov 2026');

    expect(screen.getByLabelText('Total: at least 6 millilitres')).toBeOnTheScreen();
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
