import {screen} from '@testing-library/react-native';
import {buildDiary, OPEN_PERIOD} from '../../test/app/diaries';
import {advanceTime, getControl, pressControls} from '../../test/app/interactions';
import {
  addReadLatency,
  launchApp,
  MINUTE_MS,
  renderApp,
  restartApp,
  TODAY,
  waitForText,
} from '../../test/app/launchApp';
import {writeNewerManifests} from '../../test/storage/storeHelpers';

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
