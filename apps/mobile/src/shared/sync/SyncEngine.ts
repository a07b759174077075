import { canRead, type DomainError, PERMISSIONS, type RecordPath, type User } from '@eixo/domain';
import { doc, getDoc } from 'firebase/firestore/lite';
import { createStore } from 'zustand/vanilla';

import {
  CACHED_COLLECTIONS,
  type CacheDatabase,
  type CachedCollection,
  type VersionedDocument,
} from '../database';
import { PageReader, readSnapshot, refreshToken, toDomainError } from '../firebase';
import type { DataServices } from '../services/services';
import { CollectionSync, type SyncRun } from './CollectionSync';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Above this many records of a collection, one query for its changes is faster than a request per record. */
const MAX_REFETCH_COUNT = 10;

export type Member = Pick<User, 'id' | 'companyId' | 'role'>;

export interface SyncStatus {
  /** The first sync has loaded the open records, so screens can be shown. */
  hasOpenRecords: boolean;
  isHistoryComplete: boolean;
  /** History records loaded since the app started. */
  historyRecordCount: number;
  /** Why the last run stopped. A retry is scheduled while it is set. */
  error: DomainError | null;
}

const INITIAL_STATUS: SyncStatus = {
  hasOpenRecords: false,
  isHistoryComplete: false,
  historyRecordCount: 0,
  error: null,
};

/** Copies what `member` may read from Firestore to the cache, and restarts after a failure or reconnect. */
export class SyncEngine {
  readonly status = createStore(() => INITIAL_STATUS);

  private readonly collections: CachedCollection[];
  /** The current run's syncs, once they have their open records. */
  private collectionSyncs: CollectionSync[] = [];
  private controller = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private needsCacheReset = false;
  private unsubscribeFromConnectivity: (() => void) | null = null;

  constructor(
    private readonly services: DataServices,
    private readonly cache: CacheDatabase,
    private readonly member: Member,
  ) {
    this.collections = CACHED_COLLECTIONS.filter((collection) => canRead(member.role, collection));
  }

  /** Resolves once the stored status is read. The sync continues in the background. */
  async start(): Promise<void> {
    this.cache.onCorruption = () => this.rebuildCache();
    // An unreadable status counts as a first sync, whose run reports or repairs the failure.
    this.status.setState((await this.cache.readState<Partial<SyncStatus>>('status').catch(() => null)) ?? {});
    this.unsubscribeFromConnectivity = this.services.connectivity.subscribe(() => void this.restart());
    void this.restart();
  }

  stop(): void {
    this.unsubscribeFromConnectivity?.();
    this.unsubscribeFromConnectivity = null;
    this.abortRun();
  }

  /** Resolves when every collection has caught up or the run has failed; `status.error` tells which. */
  async restart(): Promise<void> {
    this.abortRun();
    if (!this.unsubscribeFromConnectivity || !this.services.connectivity.isOnline()) return;

    this.controller = new AbortController();
    const { signal } = this.controller;
    const onError = (error: unknown): void => {
      if (!signal.aborted) this.scheduleRetry(error);
    };
    await this.runSync(signal, onError).catch(onError);
  }

  /** Reads `paths` from the server into the cache, without waiting for the listeners. */
  async refetchRecords(paths: RecordPath[]): Promise<void> {
    await Promise.all(
      CACHED_COLLECTIONS.map((collection) => {
        const readablePaths = paths.filter(
          (path) => path.collection === collection && this.canReadRecord(path),
        );
        return this.refetchDocuments(
          collection,
          readablePaths.map(({ id }) => id),
        );
      }),
    );
  }

  private async refetchDocuments(collection: CachedCollection, ids: string[]): Promise<void> {
    const collectionSync = this.collectionSyncs.find(({ name }) => name === collection);
    if (collectionSync && ids.length > MAX_REFETCH_COUNT) {
      await collectionSync.loadChanges();
    } else if (ids.length > 0) {
      const documents = await Promise.all(ids.map((id) => this.fetchDocument(collection, id)));
      await this.cache.storeDocuments(
        collection,
        documents.filter((document) => document !== null),
      );
    }
  }

  private canReadRecord({ collection, id }: RecordPath): boolean {
    const isOwnRecord = PERMISSIONS[collection].readOwn && id === this.member.id;
    return isOwnRecord || canRead(this.member.role, collection);
  }

  private async fetchDocument(collection: CachedCollection, id: string): Promise<VersionedDocument | null> {
    const reference = doc(this.services.firebase.firestore, collection, id);
    return readSnapshot(await getDoc(reference));
  }

  private async runSync(signal: AbortSignal, onError: SyncRun['onError']): Promise<void> {
    if (this.needsCacheReset) {
      await this.cache.reset();
      this.needsCacheReset = false;
    }
    const tokenIssuedAtMs = await refreshToken(this.services, this.member);
    const tokenReceivedAt = performance.now();
    const run: SyncRun = {
      firebase: this.services.firebase,
      companyId: this.member.companyId,
      reader: new PageReader(this.services, this.member.companyId),
      cache: this.cache,
      signal,
      onHistoryPage: (recordCount) =>
        this.status.setState((status) => ({ historyRecordCount: status.historyRecordCount + recordCount })),
      onError,
      getServerTimeMs: () => tokenIssuedAtMs + Math.floor(performance.now() - tokenReceivedAt),
    };
    const collectionSyncs = this.collections.map((collection) => new CollectionSync(run, collection));
    signal.addEventListener('abort', () =>
      collectionSyncs.forEach((collectionSync) => collectionSync.stopListening()),
    );

    await Promise.all(collectionSyncs.map((collectionSync) => collectionSync.loadOpenRecords()));
    if (!signal.aborted) this.collectionSyncs = collectionSyncs;
    await this.saveStatus(signal, { hasOpenRecords: true });
    await Promise.all(collectionSyncs.map((collectionSync) => collectionSync.followChanges()));
    this.status.setState({ error: null });
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;

    this.loadHistory(signal, collectionSyncs).catch(onError);
  }

  private async loadHistory(signal: AbortSignal, collectionSyncs: CollectionSync[]): Promise<void> {
    for (const collectionSync of collectionSyncs) await collectionSync.loadNewestRecords();
    // A checker works only on open loads.
    if (this.member.role !== 'checker') {
      for (const collectionSync of collectionSyncs) await collectionSync.loadHistory();
    }
    await this.saveStatus(signal, { isHistoryComplete: true });
  }

  private async saveStatus(signal: AbortSignal, changes: Partial<SyncStatus>): Promise<void> {
    if (signal.aborted) return;
    const { hasOpenRecords, isHistoryComplete } = { ...this.status.getState(), ...changes };
    await this.cache.storeDocuments('companies', [], {
      state: { status: { hasOpenRecords, isHistoryComplete } },
    });
    if (!signal.aborted) this.status.setState(changes);
  }

  private rebuildCache(): void {
    if (this.needsCacheReset) return;
    this.needsCacheReset = true;
    this.status.setState(INITIAL_STATUS);
    void this.restart();
  }

  private scheduleRetry(error: unknown): void {
    this.abortRun();
    this.status.setState({ error: toDomainError(error) });
    this.retryTimer = setTimeout(() => void this.restart(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private abortRun(): void {
    this.controller.abort();
    this.collectionSyncs = [];
    clearTimeout(this.retryTimer);
  }
}
