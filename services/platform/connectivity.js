import { addEventListener, configure, fetch as fetchState } from '@react-native-community/netinfo';

// `isConnected` is null while unknown, and a request is then worth trying.
const isConnected = (state) => state.isConnected !== false;

export function createConnectivity() {
  // The reachability test would poll a Google host on iOS.
  configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isConnected(await fetchState()),
    subscribe: (listener) => addEventListener((state) => listener(isConnected(state))),
  };
}
