import {screen} from '@testing-library/react-native';
import {OPEN_PERIOD} from '../../../test/app/diaries';
import {completeSetup, enableAppLock, PIN} from '../../../test/app/flows';
import {
  advanceTime,
  enterPin,
  getControl,
  performAction,
  pressControls,
  queryControls,
} from '../../../test/app/interactions';
import {changeAppState, launchApp, MINUTE_MS, restartApp, suspendApp} from '../../../test/app/launchApp';

const OTHER_PIN = '246802';
const LOCK_TITLE = 'Enter your PIN';
const TODAY_TOTAL = 'Today: 6 millilitres';

async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await enterPin(OTHER_PIN);
  }
}

describe('setting a PIN', () => {
  beforeEach(async () => {
    await launchApp({diary: {}});
    await pressControls('Settings', 'App lock');
  });

  it('should explain the cost of a forgotten PIN', () => {
    expect(screen.getByText(/erase Milli’s data and restore a backup/)).toBeOnTheScreen();
  });

  it('should set no PIN when the repetition differs', async () => {
    await enterPin(PIN);
    await enterPin(OTHER_PIN);
    expect(screen.getByText(/^The two PINs didn’t match/)).toBeOnTheScreen();

    await pressControls('Go back');
    expect(getControl('App lock')).not.toBeChecked();
  });
});

describe('app lock', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({diary: OPEN_PERIOD});
    await enableAppLock();
  });

  it('should hide the diary at start until the PIN is entered', async () => {
    await restartApp(services);
    expect(screen.queryByLabelText(TODAY_TOTAL)).toBeNull();

    await enterPin(PIN);
    expect(screen.getByLabelText(TODAY_TOTAL)).toBeOnTheScreen();
  });

  it('should stay locked after a wrong PIN', async () => {
    await restartApp(services);

    await enterPin(OTHER_PIN);

    expect(screen.getByText('That PIN isn’t right.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(TODAY_TOTAL)).toBeNull();
  });

  it('should not lock after less than a minute in the background', async () => {
    await suspendApp(MINUTE_MS - 1000);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it('should lock after a minute in the background', async () => {
    await suspendApp(MINUTE_MS);
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('should cover the screen while in the background', async () => {
    await changeAppState('background');

    expect(screen.queryByText('Settings')).toBeNull();
  });

  it('should cover an open dialog', async () => {
    await pressControls('Delete all data');

    await suspendApp(MINUTE_MS);
    expect(screen.queryByText('Delete all data?')).toBeNull();

    await enterPin(PIN);
    expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
  });

  it('should show the form of a pressed reminder only after the PIN', async () => {
    await restartApp(services);

    await performAction(services.notifications.pressReminder);
    expect(screen.queryByText('1. What did you change?')).toBeNull();

    await enterPin(PIN);
    expect(screen.getByText('1. What did you change?')).toBeOnTheScreen();
  });

  it('should not show the last Quick log on the lock screen', async () => {
    await pressControls('Go back', 'Half');

    await suspendApp(MINUTE_MS);

    expect(screen.queryByText(/Night pad/)).toBeNull();
    expect(queryControls('Undo')).toHaveLength(0);
  });

  it('should close the system date picker', async () => {
    await pressControls('Time');

    await suspendApp(MINUTE_MS);

    expect(screen.queryByLabelText('Picker value', {includeHiddenElements: true})).toBeNull();
  });

  it('should keep a half-filled form', async () => {
    await pressControls('Go back', 'Log change', 'Fully soaked');

    await suspendApp(MINUTE_MS);
    await enterPin(PIN);

    expect(getControl('Fully soaked')).toBeChecked();
  });

  it('should keep the delay after a restart', async () => {
    await suspendApp(MINUTE_MS);
    await enterWrongPins(5);

    await restartApp(services);

    expect(screen.getByText(/^Too many attempts\. Try again in \d+ seconds/)).toBeOnTheScreen();
    expect(getControl('1')).toBeDisabled();
  });

  it('should open the intact diary after a growing delay', async () => {
    await restartApp(services);
    await enterWrongPins(5);
    await advanceTime(MINUTE_MS / 2);

    await enterWrongPins(1);
    await advanceTime(MINUTE_MS / 2);
    expect(getControl('1')).toBeDisabled();

    await advanceTime(MINUTE_MS / 2);
    await enterPin(PIN);
    expect(screen.getByLabelText(TODAY_TOTAL)).toBeOnTheScreen();
  });

  it('should unlock only with the new PIN after a change', async () => {
    await pressControls('Change PIN');
    await enterPin(PIN);
    await enterPin(OTHER_PIN);
    await enterPin(OTHER_PIN);
    await restartApp(services);

    await enterPin(PIN);
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();

    await enterPin(OTHER_PIN);
    expect(screen.getByLabelText(TODAY_TOTAL)).toBeOnTheScreen();
  });

  it('should not lock once the PIN is removed', async () => {
    await pressControls('App lock');
    await enterPin(PIN);

    await restartApp(services);

    expect(screen.getByLabelText(TODAY_TOTAL)).toBeOnTheScreen();
  });

  it.each([
    ['change', 'Change PIN'],
    ['remove', 'App lock'],
  ])('should not %s the PIN without the current one', async (_, label) => {
    await pressControls(label);

    await enterPin(OTHER_PIN);

    expect(screen.getByText('That PIN isn’t right.')).toBeOnTheScreen();
  });

  it('should show the recovery code only after the PIN', async () => {
    await pressControls('Back up and restore', 'Show recovery code');

    await enterPin(OTHER_PIN);
    expect(screen.queryByLabelText(/^Recovery code: /)).toBeNull();

    await enterPin(PIN);
    expect(screen.getByLabelText(/^Recovery code: /)).toBeOnTheScreen();
  });

  it('should start again without diary or PIN after "Forgot your PIN?"', async () => {
    await restartApp(services);

    await pressControls('Forgot your PIN?', 'Delete all data', 'Continue', 'Delete everything');
    await completeSetup();

    expect(screen.getByLabelText('This period: 0 millilitres')).toBeOnTheScreen();
  });
});
