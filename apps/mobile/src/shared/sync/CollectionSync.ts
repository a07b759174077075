import {
  documentId,
  onSnapshot,
  orderBy,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import { type CacheDatabase, type CachedCollection, TABLES, type VersionedDocument } from '../database';
import { readSnapshot } from '../firebase';
import type { PageReader } from './PageReader';

/** `updatedAt` is a request time, so a write can commit after one with a later timestamp. */
const CURSOR_OVERLAP_MS = 60_000;

/** How many documents the next start may read again before a restart is worth its cost. */
const MAX_REREAD_COUNT = 2;

const HISTORY_PAGES_PER_NOTIFICATION = 20;

type HistoryPosition = { seconds: number; nanoseconds: number; id: string };
type HistoryCursor = HistoryPosition | 'complete';

export interface SyncRun {
  reader: PageReader;
  cache: CacheDatabase;
  signal: AbortSignal;
  /** Never later than the server's clock, and independent of the phone's. */
  getServerTimeMs(): number;
  onHistoryPage(recordCount: number): void;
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

  /** The first sync's open records. Does nothing once it has completed. */
  async loadOpenRecords(): Promise<void> {
    const { cache, reader } = this.run;
    if (await cache.readState(this.openKey)) return;

    // The live cursor is fixed before the first read, so a change during the first sync is not missed.
    if ((await cache.readState(this.liveKey)) === null) {
      await this.storePage([], { [this.liveKey]: this.run.getServerTimeMs() - CURSOR_OVERLAP_MS });
    }

    const { openFilters } = TABLES[this.name];
    const selections = openFilters?.map(([field, values]) => [where(field, 'in', values)]) ?? [[]];
    await Promise.all(
      selections.map((constraints) =>
        reader.readAllPages(this.name, constraints, ({ documents }) => this.storePage(documents)),
      ),
    );
    await this.storePage([], {
      [this.openKey]: true,
      ...(!openFilters && { [this.historyKey]: 'complete' }),
    });
  }

  /** The first page of the history. Does nothing once it is cached. */
  async loadNewestRecords(): Promise<void> {
    if (await this.run.cache.readState(this.historyKey)) return;
    await this.loadHistoryPage(null);
    this.run.cache.notifyChange(this.name);
  }

  /** Continues from the newest record that is not cached yet to the oldest. */
  async loadHistory(): Promise<void> {
    const { cache } = this.run;
    let cursor = await cache.readState<HistoryCursor>(this.historyKey);
    for (let pageCount = 1; cursor !== 'complete'; pageCount++) {
      cursor = await this.loadHistoryPage(cursor);
      if (cursor === 'complete' || pageCount % HISTORY_PAGES_PER_NOTIFICATION === 0)
        cache.notifyChange(this.name);
    }
  }

  /** Pages through the changes after the live cursor, then listens for more. */
  async followChanges(): Promise<void> {
    this.stopListening();
    const storedCursorMs = (await this.run.cache.readState<number>(this.liveKey)) ?? 0;
    const caughtUpCursorMs = Math.max(storedCursorMs, this.run.getServerTimeMs() - CURSOR_OVERLAP_MS);

    await this.run.reader.readAllPages(
      this.name,
      selectChangesAfter(storedCursorMs),
      ({ documents, nextPageAfter }) => {
        // The next page can start with documents that have the same timestamp as this page's last.
        const pageCursorMs = nextPageAfter ? getUpdatedAtMs(nextPageAfter) - 1 : Infinity;
        return this.storePage(documents, { [this.liveKey]: Math.min(pageCursorMs, caughtUpCursorMs) });
      },
    );
    this.listenForChanges(caughtUpCursorMs);
  }

  private listenForChanges(initialCursorMs: number): void {
    const { reader, signal, onError } = this.run;
    if (signal.aborted) return;
    let cursorMs = initialCursorMs;
    let restartTimer: ReturnType<typeof setTimeout> | undefined;
    const restart = (): void => void this.followChanges().catch(onError);

    const unsubscribe = onSnapshot(
      reader.buildQuery(this.name, selectChangesAfter(initialCursorMs)),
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

  /** Resolves with the cursor of the next page. */
  private async loadHistoryPage(position: HistoryPosition | null): Promise<HistoryCursor> {
    const { documents, nextPageAfter } = await this.run.reader.readPage(this.name, [
      orderBy('updatedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(position ? [startAfter(new Timestamp(position.seconds, position.nanoseconds), position.id)] : []),
    ]);
    const cursor = nextPageAfter ? toHistoryPosition(nextPageAfter) : 'complete';
    await this.storePage(documents, { [this.historyKey]: cursor }, { notify: false });
    this.run.onHistoryPage(documents.length);
    return cursor;
  }

  private async storePage(
    documents: QueryDocumentSnapshot[],
    state?: Record<string, unknown>,
    { notify = true } = {},
  ): Promise<void> {
    // A cursor stored by an aborted run could describe a cache that has been reset since.
    if (this.run.signal.aborted) throw new Error(`The sync of ${this.name} was aborted.`);
    await this.run.cache.storeDocuments(this.name, toVersionedDocuments(documents), { state, notify });
  }
}

function selectChangesAfter(cursorMs: number): QueryConstraint[] {
  return [where('updatedAt', '>', Timestamp.fromMillis(cursorMs)), orderBy('updatedAt')];
}

function getUpdatedAtMs(snapshot: QueryDocumentSnapshot): number {
  const updatedAt: Timestamp = snapshot.get('updatedAt');
  return Math.floor(updatedAt.toMillis());
}

function toHistoryPosition(snapshot: QueryDocumentSnapshot): HistoryPosition {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('updatedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

function toVersionedDocuments(page: QueryDocumentSnapshot[]): VersionedDocument[] {
  return page.flatMap((snapshot) => readSnapshot<VersionedDocument['data']>(snapshot) ?? []);
}
