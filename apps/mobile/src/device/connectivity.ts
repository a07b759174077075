import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/shared/services';

export function createDeviceConnectivity(): Connectivity {
  const isOnline = createStore(() => true);
  // The reachability probe would poll a third party's server. A failed sync shows the same banner.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => isOnline.setState(isConnected !== false));
  return { isOnline: isOnline.getState, subscribe: isOnline.subscribe };
}
