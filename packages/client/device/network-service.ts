import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from './device-services';

export function createNetworkService(): NetworkService {
  // NetInfo otherwise polls a Google URL for `isInternetReachable`, which the apps do not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (url, options) => fetch(url, options),
    openSocket: (url) => new WebSocket(url),
    watchConnectivity: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
