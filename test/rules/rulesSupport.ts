import type { User } from '@eixo/domain';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type Firestore, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';

let environment: RulesTestEnvironment;
const clients = new Map<string, Firestore>();

// The SDK logs each denied write, and most writes here are meant to be denied.
setLogLevel('silent');

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore },
  });
});

afterAll(() => environment.cleanup());

/** A client whose token has `caller`'s company and role, or no token. */
export function connectAs(caller: Pick<User, 'id' | 'companyId' | 'role'> | null): Firestore {
  const key = JSON.stringify(caller);
  if (!clients.has(key)) {
    const context = caller
      ? environment.authenticatedContext(caller.id, { companyId: caller.companyId, role: caller.role })
      : environment.unauthenticatedContext();
    clients.set(key, context.firestore());
  }
  return clients.get(key);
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
