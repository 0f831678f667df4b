import {showSystemDialog} from '../preview/SystemDialog';
import {usePreviewStore} from '../preview/previewStore';

const pressListeners = new Set();

function removeReminder(id) {
  usePreviewStore.setState(({reminders}) => ({reminders: reminders.filter((reminder) => reminder.id !== id)}));
}

async function getPermissionStatus() {
  return usePreviewStore.getState().isNotificationPermissionGranted ? 'granted' : 'denied';
}

/** Delivers the reminder `id` now and presses it. */
export function pressReminder(id) {
  removeReminder(id);
  pressListeners.forEach((listener) => listener());
}

export const notifications = {
  async scheduleReminder(reminder) {
    removeReminder(reminder.id);
    if (Date.parse(`${reminder.date}T${reminder.time}`) > Date.now()) {
      usePreviewStore.setState(({reminders}) => ({reminders: [...reminders, reminder]}));
    }
  },
  async cancelReminder(id) {
    removeReminder(id);
  },
  async cancelAllNotifications() {
    usePreviewStore.setState({reminders: []});
  },
  getPermissionStatus,
  requestPermission: getPermissionStatus,
  async openSystemSettings() {
    showSystemDialog({
      title: 'System settings',
      fields: {Notifications: 'Set the permission in the preview controls.'},
    });
  },
  subscribeToReminderPress(listener) {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },
};
