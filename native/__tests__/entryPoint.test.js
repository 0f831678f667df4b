import {createPhone} from '../../test/native/createPhone';

jest.mock('../../js/App', () => ({App: jest.fn(() => null)}));

let phone;

/** Runs index.js and returns the services that it passes to the app. */
function launchApp() {
  const Root = phone.launchApp();
  require('@testing-library/react-native/pure').render(<Root />);
  const [props] = require('../../js/App').App.mock.lastCall;
  return props.services;
}

beforeEach(() => {
  phone = createPhone();
});

describe('index.js', () => {
  it('should define crypto.getRandomValues, which Hermes lacks', () => {
    delete global.crypto;
    launchApp();

    expect(global.crypto.getRandomValues(new Uint8Array(32))).not.toEqual(new Uint8Array(32));
  });

  it('should pass services whose data survives a restart', async () => {
    const {files} = launchApp();
    await files.listFiles();
    await files.writeFile('a', btoa('content'));

    expect(await launchApp().files.readFile('a')).toBe(btoa('content'));
  });

  it('should handle a reminder press in the background', async () => {
    jest.useFakeTimers({now: new Date('2027-01-09T12:00:00+01:00')});
    const {notifications} = launchApp();
    const listener = jest.fn();
    notifications.subscribeToReminderPress(listener);
    await notifications.scheduleReminder({id: 'daily', date: '2027-01-09', time: '20:00', channelName: 'Reminders'});

    await phone.notifee.deliverNotification('daily');
    await phone.notifee.pressNotification('daily', {isInForeground: false});

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
