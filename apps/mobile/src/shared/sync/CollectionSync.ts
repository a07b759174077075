import {
  documentId,
  orderBy,
  type QueryConstraint,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import { type CacheDatabase, type CachedCollection, TABLES, type VersionedDocument } from '../database';
import { type Page, type PageReader, readSnapshot, type Snapshot } from '../firebase';
import type { FirebaseClients } from '../services/services';
import { type Changes, listenForChanges } from './listenForChanges';

/** `updatedAt` is a request time, so a write can commit after one with a later timestamp. */
const CURSOR_OVERLAP_MS = 60_000;

/** How many documents the next start may read again before a restart is worth its cost. */
const MAX_REREAD_COUNT = 2;

const HISTORY_PAGES_PER_NOTIFICATION = 10;

type HistoryPosition = { seconds: number; nanoseconds: number; id: string };
type HistoryCursor = HistoryPosition | 'complete';

export interface SyncRun {
  firebase: FirebaseClients;
  companyId: string;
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
    readonly name: CachedCollection,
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
    const { cache, reader } = this.run;
    if (await cache.readState(this.historyKey)) return;
    await this.storeHistoryPage(await reader.readPage(this.name, selectHistoryAfter(null)), { notify: true });
  }

  /** Continues from the newest record that is not cached yet to the oldest. */
  async loadHistory(): Promise<void> {
    const { cache, reader } = this.run;
    const cursor = await cache.readState<HistoryCursor>(this.historyKey);
    if (cursor === 'complete') return;

    let pageCount = 0;
    await reader.readAllPages(this.name, selectHistoryAfter(cursor), (page) =>
      this.storeHistoryPage(page, { notify: ++pageCount % HISTORY_PAGES_PER_NOTIFICATION === 0 }),
    );
    cache.notifyChange(this.name);
  }

  /** Pages through the changes after the live cursor, and resolves with the new cursor. */
  async loadChanges(): Promise<number> {
    const storedCursorMs = (await this.run.cache.readState<number>(this.liveKey)) ?? 0;
    const caughtUpCursorMs = Math.max(storedCursorMs, this.run.getServerTimeMs() - CURSOR_OVERLAP_MS);

    await this.run.reader.readAllPages(
      this.name,
      [where('updatedAt', '>', Timestamp.fromMillis(storedCursorMs)), orderBy('updatedAt')],
      ({ documents, nextPageAfter }) => {
        // The next page can start with documents that have the same timestamp as this page's last.
        const pageCursorMs = nextPageAfter ? getUpdatedAtMs(nextPageAfter) - 1 : Infinity;
        return this.storePage(documents, { [this.liveKey]: Math.min(pageCursorMs, caughtUpCursorMs) });
      },
    );
    return caughtUpCursorMs;
  }

  /** Loads the changes after the live cursor, then listens for more. */
  async followChanges(): Promise<void> {
    this.stopListening();
    this.startListening(await this.loadChanges());
  }

  private startListening(initialCursorMs: number): void {
    const { firebase, companyId, signal, onError } = this.run;
    if (signal.aborted) return;
    let cursorMs = initialCursorMs;
    let restartTimer: ReturnType<typeof setTimeout> | undefined;
    const restart = (): void => void this.followChanges().catch(onError);

    const storeChanges = ({ changedDocuments, confirmedDocument, totalCount }: Changes): void => {
      if (confirmedDocument)
        cursorMs = Math.max(cursorMs, getUpdatedAtMs(confirmedDocument) - CURSOR_OVERLAP_MS);
      this.storePage(changedDocuments, { [this.liveKey]: cursorMs }).catch(onError);

      // A restart after the overlap moves the cursor past these documents and empties the listener.
      if (totalCount > MAX_REREAD_COUNT) restartTimer ??= setTimeout(restart, CURSOR_OVERLAP_MS + 2_000);
    };
    const unsubscribe = listenForChanges(
      firebase,
      { companyId, name: this.name, cursorMs },
      storeChanges,
      onError,
    );
    this.stopListening = () => {
      unsubscribe();
      clearTimeout(restartTimer);
    };
  }

  private async storeHistoryPage(
    { documents, nextPageAfter }: Page,
    options: { notify: boolean },
  ): Promise<void> {
    const cursor: HistoryCursor = nextPageAfter ? toHistoryPosition(nextPageAfter) : 'complete';
    await this.storePage(documents, { [this.historyKey]: cursor }, options);
    this.run.onHistoryPage(documents.length);
  }

  private async storePage(
    documents: Snapshot[],
    state?: Record<string, unknown>,
    { notify = true } = {},
  ): Promise<void> {
    // A cursor stored by an aborted run could describe a cache that has been reset since.
    if (this.run.signal.aborted) throw new Error(`The sync of ${this.name} was aborted.`);
    await this.run.cache.storeDocuments(this.name, toVersionedDocuments(documents), { state, notify });
  }
}

function selectHistoryAfter(position: HistoryPosition | null): QueryConstraint[] {
  return [
    orderBy('updatedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(position ? [startAfter(new Timestamp(position.seconds, position.nanoseconds), position.id)] : []),
  ];
}

function getUpdatedAtMs(snapshot: Snapshot): number {
  const updatedAt: Timestamp = snapshot.get('updatedAt');
  return Math.floor(updatedAt.toMillis());
}

function toHistoryPosition(snapshot: Snapshot): HistoryPosition {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('updatedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

function toVersionedDocuments(page: Snapshot[]): VersionedDocument[] {
  return page.flatMap((snapshot) => readSnapshot<VersionedDocument['data']>(snapshot) ?? []);
}
