import {createNativeError} from './createNativeError';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

// The values of notifee's enums. The library cannot be imported before its native module exists.
const EVENT_TYPES = {press: 1, delivered: 3};
const AUTHORIZATION_STATUSES = {undetermined: -1, denied: 0, granted: 1};
const EXACT_ALARM_TYPES = [2, 3, 4];
const ANDROID_TRIGGER_NOTIFICATION_TYPE = 2;

/** @notifee/react-native and the system's notification centre. */
export function createNotifee({platform, emitEvent, runHeadlessTask}) {
  const isAndroid = platform === 'android';
  let initialNotification = null;

  async function sendEvent(event, isInForeground) {
    if (isInForeground) {
      emitEvent(EVENT_NAME, event);
    } else if (isAndroid) {
      await runHeadlessTask(EVENT_NAME, event);
    } else {
      emitEvent(IOS_BACKGROUND_EVENT_NAME, event);
    }
  }

  const notifee = {
    /** id → {notification, trigger} */
    triggers: new Map(),
    displayedNotifications: new Map(),
    channels: new Map(),
    blockedChannelIds: new Set(),
    permission: 'undetermined',
    permissionPromptAnswer: 'granted',
    hasExactAlarmPermission: false,
    shouldFailScheduling: false,
    settingsOpenCount: 0,

    async deliverNotification(id) {
      const {notification} = notifee.triggers.get(id);
      notifee.triggers.delete(id);
      notifee.displayedNotifications.set(id, notification);
      await sendEvent({type: EVENT_TYPES.delivered, detail: {notification}}, true);
    },

    async pressNotification(id, {isInForeground}) {
      const notification = notifee.displayedNotifications.get(id);
      notifee.displayedNotifications.delete(id);
      await sendEvent({type: EVENT_TYPES.press, detail: {notification}}, isInForeground);
    },

    /** Android keeps the notification that launched the app in the activity's intent. */
    setLaunchNotification(id) {
      initialNotification = {notification: notifee.displayedNotifications.get(id)};
    },
  };

  async function getNotificationSettings() {
    // Android cannot distinguish a permission that was never requested from a denied one.
    const permission = isAndroid && notifee.permission === 'undetermined' ? 'denied' : notifee.permission;
    return {
      authorizationStatus: AUTHORIZATION_STATUSES[permission],
      android: {alarm: Number(notifee.hasExactAlarmPermission)},
    };
  }

  notifee.nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings,
    getInitialNotification: async () => initialNotification,
    isChannelBlocked: async (channelId) => notifee.blockedChannelIds.has(channelId),
    async requestPermission() {
      if (notifee.permission === 'undetermined') {
        notifee.permission = notifee.permissionPromptAnswer;
      }
      return getNotificationSettings();
    },
    async createChannel(channel) {
      notifee.channels.set(channel.id, channel);
    },
    async createTriggerNotification(notification, trigger) {
      if (notifee.shouldFailScheduling) {
        throw createNativeError('unknown', 'The trigger could not be stored');
      }
      const isAlarmAllowed = notifee.hasExactAlarmPermission || !EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
      const isDropped = isAndroid && !(isAlarmAllowed && notifee.channels.has(notification.android.channelId));
      if (!isDropped) {
        notifee.triggers.set(notification.id, {notification, trigger});
      }
    },
    async cancelTriggerNotification(id) {
      notifee.triggers.delete(id);
    },
    async cancelAllNotificationsWithIds(ids, notificationType) {
      ids.forEach((id) => notifee.triggers.delete(id));
      if (notificationType !== ANDROID_TRIGGER_NOTIFICATION_TYPE) {
        ids.forEach((id) => notifee.displayedNotifications.delete(id));
      }
    },
    async cancelAllNotifications() {
      notifee.triggers.clear();
      notifee.displayedNotifications.clear();
    },
    async openNotificationSettings() {
      notifee.settingsOpenCount += 1;
    },
  };
  return notifee;
}
