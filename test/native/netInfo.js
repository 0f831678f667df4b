/** @react-native-community/netinfo. */
export function createNetInfo({platform, emitEvent}) {
  let isConnected = true;

  function getState() {
    // Without isInternetReachable from the native side, the library probes a server unless it is configured not to.
    const reachability = platform === 'android' ? {isInternetReachable: isConnected} : {};
    return {type: isConnected ? 'wifi' : 'none', isConnected, details: {}, ...reachability};
  }

  return {
    setConnected(value) {
      isConnected = value;
      emitEvent('netInfo.networkStatusDidChange', getState());
    },
    nativeModule: {getCurrentState: async () => getState(), configure() {}, addListener() {}, removeListeners() {}},
  };
}
