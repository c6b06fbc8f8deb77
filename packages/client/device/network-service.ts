import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkService, Unsubscribe } from '../device-types/device-services';

function watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  // iOS reports no change that happens in the background, so the app could otherwise stay offline.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function createNetworkService(): NetworkService {
  // NetInfo otherwise polls a Google URL for `isInternetReachable`, which the apps do not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (url, options) => fetch(url, options),
    openSocket: (url) => new WebSocket(url),
    watchConnectivity,
  };
}
