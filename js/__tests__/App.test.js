import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {buildDiary, OPEN_PERIOD, TWO_PERIODS} from '../../test/app/diaries';
import {completeSetup, damageCurrentMonth, enableAppLock, exportBackup, PIN} from '../../test/app/flows';
import {
  advanceTime,
  enterPin,
  getControl,
  performAction,
  pressBackButton,
  pressControls,
  typeText,
} from '../../test/app/interactions';
import {
  addReadLatency,
  DAY_MS,
  launchApp,
  MINUTE_MS,
  renderApp,
  restartApp,
  suspendApp,
  TODAY,
  waitForText,
} from '../../test/app/launchApp';
import {writeNewerManifests} from '../../test/storage/storeHelpers';

const DISCARD_TITLE = 'Leave without saving?';

describe('start-up', () => {
  it.each([
    ['a missing key', ({keyStore}) => keyStore.items.clear(), 'Milli can’t unlock your diary'],
    ['an unavailable key store', ({keyStore}) => keyStore.setAvailable(false), /secure storage isn’t answering$/],
    ['a newer format', writeNewerManifests, 'Please update Milli'],
    ['an unreadable file', ({files}) => files.setReadFailing(true), 'Milli couldn’t open your diary'],
  ])('should explain %s and change no file', async (_, injectFault, expectedTitle) => {
    const services = await launchApp({diary: OPEN_PERIOD});
    injectFault(services);
    const storedFiles = new Map(services.files.contents);

    await restartApp(services);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(services.files.contents).toEqual(storedFiles);
  });

  it('should explain a full disk on a fresh install', async () => {
    const services = await launchApp();
    services.files.contents.clear();
    services.files.setDiskFull(true);

    await restartApp(services);

    expect(screen.getByText('Your phone is full')).toBeOnTheScreen();
  });

  it('should keep an entry that is still being written when the app is remounted', async () => {
    const services = await launchApp({diary: {}});
    const {writeFile} = services.files;
    services.files.writeFile = async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return writeFile(...args);
    };
    await pressControls('Log change', 'Night', 'Half', 'Save');

    screen.unmount();
    await renderApp(services);
    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Today: 6 millilitres')).toBeOnTheScreen();
  });

  it('should open the diary on retry', async () => {
    const services = await launchApp({diary: OPEN_PERIOD});
    services.files.setReadFailing(true);
    await restartApp(services);
    services.files.setReadFailing(false);

    await pressControls('Try again');

    expect(screen.getByLabelText('Today: 6 millilitres')).toBeOnTheScreen();
  });

  it('should lead from a missing key to Welcome through Delete all data', async () => {
    const services = await launchApp({diary: OPEN_PERIOD});
    services.keyStore.items.clear();
    await restartApp(services);

    await pressControls('Delete all data', 'Continue', 'Delete everything');

    expect(getControl('Get started')).toBeOnTheScreen();
  });
});

describe('history loading', () => {
  const MONTHLY_PERIODS = buildDiary('2026-08-09', '2026-09-09', '2026-10-09', '2026-11-09', '2026-12-09', TODAY);
  let services;

  beforeEach(async () => {
    services = await launchApp({diary: MONTHLY_PERIODS});
    addReadLatency(services);
    await restartApp(services);
    await waitForText('Day 1');
  });

  it('should show no figures in Trends until every month has loaded', async () => {
    await pressControls('Trends');
    expect(screen.getByText('Opening your diary…')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);
    expect(getControl('9 Oct 2026')).toBeOnTheScreen();
  });

  it('should keep an entry that is saved meanwhile', async () => {
    await pressControls('Half');

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Today: 12 millilitres')).toBeOnTheScreen();
  });

  it('should offer a retry in Calendar after a failed read', async () => {
    services.files.setReadFailing(true);
    await pressControls('Calendar');
    await waitForText('This didn’t load');
    services.files.setReadFailing(false);
    await advanceTime(MINUTE_MS);

    await pressControls('Try again');

    expect(await waitForText('January 2027')).toBeOnTheScreen();
  });
});

describe('damage', () => {
  it('should name the damaged month', async () => {
    await damageCurrentMonth(await launchApp({diary: {}}));

    expect(screen.getByText('Entries of January 2027')).toBeOnTheScreen();
    expect(screen.getByText('Could not be read.')).toBeOnTheScreen();
  });

  it('should say when an earlier version was recovered', async () => {
    await damageCurrentMonth(await launchApp({diary: OPEN_PERIOD}));

    expect(screen.getByText(/^An earlier version was recovered/)).toBeOnTheScreen();
  });

  it('should open the other months without a dialog once acknowledged', async () => {
    const services = await launchApp({diary: TWO_PERIODS});
    await damageCurrentMonth(services);

    await pressControls('Continue');
    await restartApp(services);

    expect(screen.getByLabelText('Last period: at least 85 millilitres')).toBeOnTheScreen();
  });
});

describe('render error', () => {
  it('should show the crash screen and return to the diary on retry', async () => {
    const services = await launchApp({diary: OPEN_PERIOD});
    services.DatePicker = () => {
      throw new Error('DatePicker failed to render');
    };
    // React logs each error that a boundary catches.
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});

    await pressControls('Log change', 'Time');
    errorLog.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressControls('Try again');
    expect(screen.getByLabelText('Today: 6 millilitres')).toBeOnTheScreen();
  });
});

describe('network requests', () => {
  async function runJourney(services) {
    await pressControls('Log change', 'Half', 'Save', 'Remind me', 'Fully soaked', 'How the day went', 'Mild', 'Save');
    await pressControls('End period', 'End period', 'Calendar', 'Go back');
    await pressControls('Trends', 'New report', 'Create report', 'Share by e-mail');
    await restartApp(services);
    await exportBackup(services);
    await suspendApp(DAY_MS);
    await performAction(() => services.network.setConnected(true));
  }

  it('should send nothing under default settings', async () => {
    const services = await launchApp();
    await completeSetup();

    await runJourney(services);

    expect(services.server.requests).toEqual([]);
  });

  it('should send only the event name, app version and OS name with statistics on', async () => {
    const services = await launchApp();
    await completeSetup();
    await pressControls('Settings', 'Share usage statistics', 'Go back');

    await runJourney(services);

    const clientInfo = {appVersion: '1.0.0', os: services.device.getOsName()};
    expect(services.server.requests).toEqual([
      {path: '/events', body: {name: 'report_created', ...clientInfo}},
      {path: '/events', body: {name: 'app_opened', ...clientInfo}},
    ]);
  });
});

describe('discard question', () => {
  async function leaveFilledForm(labels, fieldLabel) {
    await launchApp({diary: OPEN_PERIOD});
    await pressControls(...labels);
    await typeText(fieldLabel, 'Unsaved text');
    await pressControls('Go back');
  }

  it.each([
    ['Note', ['How the day went']],
    ['Name of the treatment', ['Trends', 'Add a treatment']],
    ['Note for the doctor', ['Reports', 'New report']],
    ['Your feedback', ['Settings', 'Send feedback']],
  ])('should keep the text of "%s" on "Keep editing"', async (fieldLabel, labels) => {
    await leaveFilledForm(labels, fieldLabel);

    await pressControls('Keep editing');

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Unsaved text');
  });

  it('should leave without saving on "Discard"', async () => {
    await leaveFilledForm(['How the day went'], 'Note');

    await pressControls('Discard', 'How the day went');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('should not ask about an unchanged form', async () => {
    await launchApp({diary: OPEN_PERIOD});

    await pressControls('How the day went', 'Go back');

    expect(screen.getByText('Day 1')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('hardware back button', () => {
    it('should step back through Setup to Welcome', async () => {
      await launchApp();
      await pressControls(/^I understand/, 'Get started', 'Next');

      await pressBackButton();
      expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();

      await pressBackButton();
      expect(getControl('Get started')).toBeOnTheScreen();
    });

    it.each([
      ['End period', ['End period'], 'Day 1'],
      ['entry deletion', ['Calendar', 'Delete'], 'Night pad · 6 mL'],
      ['Delete all data', ['Settings', 'Delete all data', 'Continue'], 'Privacy and data'],
    ])('should close only the %s dialog', async (_, labels, expectedText) => {
      await launchApp({diary: OPEN_PERIOD});
      await pressControls(...labels);
      expect(screen.queryByText(expectedText)).toBeNull();

      await pressBackButton();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('should ask before it leaves a changed form', async () => {
      await launchApp({diary: OPEN_PERIOD});
      await pressControls('How the day went', 'Severe');

      await pressBackButton();

      expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
    });

    it('should not navigate behind the lock screen', async () => {
      const services = await launchApp({diary: OPEN_PERIOD});
      await enableAppLock();
      addReadLatency(services);
      await restartApp(services);
      await waitForText('Enter your PIN');
      await advanceTime(MINUTE_MS);
      await performAction(services.notifications.pressReminder);

      await pressBackButton();
      await enterPin(PIN);

      expect(screen.getByText('1. What did you change?')).toBeOnTheScreen();
    });
  });
}
