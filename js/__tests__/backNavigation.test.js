import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {OPEN_PERIOD} from '../../test/app/diaries';
import {enableAppLock, PIN} from '../../test/app/flows';
import {
  advanceTime,
  enterPin,
  getControl,
  performAction,
  pressBackButton,
  pressControls,
  typeText,
} from '../../test/app/interactions';
import {addReadLatency, launchApp, MINUTE_MS, restartApp, waitForText} from '../../test/app/launchApp';

const DISCARD_TITLE = 'Leave without saving?';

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
