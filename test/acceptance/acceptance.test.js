import {screen} from '@testing-library/react-native';
import {OPEN_PERIOD} from '../app/diaries';
import {openReportHtml} from '../app/flows';
import {getControl, performAction, pickValue, pressControls, queryControls, typeText} from '../app/interactions';
import {launchApp, restartApp, TODAY} from '../app/launchApp';
import {buildChange} from '../builders';

const FLAG_TEXT = 'Above the usual threshold for heavy menstrual bleeding – discuss with your doctor.';
const EMPTY_TEXT = 'No entries yet – start logging whenever you like.';

async function answerSetup(productLabel) {
  await pressControls(/^I understand/, 'Get started', 'Next', 'Next');
  await pickValue('First day', '2026-12-24');
  await pressControls('Next', productLabel, 'Next');
}

describe('acceptance checks', () => {
  it('1. should show the empty state and a zero total after setup', async () => {
    await launchApp();

    await answerSetup('Pads');
    await pressControls('Finish');

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('This period: 0 millilitres')).toBeOnTheScreen();
  });

  it('2. should disable the pictogram method, with an explanation, for other products only', async () => {
    await launchApp();

    await answerSetup('Other');

    expect(getControl('Pictures')).toBeDisabled();
    expect(screen.getByText(/The pictures only work with pads and tampons/)).toBeOnTheScreen();
  });

  it('3. should open a period today with 6 mL for a half-soaked night pad', async () => {
    await launchApp({diary: {}});

    await pressControls('Log change', 'Pad', 'Night', 'Half', 'Save');

    expect(screen.getByText('Day 1')).toBeOnTheScreen();
    expect(screen.getByText('Saved: 6 mL')).toBeOnTheScreen();
    expect(screen.getByLabelText('This period: 6 millilitres')).toHaveTextContent('This period6 mL');
  });

  it('4. should total 16 mL after a fully soaked super tampon with a clot', async () => {
    await launchApp({diary: OPEN_PERIOD});

    await pressControls('Log change', 'Tampon', 'Super', 'Fully soaked', 'Clot larger than a coin', 'Save');

    expect(screen.getByLabelText('Today: 16 millilitres')).toBeOnTheScreen();
  });

  it('5. should keep one entry of 15 mL after rating today heavy and then moderate', async () => {
    await launchApp({diary: {profile: {method: 'diary'}}});

    await pressControls('Rate today', 'Heavy', 'Save');
    await pressControls('Rate today', 'Moderate', 'Save');
    await pressControls('Calendar');

    expect(queryControls('Edit')).toHaveLength(1);
    expect(screen.getByText('Moderate · 15 mL')).toBeOnTheScreen();
  });

  it('6. should reject an entry two hours ahead', async () => {
    await launchApp({diary: {}});
    await pressControls('Log change', 'Half');

    await pickValue('Time', '14:00');
    await pressControls('Save');

    expect(screen.getByText('That time hasn’t happened yet.')).toBeOnTheScreen();
    await pressControls('Go back');
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it('7. should print 85 mL and the threshold text', async () => {
    const soakedPads = Array.from({length: 6}, () => buildChange('2027-01-08', {fillLevel: 5}));
    const services = await launchApp({
      diary: {entries: [...soakedPads, buildChange(TODAY, {fillLevel: 5, clots: true})]},
    });

    await pressControls('Reports', 'New report', 'Create report');
    const html = await openReportHtml(services);

    expect(html).toContain('85 mL');
    expect(html).toContain(FLAG_TEXT);
  });

  it('8. should refuse a range without entries and save nothing', async () => {
    await launchApp({diary: OPEN_PERIOD});
    await pressControls('Reports', 'New report');

    await pickValue('From', '2026-11-01');
    await pickValue('To', '2026-11-30');
    await pressControls('Create report');

    expect(screen.getByText('No data in this range.')).toBeOnTheScreen();
    await pressControls('Go back');
    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  });

  it('9. should open the mail composer with the PDF of a saved report and no recipient', async () => {
    const services = await launchApp({diary: OPEN_PERIOD});
    await pressControls('Reports', 'New report', 'Create report', 'Save');
    await restartApp(services);

    await pressControls('Reports', '9 Jan 2027', 'Share by e-mail');

    expect(services.mailComposer.composeMail).toHaveBeenCalledWith(
      expect.objectContaining({recipients: [], attachmentPath: '/cache/shared/Milli-report-2027-01-09.pdf'}),
    );
  });

  it('10. should schedule a notification at 20:00 when permission is granted', async () => {
    const {notifications} = await launchApp({diary: OPEN_PERIOD});

    await pressControls('Settings', 'Daily reminder');

    expect(notifications.listReminderTimes()).toContain('2027-01-09 20:00');
  });

  it('10. should show the Settings banner when permission is denied', async () => {
    const {notifications} = await launchApp({diary: OPEN_PERIOD});
    notifications.setPermissionStatus('denied');

    await pressControls('Settings', 'Daily reminder');

    expect(screen.getByText(/^Notifications are turned off for Milli/)).toBeOnTheScreen();
  });

  it('11. should queue feedback offline and send it on reconnect', async () => {
    const {network} = await launchApp({diary: {}});
    await performAction(() => network.setConnected(false));
    await pressControls('Settings', 'Send feedback');

    await typeText('Your feedback', 'Thank you');
    await pressControls('Send');
    expect(screen.getByText('Queued')).toBeOnTheScreen();

    await performAction(() => network.setConnected(true));
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('12. should return to Welcome with no history or notifications after Delete all data', async () => {
    const {notifications} = await launchApp({diary: OPEN_PERIOD});
    await pressControls('Settings', 'Daily reminder');

    await pressControls('Delete all data', 'Continue', 'Delete everything');

    expect(getControl('Get started')).toBeOnTheScreen();
    expect(notifications.listReminders()).toEqual([]);
    await answerSetup('Pads');
    await pressControls('Finish');
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });
});
