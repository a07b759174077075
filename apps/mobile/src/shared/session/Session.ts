import type { User } from '@eixo/domain';
import { onAuthStateChanged } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { CacheDatabase } from '../database';
import { readSnapshot } from '../firebase';
import { PhotoStore } from '../outbox';
import type { DataServices } from '../services/services';
import { Workspace } from './Workspace';

/** Holds the `users` record for whose company and role the cache on this phone was built. */
const CACHED_USER_KEY = 'eixo.cachedUser';

const RETRY_DELAY_MS = 5_000;

type ClosedState =
  | { status: 'starting' | 'signedOut' | 'loadingUser' | 'needsCompany' }
  | { status: 'deactivated'; isErased: boolean };

export type SessionState = ClosedState | { status: 'ready'; user: User; workspace: Workspace };

/** Follows the signed-in account and its `users` document, and opens the workspace that they allow. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: 'starting' }));

  private readonly runExclusively = pLimit(1);
  private transitionRetryTimer: ReturnType<typeof setTimeout> | undefined;
  private stopFollowingAccount = (): void => {};
  private stopFollowingUser = (): void => {};

  constructor(private readonly services: DataServices) {}

  start(): void {
    this.stopFollowingAccount = onAuthStateChanged(this.services.firebase.auth, (account) => {
      this.runTransition(() => this.applyAccount(account?.uid ?? null));
    });
  }

  stop(): Promise<void> {
    this.stopFollowingAccount();
    return this.runExclusively(() => {
      clearTimeout(this.transitionRetryTimer);
      this.stopFollowingUser();
      this.getWorkspace()?.stop();
    });
  }

  /** A transition fails when the phone's storage does. It is repeated until it succeeds or a later one replaces it. */
  private runTransition(transition: () => Promise<void>): void {
    void this.runExclusively(() =>
      transition().catch(() => {
        this.transitionRetryTimer = setTimeout(() => this.runTransition(transition), RETRY_DELAY_MS);
      }),
    );
  }

  private async applyAccount(userId: string | null): Promise<void> {
    clearTimeout(this.transitionRetryTimer);
    this.stopFollowingUser();
    const cachedUser = await this.readCachedUser();

    // The cached user opens the app without a network.
    if (cachedUser?.id === userId) await this.openWorkspace(cachedUser);
    else await this.eraseCache({ status: userId ? 'loadingUser' : 'signedOut' });

    if (userId) this.followUser(userId);
  }

  private followUser(userId: string): void {
    let isFollowing = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = onSnapshot(
      doc(this.services.firebase.liveFirestore, 'users', userId),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        const user = readSnapshot<User>(snapshot)?.data ?? null;
        // A snapshot can be queued behind the task that stops this listener.
        this.runTransition(async () => (isFollowing ? this.applyUser(userId, user) : undefined));
      },
      () => {
        retryTimer = setTimeout(() => this.followUser(userId), RETRY_DELAY_MS);
      },
    );
    this.stopFollowingUser = () => {
      isFollowing = false;
      unsubscribe();
      clearTimeout(retryTimer);
    };
  }

  private async applyUser(userId: string, user: User | null): Promise<void> {
    if (this.services.firebase.auth.currentUser?.uid !== userId) return;
    clearTimeout(this.transitionRetryTimer);
    if (!user) return this.eraseCache({ status: 'needsCompany' });
    if (!user.active) return this.eraseCache({ status: 'deactivated', isErased: user.erasedAt !== null });

    const workspace = this.getWorkspace();
    const hasSameAccess = workspace?.role === user.role && workspace.actor.companyId === user.companyId;
    if (!hasSameAccess) await this.eraseCache({ status: 'loadingUser' });
    await this.services.storage.setItem(CACHED_USER_KEY, JSON.stringify(user));

    if (hasSameAccess) this.state.setState({ status: 'ready', user, workspace }, true);
    else await this.openWorkspace(user);
  }

  private async openWorkspace(user: User): Promise<void> {
    this.getWorkspace()?.stop();
    const workspace = new Workspace(this.services, user);
    await workspace.start();
    this.state.setState({ status: 'ready', user, workspace }, true);
  }

  private async eraseCache(nextState: ClosedState): Promise<void> {
    const workspace = this.getWorkspace();
    workspace?.stop();
    this.state.setState(nextState, true);

    const cachedUser = await this.readCachedUser();
    if (!cachedUser) return;
    await (workspace?.cache ?? new CacheDatabase(this.services, cachedUser.id)).erase();
    await new PhotoStore(this.services, cachedUser.id).eraseCache();
    await this.services.storage.removeItem(CACHED_USER_KEY);
  }

  private async readCachedUser(): Promise<User | null> {
    return JSON.parse((await this.services.storage.getItem(CACHED_USER_KEY)) ?? 'null');
  }

  private getWorkspace(): Workspace | null {
    const state = this.state.getState();
    return state.status === 'ready' ? state.workspace : null;
  }
}
