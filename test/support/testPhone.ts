import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { User } from '@eixo/domain';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { doc, type Firestore, getDocFromServer, terminate } from 'firebase/firestore';

import { createFirebaseClients } from '@/shared/firebase';
import { Session } from '@/shared/session/Session';
import type { Workspace } from '@/shared/session/Workspace';

import { connectEmulators } from '../../dev/connectEmulators';
import { FIREBASE_OPTIONS, LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { createFakeConnectivity } from '../fakes/device/fakeConnectivity';
import { createFakePhotoDirectories } from '../fakes/device/fakePhotoDirectories';
import { addCleanup } from './cleanups';
import { TEST_PASSWORD } from './testCompany';
import { waitUntil } from './waitUntil';

logger.silence();

/**
 * The emulator keeps the listeners of a closed WebChannel and evaluates them on every later write. A read on
 * the same stream returns after the pending unsubscriptions have arrived. The rules deny it, which is as good.
 */
export async function flushUnsubscriptions(firestore: Firestore): Promise<void> {
  await getDocFromServer(doc(firestore, 'none/none')).catch(() => undefined);
}

/** The data services of one phone: its own Firebase app, SQLite files and storage. They outlive a `Session`. */
export function createTestPhone(ports = PORTS) {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const firebase = connectEmulators(createFirebaseClients(app, inMemoryPersistence), LOOPBACK_HOST, ports);
  const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'eixo-phone-'));
  const storedValues = new Map<string, string>();

  addCleanup(async () => {
    await flushUnsubscriptions(firebase.liveFirestore);
    await terminate(firebase.liveFirestore);
    await deleteApp(app);
    rmSync(databaseDirectory, { recursive: true });
  });

  return {
    firebase,
    databaseDirectory,
    createDatabaseAdapter: (options) =>
      new SQLiteAdapter({ ...options, dbName: path.join(databaseDirectory, options.dbName) }),
    openPhotoDirectory: createFakePhotoDirectories(),
    storage: {
      getItem: async (key: string) => storedValues.get(key) ?? null,
      setItem: async (key: string, value: string) => void storedValues.set(key, value),
      removeItem: async (key: string) => void storedValues.delete(key),
    },
    connectivity: createFakeConnectivity(),
    clock: { now: () => new Date() },
    createId: () => randomUUID(),
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

export async function signInOnPhone(phone: TestPhone, user: Pick<User, 'email'>): Promise<void> {
  await signInWithEmailAndPassword(phone.firebase.auth, user.email, TEST_PASSWORD);
}

/** Starts the app's data layer without screens. `session.stop()` followed by another call is an app restart. */
export function startSession(phone: TestPhone): Session {
  const session = new Session(phone);
  session.start();
  addCleanup(() => session.stop());
  return session;
}

export function waitForWorkspace(session: Session): Promise<Workspace> {
  return waitUntil(() => {
    const state = session.state.getState();
    return state.status === 'ready' && state.workspace.sync.status.getState().isHistoryComplete
      ? state.workspace
      : null;
  });
}

/** Signs `user` in and resolves once the first sync is complete. */
export async function openWorkspace(user: User, phone = createTestPhone()): Promise<Workspace> {
  await signInOnPhone(phone, user);
  return waitForWorkspace(startSession(phone));
}
