import {
  collection,
  documentId,
  type Firestore,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import { type CacheDatabase, type CachedCollection, TABLES, type VersionedDocument } from '../database';
import { readSnapshot } from '../firebase';

/** Larger pages stall the JavaScript thread while the SDK decodes them. */
const PAGE_SIZE = 200;

/** `updatedAt` is a request time, so a write can commit after one with a later timestamp. */
export const CURSOR_OVERLAP_MS = 60_000;

/** How many documents the next start may read again before a restart is worth its cost. */
const MAX_REREAD_COUNT = 2;

const HISTORY_PAGES_PER_NOTIFICATION = 10;

type HistoryCursor = { seconds: number; nanoseconds: number; id: string } | 'complete';

export interface SyncRun {
  firestore: Firestore;
  cache: CacheDatabase;
  companyId: string;
  signal: AbortSignal;
  /** Never later than the server's clock, and independent of the phone's. */
  getServerTimeMs(): number;
  onError(error: unknown): void;
}

/** Keeps one collection's cache table equal to the server, until `run.signal` aborts. */
export class CollectionSync {
  private readonly liveKey: string;
  private readonly historyKey: string;
  private readonly openKey: string;
  /** Call it when `run.signal` aborts. */
  stopListening = (): void => {};

  constructor(
    private readonly run: SyncRun,
    private readonly name: CachedCollection,
  ) {
    this.liveKey = `${name}.live`;
    this.historyKey = `${name}.history`;
    this.openKey = `${name}.open`;
  }

  /** The first sync's open records and most recent page. Does nothing once it has completed. */
  async loadOpenRecords(): Promise<void> {
    const { cache } = this.run;
    if (await cache.readState(this.openKey)) return;

    // The live cursor is fixed before the first read, so a change during the first sync is not missed.
    if ((await cache.readState(this.liveKey)) === null) {
      await this.storePage([], { [this.liveKey]: this.run.getServerTimeMs() - CURSOR_OVERLAP_MS });
    }

    const { openFilters } = TABLES[this.name];
    await this.loadHistory({ maxPageCount: openFilters ? 1 : Infinity });
    if (!(await this.isHistoryComplete())) {
      for (const [field, values] of openFilters ?? []) {
        await this.readPages([where(field, 'in', values)], (page) => this.storePage(page));
      }
    }
    await this.storePage([], { [this.openKey]: true });
  }

  async isHistoryComplete(): Promise<boolean> {
    return (await this.run.cache.readState<HistoryCursor>(this.historyKey)) === 'complete';
  }

  /** Continues from the newest record that is not cached yet towards the oldest. */
  async loadHistory({
    maxPageCount = Infinity,
    onPage,
  }: {
    maxPageCount?: number;
    onPage?(recordCount: number): void;
  }): Promise<void> {
    const { cache } = this.run;
    let cursor = await cache.readState<HistoryCursor>(this.historyKey);

    for (let pageCount = 1; cursor !== 'complete' && pageCount <= maxPageCount; pageCount++) {
      const page: QueryDocumentSnapshot[] = await this.readPage([
        orderBy('updatedAt', 'desc'),
        orderBy(documentId(), 'desc'),
        ...(cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : []),
      ]);
      const lastDocument = page[PAGE_SIZE - 1];
      cursor = lastDocument ? toHistoryCursor(lastDocument) : 'complete';

      await cache.storeDocuments(this.name, toVersionedDocuments(page), {
        state: { [this.historyKey]: cursor },
        notify: false,
      });
      if (cursor === 'complete' || pageCount % HISTORY_PAGES_PER_NOTIFICATION === 1)
        cache.notifyChange(this.name);
      onPage?.(page.length);
    }
  }

  /** Pages through the changes after the live cursor, then listens for more. */
  async followChanges(): Promise<void> {
    this.stopListening();
    const storedCursorMs = (await this.run.cache.readState<number>(this.liveKey)) ?? 0;
    const caughtUpCursorMs = Math.max(storedCursorMs, this.run.getServerTimeMs() - CURSOR_OVERLAP_MS);

    await this.readPages(selectChangesAfter(storedCursorMs), (page) => {
      const lastDocument = page[PAGE_SIZE - 1];
      // The next page can start with documents that have the same timestamp as this page's last.
      const pageCursorMs = lastDocument ? getUpdatedAtMs(lastDocument) - 1 : Infinity;
      return this.storePage(page, { [this.liveKey]: Math.min(pageCursorMs, caughtUpCursorMs) });
    });
    this.listenForChanges(caughtUpCursorMs);
  }

  private listenForChanges(initialCursorMs: number): void {
    const { signal, onError } = this.run;
    if (signal.aborted) return;
    let cursorMs = initialCursorMs;
    let restartTimer: ReturnType<typeof setTimeout> | undefined;
    const restart = (): void => void this.followChanges().catch(onError);

    const unsubscribe = onSnapshot(
      this.buildQuery(selectChangesAfter(initialCursorMs)),
      { includeMetadataChanges: true },
      (snapshot) => {
        const changedDocuments = snapshot
          .docChanges()
          .flatMap(({ type, doc }) => (type === 'removed' ? [] : [doc]));
        if (changedDocuments.length === 0) return;

        // Only a snapshot from the server proves that no earlier change is missing.
        const newestDocument = snapshot.docs.at(-1);
        if (newestDocument && !snapshot.metadata.fromCache) {
          cursorMs = Math.max(cursorMs, getUpdatedAtMs(newestDocument) - CURSOR_OVERLAP_MS);
        }
        this.storePage(changedDocuments, { [this.liveKey]: cursorMs }).catch(onError);

        // A restart after the overlap moves the cursor past these documents and empties the listener.
        if (snapshot.size > MAX_REREAD_COUNT) restartTimer ??= setTimeout(restart, CURSOR_OVERLAP_MS + 2_000);
      },
      onError,
    );
    this.stopListening = () => {
      unsubscribe();
      clearTimeout(restartTimer);
    };
  }

  private async readPages(
    constraints: QueryConstraint[],
    storePage: (page: QueryDocumentSnapshot[]) => Promise<void>,
  ): Promise<void> {
    let lastDocument: QueryDocumentSnapshot | undefined;
    do {
      const page = await this.readPage(
        lastDocument ? [...constraints, startAfter(lastDocument)] : constraints,
      );
      await storePage(page);
      lastDocument = page[PAGE_SIZE - 1];
    } while (lastDocument);
  }

  private async readPage(constraints: QueryConstraint[]): Promise<QueryDocumentSnapshot[]> {
    const { docs } = await getDocsFromServer(this.buildQuery([...constraints, limit(PAGE_SIZE)]));
    this.assertRunning();
    return docs;
  }

  private async storePage(page: QueryDocumentSnapshot[], state?: Record<string, unknown>): Promise<void> {
    this.assertRunning();
    await this.run.cache.storeDocuments(this.name, toVersionedDocuments(page), { state });
  }

  /** A cursor stored by an aborted run could describe a cache that has been reset since. */
  private assertRunning(): void {
    if (this.run.signal.aborted) throw new Error(`The sync of ${this.name} was aborted.`);
  }

  private buildQuery(constraints: QueryConstraint[]): Query {
    return query(
      collection(this.run.firestore, this.name),
      where('companyId', '==', this.run.companyId),
      ...constraints,
    );
  }
}

function selectChangesAfter(cursorMs: number): QueryConstraint[] {
  return [where('updatedAt', '>', Timestamp.fromMillis(cursorMs)), orderBy('updatedAt')];
}

function getUpdatedAtMs(snapshot: QueryDocumentSnapshot): number {
  const updatedAt: Timestamp = snapshot.get('updatedAt');
  return Math.floor(updatedAt.toMillis());
}

function toHistoryCursor(snapshot: QueryDocumentSnapshot): HistoryCursor {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('updatedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

function toVersionedDocuments(page: QueryDocumentSnapshot[]): VersionedDocument[] {
  return page.flatMap((snapshot) => readSnapshot<VersionedDocument['data']>(snapshot) ?? []);
}
