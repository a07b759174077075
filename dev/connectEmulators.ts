import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator as connectLiveFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClients } from '@/shared/services';

import { PORTS } from './environment';

export function connectEmulators(firebase: FirebaseClients, host: string, ports = PORTS): FirebaseClients {
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectLiveFirestoreEmulator(firebase.liveFirestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
