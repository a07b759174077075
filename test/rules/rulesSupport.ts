import type { User } from '@eixo/domain';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  type Firestore,
  getFirestore,
  serverTimestamp,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';

import { FIREBASE_OPTIONS, LOOPBACK_HOST, PORTS } from '../../dev/environment';

// The Lite SDK sends each operation as one HTTP request. The full SDK's streams to the emulator
// sometimes fail to open, which it reports as being offline instead of as the rules' answer.
const clients = new Map<string, Firestore>();

// The SDK logs each denied request, and most requests here are meant to be denied.
setLogLevel('silent');

/** A client whose token has `caller`'s company and role, or no token. */
export function connectAs(caller: Pick<User, 'id' | 'companyId' | 'role'> | null): Firestore {
  const mockUserToken = caller
    ? { sub: caller.id, companyId: caller.companyId, role: caller.role }
    : undefined;
  const name = JSON.stringify(mockUserToken ?? 'signedOut');
  if (!clients.has(name)) {
    const firestore = getFirestore(initializeApp(FIREBASE_OPTIONS, name));
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, { mockUserToken });
    clients.set(name, firestore);
  }
  return clients.get(name);
}

export type RawWrite = [mode: 'set' | 'update', path: string, data: object];

/** Commits `writes` atomically, with `updatedBy` and, unless the data has one, `updatedAt` as the app sets them. */
export function commitAs(caller: User | null, ...writes: RawWrite[]): Promise<void> {
  const firestore = connectAs(caller);
  const batch = writeBatch(firestore);
  for (const [mode, path, data] of writes) {
    batch[mode](doc(firestore, path), {
      updatedAt: serverTimestamp(),
      ...data,
      updatedBy: caller?.id ?? 'nobody',
    });
  }
  return batch.commit();
}

/** Resolves to whether the rules allow `request`. Any other failure is thrown. */
export function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}
