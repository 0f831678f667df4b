// Each process loads the testing library again, within a test, where it cannot register its clean-up hook.
import '@testing-library/react-native/dont-cleanup-after-each';

import {createPhone} from '../../test/native/createPhone';
import {emulateHermes} from '../../test/native/emulateHermes';

let phone;
let testingLibrary;
let interactions;

/** Runs index.js in a new process and renders the component that it registers. */
async function launchApp() {
  emulateHermes();
  const Root = phone.launchApp();
  testingLibrary = require('@testing-library/react-native');
  interactions = require('../../test/app/interactions');
  testingLibrary.render(<Root />);
  await interactions.advanceTime();
}

function terminateApp() {
  testingLibrary.cleanup();
  jest.clearAllTimers();
}

async function restartApp() {
  terminateApp();
  await launchApp();
}

async function confirmDatePicker() {
  if (phone.platform === 'android') {
    await interactions.performAction(() => phone.dateDialog.confirmDate(new Date('2026-12-24T12:00:00+01:00')));
  } else {
    await interactions.pressControls('Done');
  }
}

async function completeSetup() {
  await interactions.pressControls(/^I understand/, 'Get started', 'Next', 'Next', 'First day');
  await confirmDatePicker();
  await interactions.pressControls('Next', 'Pads', 'Next', 'Finish');
}

/** A half-soaked night pad is 6 mL. */
function logNightPad() {
  return interactions.pressControls('Log change', 'Night', 'Half', 'Save');
}

function shareReport() {
  return interactions.pressControls('Reports', 'New report', 'Create report', 'Share by e-mail');
}

function findPathsContaining(text) {
  return [...phone.disk.files].filter(([, content]) => content.includes(text)).map(([path]) => path);
}

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-01-09T12:00:00+01:00')});
  phone = createPhone();
  await launchApp();
  await completeSetup();
  await logNightPad();
});

afterEach(terminateApp);

describe('index.js', () => {
  it('should show a logged entry after a restart', async () => {
    await restartApp();

    expect(testingLibrary.screen.getByLabelText('This period: 6 millilitres')).toBeOnTheScreen();
  });

  it('should attach a report of that entry to an e-mail after a restart', async () => {
    await restartApp();

    await shareReport();

    const [attachment] = phone.mail.drafts[0].attachments;
    expect(attachment.name).toBe('Milli-report-2027-01-09.pdf');
    expect(phone.disk.readFile(attachment.path).toString()).toMatch(/\b6 mL/);
  });

  it('should pass the report to the share sheet without a mail account', async () => {
    phone.mail.hasMailAccount = false;

    await shareReport();

    expect(phone.share.sharedPaths).toEqual([expect.stringContaining('Milli-report-2027-01-09.pdf')]);
  });

  it('should delete a shared PDF at the next start', async () => {
    await shareReport();
    expect(findPathsContaining('%PDF')).toHaveLength(1);

    await restartApp();

    expect(findPathsContaining('%PDF')).toEqual([]);
  });

  it('should write no entry as plaintext', () => {
    expect(phone.disk.files.size).toBeGreaterThan(0);
    expect(findPathsContaining('2027-01-09')).toEqual([]);
  });

  it('should open the entry form for a reminder that is pressed in the background', async () => {
    await interactions.pressControls('Settings', 'Daily reminder', 'Go back');
    const [reminderId] = phone.notifee.triggers.keys();
    await phone.notifee.deliverNotification(reminderId);

    await interactions.performAction(() => phone.notifee.pressNotification(reminderId, {isInForeground: false}));

    expect(interactions.getControl('Clot larger than a coin')).toBeOnTheScreen();
  });
});
