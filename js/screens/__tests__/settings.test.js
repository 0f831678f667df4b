import {screen} from '@testing-library/react-native';
import {buildDiary, OPEN_PERIOD, RATED_PERIOD} from '../../../test/app/diaries';
import {
  doubleTapControl,
  getControl,
  performAction,
  pickValue,
  pressControls,
  pressElement,
  queryControls,
} from '../../../test/app/interactions';
import {DAY_MS, launchApp, MINUTE_MS, restartApp, suspendApp} from '../../../test/app/launchApp';

const DENIED_TEXT = /^Notifications are turned off for Milli/;

describe('reminders', () => {
  it('should move every reminder to a new time', async () => {
    const {notifications} = await launchApp({diary: OPEN_PERIOD});
    await pressControls('Remind me', 'Settings');

    await pickValue('Time', '07:30');

    expect(notifications.listReminderTimes()).toEqual(['2027-01-10 07:30', '2027-01-11 07:30', '2027-01-12 07:30']);
  });

  it('should schedule only the expected start between periods', async () => {
    const {notifications} = await launchApp({diary: buildDiary('2026-12-24')});

    await pressControls('Settings', 'Daily reminder', 'Expected start');

    expect(notifications.listReminderTimes()).toEqual(['2027-01-21 20:00']);
  });

  it.each([
    ['pictogram', OPEN_PERIOD, '1. What did you change?'],
    ['diary', RATED_PERIOD, 'How was your bleeding in the last 24 hours?'],
  ])('should open the %s form when pressed', async (_, diary, expectedText) => {
    const {notifications} = await launchApp({diary});
    await pressControls('Settings');

    await performAction(notifications.pressReminder);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('should add an entry after a reminder press although an edit form is open', async () => {
    const {notifications} = await launchApp({diary: OPEN_PERIOD});
    await pressControls('Calendar', 'Edit');

    await performAction(notifications.pressReminder);
    await pressControls('Light', 'Save', 'Go back');

    expect(getControl('Saturday 9 January, 9 millilitres')).toBeOnTheScreen();
  });

  it('should link to the system settings when permission is denied', async () => {
    const {notifications} = await launchApp({diary: {}});
    notifications.setPermissionStatus('denied');

    await pressControls('Settings', 'Daily reminder', /Open phone settings$/);

    expect(notifications.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('should recheck the permission on returning to the foreground', async () => {
    const {notifications} = await launchApp({diary: {}});
    await pressControls('Settings', 'Daily reminder');

    notifications.setPermissionStatus('denied');
    await suspendApp(MINUTE_MS);
    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();

    notifications.setPermissionStatus('granted');
    await suspendApp(MINUTE_MS);
    expect(screen.queryByText(DENIED_TEXT)).toBeNull();
  });
});

describe('method', () => {
  it('should apply at once between periods', async () => {
    await launchApp({diary: {}});

    await pressControls('Settings', 'Method', 'Daily rating', 'Save', 'Go back');

    expect(getControl('Rate today')).toBeOnTheScreen();
  });

  it('should apply from the next period while one is open', async () => {
    await launchApp({diary: OPEN_PERIOD});

    await pressControls('Settings', 'Method', 'Daily rating', 'Save');
    expect(getControl('Method, Daily rating · From your next period')).toBeOnTheScreen();

    await pressControls('Go back');
    expect(getControl('Log change')).toBeOnTheScreen();

    await suspendApp(20 * DAY_MS);
    expect(getControl('Rate today')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  beforeEach(async () => {
    await launchApp({diary: buildDiary('2026-12-24')});
    await pressControls('Settings', 'Your profile');
  });

  it('should move the expected start with the cycle length', async () => {
    await pressElement(queryControls('One day more')[0]);
    await pressControls('Save', 'Go back');

    expect(screen.getByText('Next period around 22 Jan')).toBeOnTheScreen();
  });

  it('should not save without a product', async () => {
    await pressControls('Pads', 'Tampons');

    expect(getControl('Save')).toBeDisabled();
  });

  it('should change to the daily rating for other products only', async () => {
    await pressControls('Pads', 'Tampons', 'Other', 'Save');

    expect(getControl('Method, Daily rating')).toBeOnTheScreen();
  });
});

describe('language', () => {
  it('should keep the chosen language after a restart', async () => {
    const services = await launchApp({diary: {}});

    await pressControls('Settings', 'Language', 'Deutsch');
    await restartApp(services);

    expect(getControl('Einstellungen')).toBeOnTheScreen();
  });

  it('should translate the scheduled reminders', async () => {
    const {notifications} = await launchApp({diary: OPEN_PERIOD});

    await pressControls('Remind me', 'Settings', 'Language', 'Deutsch');

    expect(notifications.listReminders().map(({channelName}) => channelName)).toEqual(Array(4).fill('Erinnerungen'));
  });
});

describe('About', () => {
  beforeEach(async () => {
    await launchApp({diary: {}});

    await pressControls('Settings', 'About Milli');
  });

  it('should show the version', () => {
    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  it('should show the certification status', () => {
    expect(screen.getByText(/not yet certified/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({diary: OPEN_PERIOD});
    await pressControls('Settings', 'Delete all data');
  });

  it('should not take a double tap as both confirmations', async () => {
    await doubleTapControl('Continue', 'Delete everything');

    expect(screen.getByText('Are you sure?')).toBeOnTheScreen();
  });

  it('should keep the diary when the second confirmation is declined', async () => {
    await pressControls('Continue', 'Keep my data');
    await restartApp(services);

    expect(screen.getByLabelText('Today: 6 millilitres')).toBeOnTheScreen();
  });

  it('should finish at the next start after an interruption', async () => {
    services.files.interruptAfter(0);
    await pressControls('Continue', 'Delete everything');
    expect(screen.getByText('Deleting isn’t finished')).toBeOnTheScreen();

    services.files.clearInterruption();
    await restartApp(services);
    expect(getControl('Get started')).toBeOnTheScreen();
  });
});
