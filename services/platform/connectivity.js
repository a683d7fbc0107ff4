import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

// `isConnected` is null while unknown, and a request is then worth trying.
const isConnected = (state) => state.isConnected !== false;

export function createConnectivity() {
  // The reachability test would poll a Google host on iOS.
  configure({ reachabilityShouldRun: () => false });

  return {
    // iOS reports no change while the app is in the background, so the cached state can be stale.
    isOnline: async () => isConnected(await refresh()),
    subscribe: (listener) => addEventListener((state) => listener(isConnected(state))),
  };
}
