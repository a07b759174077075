import { createFakeLocation, type FakeLocation } from '../../test/fakes/device/fakeLocation';
import { browserCapture, pickPhoto } from './browserCapture';
import { browserConnectivity } from './browserConnectivity';
import { setDatabaseFault } from './sqlJsAdapter';

export const browserLocation = createFakeLocation();

/** Stands in for the world around the phone. The developer panel and `window.standIns` both use it. */
export const standIns = {
  scanBarcode: browserCapture.scanBarcode,
  isScanning: browserCapture.isScanning,
  pickPhoto,
  setCameraPermission: browserCapture.setCameraPermission,
  setDatabaseFault,
  setOnline: browserConnectivity.setOnline,
  setLocationResult: (result: FakeLocation['result']): void => void (browserLocation.result = result),
};
