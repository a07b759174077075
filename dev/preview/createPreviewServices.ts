import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';

import { createFirebaseClients } from '@/shared/firebase';
import type { Services } from '@/shared/services';

import { connectEmulators } from '../connectEmulators';
import { DEFAULT_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST, shiftPorts } from '../environment';
import { browserCapture } from './browserCapture';
import { browserConnectivity } from './browserConnectivity';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocuments } from './browserDocuments';
import { openBrowserPhotoDirectory } from './browserPhotoDirectory';
import { createSqlJsAdapter } from './sqlJsAdapter';
import { browserLocation } from './standIns';

export function createPreviewServices(): Services {
  const firebase = createFirebaseClients(initializeApp(FIREBASE_OPTIONS), browserLocalPersistence);
  return {
    firebase: connectEmulators(
      firebase,
      LOOPBACK_HOST,
      shiftPorts(Number(location.port) - DEFAULT_PORTS.preview),
    ),
    createDatabaseAdapter: createSqlJsAdapter,
    openPhotoDirectory: openBrowserPhotoDirectory,
    storage: AsyncStorage,
    connectivity: browserConnectivity,
    clock: { now: () => new Date() },
    createId: () => crypto.randomUUID(),
    DatePicker: BrowserDatePicker,
    documents: browserDocuments,
    location: browserLocation,
    capture: browserCapture,
    openAppSettings: async () => window.alert('A phone would open the system settings for Eixo.'),
  };
}
