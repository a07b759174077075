import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { v4 as createUuid } from 'uuid';

import { createFirebaseClients } from '@/shared/firebase';
import type { Services } from '@/shared/services';

import { createDeviceCapture } from './capture';
import { createDeviceConnectivity } from './connectivity';
import { createDatabaseAdapter } from './database';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceDocuments } from './documents';
import { deviceLocation } from './location';
import { openPhotoDirectory } from './photoDirectory';

export function createDeviceServices(firebaseOptions: FirebaseOptions): Services {
  return {
    firebase: createFirebaseClients(initializeApp(firebaseOptions), getReactNativePersistence(AsyncStorage)),
    createDatabaseAdapter,
    openPhotoDirectory,
    storage: AsyncStorage,
    connectivity: createDeviceConnectivity(),
    clock: { now: () => new Date() },
    // Hermes has no crypto.getRandomValues.
    createId: () => createUuid({ random: getRandomBytes(16) }),
    DatePicker: DeviceDatePicker,
    documents: deviceDocuments,
    location: deviceLocation,
    capture: createDeviceCapture(),
    openAppSettings: openSettings,
  };
}
