import {createPhone} from '../../test/native/createPhone';
import {itOnAndroid, itOnIos} from '../../test/native/platformTests';

const REMINDER = {
  id: 'daily',
  date: '2027-03-27',
  time: '20:00',
  title: 'Milli',
  body: 'Check in',
  channelName: 'Reminders',
};

let phone;
let notifications;

function startProcess() {
  phone.startProcess();
  notifications = require('../notifications').createNotifications();
  notifications.registerEventHandlers();
}

async function deliverReminder(overrides) {
  await notifications.scheduleReminder({...REMINDER, ...overrides});
  await phone.notifee.deliverNotification('daily');
}

async function subscribeListener() {
  const listener = jest.fn();
  notifications.subscribeToReminderPress(listener);
  await jest.runAllTimersAsync();
  return listener;
}

function getTriggerTimes() {
  return [...phone.notifee.triggers.values()].map(({trigger}) => new Date(trigger.timestamp).toISOString());
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-03-27T12:00:00+01:00')});
  phone = createPhone();
  startProcess();
});

describe('scheduleReminder', () => {
  it('should schedule the title and body', async () => {
    await notifications.scheduleReminder(REMINDER);

    expect(phone.notifee.triggers.get('daily').notification).toMatchObject({title: 'Milli', body: 'Check in'});
  });

  it('should keep the local time when daylight saving time starts', async () => {
    await notifications.scheduleReminder(REMINDER);
    await notifications.scheduleReminder({...REMINDER, id: 'next', date: '2027-03-28'});

    expect(getTriggerTimes()).toEqual(['2027-03-27T19:00:00.000Z', '2027-03-28T18:00:00.000Z']);
  });

  it('should replace a reminder with the same id', async () => {
    await notifications.scheduleReminder(REMINDER);
    await notifications.scheduleReminder({...REMINDER, time: '21:30'});

    expect(getTriggerTimes()).toEqual(['2027-03-27T20:30:00.000Z']);
  });

  it('should skip a time that has just passed', async () => {
    await notifications.scheduleReminder({...REMINDER, time: '12:00'});

    expect(getTriggerTimes()).toEqual([]);
  });

  it('should cancel a reminder that is moved to a past time', async () => {
    await notifications.scheduleReminder(REMINDER);
    await notifications.scheduleReminder({...REMINDER, time: '08:00'});

    expect(getTriggerTimes()).toEqual([]);
  });

  it('should reject when the system refuses the trigger', async () => {
    phone.notifee.shouldFailScheduling = true;

    await expect(notifications.scheduleReminder(REMINDER)).rejects.toMatchObject({code: 'notifications_failed'});
  });

  itOnAndroid('should use an inexact alarm without the exact alarm permission', async () => {
    const {AlarmType} = require('@notifee/react-native');
    await notifications.scheduleReminder(REMINDER);

    expect(phone.notifee.triggers.get('daily').trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  itOnAndroid('should use an exact alarm with the exact alarm permission', async () => {
    const {AlarmType} = require('@notifee/react-native');
    phone.notifee.hasExactAlarmPermission = true;
    await notifications.scheduleReminder(REMINDER);

    const {trigger} = phone.notifee.triggers.get('daily');
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
  });

  itOnAndroid('should mark the text as private on the lock screen', async () => {
    const {AndroidVisibility} = require('@notifee/react-native');
    await notifications.scheduleReminder(REMINDER);

    expect(phone.notifee.triggers.get('daily').notification.android.visibility).toBe(AndroidVisibility.PRIVATE);
  });

  itOnAndroid('should rename the channel when the language changes', async () => {
    await notifications.scheduleReminder(REMINDER);
    await notifications.scheduleReminder({...REMINDER, channelName: 'Erinnerungen'});

    expect([...phone.notifee.channels.values()]).toMatchObject([{name: 'Erinnerungen'}]);
  });
});

describe('cancelReminder', () => {
  it('should cancel only the trigger with that id', async () => {
    await notifications.scheduleReminder(REMINDER);
    await notifications.scheduleReminder({...REMINDER, id: 'next'});
    await notifications.cancelReminder('daily');

    expect([...phone.notifee.triggers.keys()]).toEqual(['next']);
  });

  it('should keep a displayed notification', async () => {
    await deliverReminder();
    await notifications.cancelReminder('daily');

    expect(phone.notifee.displayedNotifications.size).toBe(1);
  });
});

describe('cancelAllNotifications', () => {
  it('should remove pending and displayed notifications', async () => {
    await deliverReminder();
    await notifications.scheduleReminder({...REMINDER, id: 'next'});
    await notifications.cancelAllNotifications();

    expect([...phone.notifee.triggers, ...phone.notifee.displayedNotifications]).toEqual([]);
  });
});

describe('getPermissionStatus', () => {
  it.each([
    ['denied', 'undetermined'],
    ['denied', 'denied'],
    ['granted', 'granted'],
  ])('should return %s when the permission is %s', async (expectedStatus, permission) => {
    phone.notifee.permission = permission;

    expect(await notifications.getPermissionStatus()).toBe(expectedStatus);
  });

  itOnAndroid('should return denied when the channel is blocked', async () => {
    phone.notifee.permission = 'granted';
    phone.notifee.blockedChannelIds.add('reminders');

    expect(await notifications.getPermissionStatus()).toBe('denied');
  });
});

describe('requestPermission', () => {
  it.each(['granted', 'denied'])('should return the answer %s', async (answer) => {
    phone.notifee.permissionPromptAnswer = answer;

    expect(await notifications.requestPermission()).toBe(answer);
  });
});

describe('openSystemSettings', () => {
  itOnAndroid('should open the notification settings', async () => {
    await notifications.openSystemSettings();

    expect(phone.notifee.settingsOpenCount).toBe(1);
  });

  itOnIos("should open the app's settings", async () => {
    await notifications.openSystemSettings();

    expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToReminderPress', () => {
  it.each([true, false])('should report a press when isInForeground is %s', async (isInForeground) => {
    const listener = await subscribeListener();
    await deliverReminder();
    await phone.notifee.pressNotification('daily', {isInForeground});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('should not report a delivery', async () => {
    const listener = await subscribeListener();
    await deliverReminder();

    expect(listener).not.toHaveBeenCalled();
  });

  it('should report the press that launched the app once', async () => {
    await deliverReminder();
    phone.notifee.setLaunchNotification('daily');
    startProcess();
    await phone.notifee.pressNotification('daily', {isInForeground: false});

    expect(await subscribeListener()).toHaveBeenCalledTimes(1);
    expect(await subscribeListener()).not.toHaveBeenCalled();
  });

  itOnAndroid('should report a launch press whose event preceded the JavaScript runtime', async () => {
    await deliverReminder();
    phone.notifee.setLaunchNotification('daily');
    startProcess();

    expect(await subscribeListener()).toHaveBeenCalledTimes(1);
  });

  it('should report a later reminder that reuses an id', async () => {
    const listener = await subscribeListener();
    await deliverReminder();
    await phone.notifee.pressNotification('daily', {isInForeground: false});
    await deliverReminder({date: '2027-03-28'});
    await phone.notifee.pressNotification('daily', {isInForeground: false});

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('should stop reporting after unsubscribe', async () => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToReminderPress(listener);
    unsubscribe();
    await deliverReminder();
    await phone.notifee.pressNotification('daily', {isInForeground: true});

    expect(listener).not.toHaveBeenCalled();
  });
});
