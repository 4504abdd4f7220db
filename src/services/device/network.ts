import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../system';

export function createNetworkMonitor(): NetworkMonitor {
  // The default probe polls a Google URL. The app's own requests already show
  // whether the server is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    onConnectivityChange: handler =>
      NetInfo.addEventListener(({isConnected}) => {
        // null means unknown, in which case a request is worth attempting.
        handler(isConnected ?? true);
      }),
  };
}
