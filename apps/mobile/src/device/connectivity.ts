import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/shared/services';

export function createDeviceConnectivity(): Connectivity {
  const isOnline = createStore(() => true);
  // The reachability probe would poll a third party's server. A failed sync shows the same banner.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => isOnline.setState(isConnected !== false));
  // iOS sends no event for a change of network while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return { isOnline: isOnline.getState, subscribe: isOnline.subscribe };
}
