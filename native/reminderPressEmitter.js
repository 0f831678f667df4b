/** Delivers each reminder's press once. A press that arrives before the app subscribes is buffered. */
export function createReminderPressEmitter() {
  const listeners = new Set();
  const emittedKeys = new Set();
  let hasBufferedPress = false;

  function emitPress(notification) {
    // The press that launches the app can arrive both as an event and as the initial notification.
    const key = `${notification.id}@${notification.data?.timestamp}`;
    if (emittedKeys.has(key)) {
      return;
    }
    emittedKeys.add(key);
    hasBufferedPress = listeners.size === 0;
    listeners.forEach((listener) => listener());
  }

  function addListener(listener) {
    listeners.add(listener);
    if (hasBufferedPress) {
      hasBufferedPress = false;
      listener();
    }
    return () => {
      listeners.delete(listener);
    };
  }

  return {emitPress, addListener};
}
