/** The `notifications` service in memory. */
export function createFakeNotifications() {
  const remindersById = new Map();
  const listeners = new Set();
  let permissionStatus = 'granted';

  return {
    scheduleReminder: async (reminder) => remindersById.set(reminder.id, reminder),
    cancelReminder: async (id) => remindersById.delete(id),
    cancelAllNotifications: async () => remindersById.clear(),
    getPermissionStatus: async () => permissionStatus,
    requestPermission: jest.fn(async () => permissionStatus),
    openSystemSettings: jest.fn(async () => {}),

    subscribeToReminderPress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    listReminders: () => [...remindersById.values()],
    /** Lists the scheduled reminders as 'YYYY-MM-DD HH:mm', earliest first. */
    listReminderTimes: () => Array.from(remindersById.values(), ({date, time}) => `${date} ${time}`).sort(),
    pressReminder: () => listeners.forEach((listener) => listener()),

    setPermissionStatus(status) {
      permissionStatus = status;
    },
  };
}
