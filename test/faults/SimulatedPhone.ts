import type { User } from '@eixo/domain';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { Session } from '@/shared/session/Session';
import type { Workspace } from '@/shared/session/Workspace';

import {
  createTestPhone,
  flushUnsubscriptions,
  signInOnPhone,
  startSession,
  type TestPhone,
} from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';
import { FaultyNetwork } from './FaultyNetwork';

/** One user's phone, running the real session, sync and outbox, with a switch for each fault. */
export class SimulatedPhone {
  readonly network = new FaultyNetwork();
  clockOffsetMs = 0;
  /** Makes the next SQLite write fail, as a full disk does. */
  failsNextLocalWrite = false;
  services: TestPhone;
  private session: Session;

  constructor(readonly user: User) {}

  async start(): Promise<this> {
    const phone = createTestPhone(await this.network.start());
    this.services = {
      ...phone,
      clock: { now: () => new Date(Date.now() + this.clockOffsetMs) },
      createDatabaseAdapter: (options) => this.injectWriteFailures(phone.createDatabaseAdapter(options)),
    };
    await signInOnPhone(this.services, this.user);
    this.session = startSession(this.services);
    await this.getWorkspace();
    return this;
  }

  getWorkspace(): Promise<Workspace> {
    return waitUntil(() => this.session.state.getState().workspace);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    if (isOnline === this.services.connectivity.isOnline()) return;
    const { connectivity, firebase } = this.services;
    if (isOnline) {
      this.network.setConnected(true);
      // Skips the SDK's reconnection backoff, which would only make runs slower.
      await disableNetwork(firebase.liveFirestore);
      await enableNetwork(firebase.liveFirestore);
      connectivity.setOnline(true);
    } else {
      connectivity.setOnline(false);
      await flushUnsubscriptions(firebase.liveFirestore);
      this.network.setConnected(false);
    }
  }

  async restartApp(): Promise<void> {
    await this.session.stop();
    this.session = startSession(this.services);
    await this.getWorkspace();
  }

  async removeFaults(): Promise<void> {
    this.network.nextFault = null;
    this.failsNextLocalWrite = false;
    await this.setOnline(true);
  }

  private injectWriteFailures(adapter) {
    const execute = adapter.unsafeExecute.bind(adapter);
    adapter.unsafeExecute = (operations, callback) => {
      if (!this.failsNextLocalWrite) return execute(operations, callback);
      this.failsNextLocalWrite = false;
      callback({ error: new Error('database or disk is full') });
    };
    return adapter;
  }
}
