import NetInfo from '@react-native-community/netinfo';

function subscribeToConnectivity(listener) {
  // An unknown state counts as connected, since a request that fails stays queued.
  return NetInfo.addEventListener(({isConnected}) => listener(isConnected ?? true));
}

export function createNetwork() {
  // On iOS the default configuration polls a Google server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {subscribeToConnectivity};
}
