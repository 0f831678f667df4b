/** The `network` service. Disconnecting also makes `server` unreachable. */
export function createFakeNetwork(server) {
  const listeners = new Set();
  return {
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setConnected(isConnected) {
      server.setReachable(isConnected);
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
