import {screen} from '@testing-library/react-native';
import {buildDiary, OPEN_PERIOD, TWO_PERIODS} from '../../../test/app/diaries';
import {damageCurrentMonth} from '../../../test/app/flows';
import {advanceTime, getControl, pickValue, pressControls, queryControls} from '../../../test/app/interactions';
import {DAY_MS, launchApp, MINUTE_MS, restartApp, suspendApp, TODAY} from '../../../test/app/launchApp';
import {buildRating, buildSoakedChanges} from '../../../test/builders';

const HELP_LINK = /When to get help now$/;

describe('Home', () => {
  it('should show the day number and both totals during a period', async () => {
    await launchApp({diary: buildDiary('2027-01-07', TODAY)});

    expect(screen.getByText('Day 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today: 6 millilitres')).toBeOnTheScreen();
    expect(screen.getByLabelText('This period: at least 12 millilitres')).toBeOnTheScreen();
  });

  it('should give a total next to a lost month as a lower bound', async () => {
    await damageCurrentMonth(await launchApp({diary: buildDiary('2026-12-30')}));

    await pressControls('Continue');

    expect(screen.getByLabelText('Last period: at least 6 millilitres')).toBeOnTheScreen();
  });

  it('should not chart a missing day as zero', async () => {
    await launchApp({diary: buildDiary('2027-01-07', TODAY)});

    expect(screen.getByLabelText('Friday 8 January: nothing logged')).toBeOnTheScreen();
  });

  it('should show the expected start between periods', async () => {
    await launchApp({diary: buildDiary('2026-12-24')});

    expect(screen.getByText('Not bleeding')).toBeOnTheScreen();
    expect(screen.getByText('Next period around 21 Jan')).toBeOnTheScreen();
  });

  it('should not show Quick log between periods', async () => {
    await launchApp({diary: buildDiary('2026-12-24')});

    expect(screen.queryByText(/^Quick log/)).toBeNull();
  });

  it('should open a period without an amount on Start period', async () => {
    await launchApp({diary: {}});

    await pressControls('Start period');

    expect(screen.getByText('Day 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('This period: nothing logged')).toBeOnTheScreen();
  });

  it('should end a period on its last bleeding day by default', async () => {
    await launchApp({diary: buildDiary('2027-01-08')});

    await pressControls('End period', 'End period');

    expect(screen.getByText('Not bleeding')).toBeOnTheScreen();
    expect(screen.getByText('Last day: Friday 8 January')).toBeOnTheScreen();
  });

  it('should reject an end before the last entry', async () => {
    await launchApp({diary: buildDiary('2027-01-07', TODAY)});
    await pressControls('End period');

    await pickValue('Last day', '2027-01-08');
    await pressControls('End period');

    expect(screen.getByText(/^This period has entries after that day/)).toBeOnTheScreen();
    expect(screen.getByText('Day 3')).toBeOnTheScreen();
  });

  it('should advance the day at midnight', async () => {
    await launchApp({diary: OPEN_PERIOD});
    jest.setSystemTime(Date.parse('2027-01-09T23:59:30+01:00'));

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Day 2')).toBeOnTheScreen();
  });

  it('should close the period on returning to the foreground four days after its last entry', async () => {
    await launchApp({diary: OPEN_PERIOD});

    await suspendApp(4 * DAY_MS);

    expect(screen.getByText('Not bleeding')).toBeOnTheScreen();
  });
});

describe('period prompts', () => {
  const LONG_PERIOD = buildDiary('2026-12-26', '2026-12-29', '2027-01-01', '2027-01-04', '2027-01-07');
  const LATE_FIRST_ENTRY = {...OPEN_PERIOD, profile: {lastPeriodStart: '2027-01-07'}};

  it.each([
    ['Has your period ended?', 'It ended Monday', buildDiary('2027-01-04')],
    ['Has your period ended?', 'Dismiss, Has your period ended?', buildDiary('2027-01-04')],
    ['Are you still bleeding?', 'Still bleeding', LONG_PERIOD],
    ['Did this period begin on Thursday 7 January?', 'No, later', LATE_FIRST_ENTRY],
  ])('should not ask "%s" again after "%s"', async (question, answer, diary) => {
    const services = await launchApp({diary});
    expect(screen.getByText(question)).toBeOnTheScreen();

    await pressControls(answer);
    await restartApp(services);

    expect(screen.queryByText(question)).toBeNull();
  });

  it('should reopen an auto-closed period on "Still bleeding"', async () => {
    await launchApp({diary: buildDiary('2027-01-04')});

    await pressControls('Still bleeding');

    expect(screen.getByText('Day 6')).toBeOnTheScreen();
  });

  it('should not offer "Still bleeding" after more than 14 days', async () => {
    await launchApp({diary: buildDiary('2026-12-25')});

    expect(getControl('It ended later')).toBeOnTheScreen();
    expect(queryControls('Still bleeding')).toHaveLength(0);
  });

  it('should extend an auto-closed period on "It ended later"', async () => {
    await launchApp({diary: buildDiary('2027-01-04')});

    await pressControls('It ended later');
    await pickValue('Last day', '2027-01-06');
    await pressControls('Save');

    expect(screen.getByText('4–6 Jan')).toBeOnTheScreen();
  });

  it('should end a long period on "It has ended"', async () => {
    await launchApp({diary: LONG_PERIOD});

    await pressControls('It has ended', 'End period');

    expect(screen.getByText('Not bleeding')).toBeOnTheScreen();
  });

  it('should move the start to the setup date on "It began then"', async () => {
    await launchApp({diary: LATE_FIRST_ENTRY});

    await pressControls('It began then');

    expect(screen.getByText('Day 3')).toBeOnTheScreen();
  });
});

describe('offers', () => {
  it('should request permission only when the reminder offer is accepted', async () => {
    const {notifications} = await launchApp({diary: OPEN_PERIOD});
    expect(notifications.requestPermission).not.toHaveBeenCalled();

    await pressControls('Remind me');

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('should open the backup screen from the offer after the first period closes', async () => {
    await launchApp({diary: OPEN_PERIOD});

    await pressControls('End period', 'End period', 'Make a backup');

    expect(getControl('Back up now')).toBeOnTheScreen();
  });

  it.each([
    ['Remind me', OPEN_PERIOD],
    ['Make a backup', TWO_PERIODS],
  ])('should not offer "%s" again once declined', async (label, diary) => {
    const services = await launchApp({diary});

    await pressControls('No, thanks');
    await restartApp(services);

    expect(queryControls(label)).toHaveLength(0);
  });
});

describe('help card', () => {
  const SOAKING = {entries: buildSoakedChanges(TODAY, ['09:30', '10:30', '11:30'])};

  it.each([
    ['three fully soaked changes', SOAKING],
    ['a very heavy rating', {entries: [buildRating(TODAY, {intensity: 4})]}],
    ['dizziness on a bleeding day', {...OPEN_PERIOD, dayRecords: [{date: TODAY, isDizzy: true}]}],
  ])('should lead to the help answer after %s', async (_, diary) => {
    await launchApp({diary});

    await pressControls(HELP_LINK);

    expect(screen.getByText(/^Call emergency services/)).toBeOnTheScreen();
  });

  it('should disappear once the first change is over three hours old', async () => {
    await launchApp({diary: SOAKING});

    await advanceTime(31 * MINUTE_MS);

    expect(queryControls(HELP_LINK)).toHaveLength(0);
  });

  it('should not block logging', async () => {
    await launchApp({diary: SOAKING});

    await pressControls('Half');

    expect(screen.getByLabelText('Today: 42 millilitres')).toBeOnTheScreen();
  });
});

describe('open bleeding between periods', () => {
  beforeEach(async () => {
    await launchApp({diary: {...OPEN_PERIOD, dayRecords: [{date: '2027-01-09', isIntermenstrual: true}]}});
  });

  it('should not be called a period on Home', () => {
    expect(screen.getByLabelText('Between periods: 6 millilitres')).toBeOnTheScreen();
  });

  it('should become a period with one tap', async () => {
    await pressControls(/Count it as my period$/);

    expect(screen.getByLabelText('This period: 6 millilitres')).toBeOnTheScreen();
  });

  it('should give Trends no highest total', async () => {
    await pressControls('Trends');

    expect(screen.queryByText('Highest')).toBeNull();
  });
});
