import { createFakeConnectivity } from '../../test/fakes/device/fakeConnectivity';

/** Follows the browser's network state. `setOnline` overrides it until the next change. */
export const browserConnectivity = createFakeConnectivity(navigator.onLine);

window.addEventListener('online', () => browserConnectivity.setOnline(true));
window.addEventListener('offline', () => browserConnectivity.setOnline(false));
