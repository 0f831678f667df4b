import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

import {createTimestamp} from '../js/domain/dates';
import {createReminderPressEmitter} from './reminderPressEmitter';
import {wrapErrors} from './wrapErrors';

const CHANNEL_ID = 'reminders';

// notifee throws for a timestamp that is not in the future at the moment it validates the trigger.
const MIN_LEAD_TIME_MS = 1000;

const ANDROID_OPTIONS = {
  channelId: CHANNEL_ID,
  smallIcon: 'ic_notification',
  pressAction: {id: 'default'},
  // The text is hidden on a lock screen that is set to hide sensitive content.
  visibility: AndroidVisibility.PRIVATE,
};

/** Android silently drops an exact alarm that lacks its permission. */
async function getAlarmType() {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

/** Replaces reminder `id` with a one-time notification at the local `date` and `time`, unless that time has passed. */
async function scheduleReminder({id, date, time, title, body, channelName}) {
  await notifee.createChannel({id: CHANNEL_ID, name: channelName, sound: 'default'});
  const alarmType = await getAlarmType();

  const timestamp = Date.parse(createTimestamp(date, time));
  if (timestamp - Date.now() < MIN_LEAD_TIME_MS) {
    await cancelReminder(id);
    return;
  }
  await notifee.createTriggerNotification(
    {id, title, body, data: {timestamp: String(timestamp)}, android: ANDROID_OPTIONS, ios: {sound: 'default'}},
    {type: TriggerType.TIMESTAMP, timestamp, alarmManager: {type: alarmType}},
  );
}

async function cancelReminder(id) {
  await notifee.cancelTriggerNotification(id);
}

async function cancelAllNotifications() {
  await notifee.cancelAllNotifications();
}

async function getPermissionStatus() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return isAuthorized && !isChannelBlocked ? 'granted' : 'denied';
}

async function requestPermission() {
  await notifee.requestPermission({alert: true, sound: true, badge: false, carPlay: false});
  return getPermissionStatus();
}

async function openSystemSettings() {
  if (Platform.OS === 'android') {
    await notifee.openNotificationSettings();
  } else {
    await Linking.openSettings();
  }
}

export function createNotifications() {
  const pressEmitter = createReminderPressEmitter();

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      pressEmitter.emitPress(detail.notification);
    }
  }

  /** Call once, when the bundle loads: notifee discards an event that has no handler. */
  function registerEventHandlers() {
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
  }

  async function emitLaunchPress() {
    const launchPress = await notifee.getInitialNotification();
    if (launchPress) {
      pressEmitter.emitPress(launchPress.notification);
    }
  }

  function subscribeToReminderPress(listener) {
    // iOS always reports the press that launched the app as an event.
    if (Platform.OS === 'android') {
      emitLaunchPress();
    }
    return pressEmitter.addListener(listener);
  }

  return {
    scheduleReminder: wrapErrors('notifications_failed', scheduleReminder),
    cancelReminder: wrapErrors('notifications_failed', cancelReminder),
    cancelAllNotifications: wrapErrors('notifications_failed', cancelAllNotifications),
    getPermissionStatus: wrapErrors('notifications_failed', getPermissionStatus),
    requestPermission: wrapErrors('notifications_failed', requestPermission),
    openSystemSettings: wrapErrors('notifications_failed', openSystemSettings),
    registerEventHandlers,
    subscribeToReminderPress,
  };
}
