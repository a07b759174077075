import { type CalendarDate, DomainError, getBusinessDate, type NumberedCollection } from '../core';
import { getChangedFields, hasChangedFields } from './changes';
import {
  COLLECTION_SCHEMAS,
  type CollectionName,
  isTombstone,
  type RecordFields,
  type RecordOf,
  type RecordPath,
} from './collections';
import { dropMalformedItems } from './malformedItems';
import { parseOrThrow } from './validation';

export interface Actor {
  userId: string;
  companyId: string;
}

/** A Firestore document's data without `updatedAt`. */
export interface StoredDocument {
  companyId: string;
}

export interface PendingWrite extends RecordPath {
  /** `set` replaces the document; `update` merges `data` into it. */
  mode: 'set' | 'update';
  data: object;
}

interface TrackedDocument extends RecordPath {
  stored: StoredDocument | null;
  current: StoredDocument | null;
  /** The operation wrote the record, or would have if an earlier attempt had not. */
  isResult: boolean;
}

/**
 * Typed, validated access to one company's records inside a Firestore transaction, for the app and the
 * functions alike. Writes are buffered, so a read may follow a write and sees its result.
 */
export class RecordTransaction {
  private readonly documents = new Map<string, Promise<TrackedDocument>>();

  constructor(
    private readonly readDocument: (path: RecordPath) => Promise<StoredDocument | null>,
    readonly actor: Actor,
    readonly now: Date,
  ) {}

  /** `null` for a record that is missing, deleted or another company's. */
  async find<C extends CollectionName>(collection: C, id: string): Promise<RecordOf<C> | null> {
    const { current } = await this.trackDocument(collection, id);
    if (!current || current.companyId !== this.actor.companyId || isTombstone(current)) return null;
    return current as RecordOf<C>;
  }

  async get<C extends CollectionName>(collection: C, id: string): Promise<RecordOf<C>> {
    const record = await this.find(collection, id);
    if (!record) throw new DomainError('common.notFound', { collection, id });
    return record;
  }

  /** Reads `paths` concurrently, so that operations that must run in sequence do not wait for each read. */
  async prefetchRecords(paths: readonly RecordPath[]): Promise<void> {
    await Promise.all(paths.map(({ collection, id }) => this.trackDocument(collection, id)));
  }

  /** Whether an earlier attempt already created `id`. Throws when the record differs from `fields`. */
  async isReplay<C extends CollectionName>(
    collection: C,
    id: string,
    fields: Partial<RecordFields<C>>,
  ): Promise<boolean> {
    const record = await this.find(collection, id);
    if (!record) return false;
    if (hasChangedFields(record, fields)) throw new DomainError('common.conflict', { collection, id });
    (await this.trackDocument(collection, id)).isResult = true;
    return true;
  }

  async create<C extends CollectionName>(
    collection: C,
    id: string,
    fields: RecordFields<C>,
  ): Promise<RecordOf<C>> {
    const document = await this.trackDocument(collection, id);
    if (document.current) throw new DomainError('common.conflict', { collection, id });
    return this.stageRecord(document, {
      ...fields,
      id,
      companyId: this.actor.companyId,
      createdAt: this.now.toISOString(),
    });
  }

  /** Creates the record unless an earlier attempt did. */
  async createOnce<C extends CollectionName>(
    collection: C,
    id: string,
    fields: RecordFields<C>,
  ): Promise<void> {
    if (!(await this.isReplay(collection, id, fields))) await this.create(collection, id, fields);
  }

  async update<C extends CollectionName>(
    collection: C,
    id: string,
    changes: Partial<RecordFields<C>>,
  ): Promise<RecordOf<C>> {
    await this.get(collection, id);
    const document = await this.trackDocument(collection, id);
    return this.stageRecord(document, { ...document.current, ...changes });
  }

  async upsert<C extends CollectionName>(
    collection: C,
    id: string,
    fields: RecordFields<C>,
  ): Promise<RecordOf<C>> {
    return (await this.find(collection, id))
      ? this.update(collection, id, fields)
      : this.create(collection, id, fields);
  }

  /** Replaces the record with a tombstone. The rules allow this only to the server. */
  async delete(collection: CollectionName, id: string): Promise<void> {
    if (!(await this.find(collection, id))) return;
    const document = await this.trackDocument(collection, id);
    const tombstone = { id, companyId: this.actor.companyId, deletedAt: this.now.toISOString() };
    document.current = tombstone;
    document.isResult = true;
  }

  /** The date of `now` in the company's time zone. */
  async getToday(): Promise<CalendarDate> {
    const { timeZone } = await this.get('companies', this.actor.companyId);
    return getBusinessDate(this.now, timeZone);
  }

  /** The company's next sequence number for `collection`. */
  async allocateNumber(collection: NumberedCollection): Promise<number> {
    const counterId = `${this.actor.companyId}_${collection}`;
    const lastNumber = ((await this.find('counters', counterId))?.lastNumber ?? 0) + 1;
    await this.upsert('counters', counterId, { lastNumber });
    return lastNumber;
  }

  /**
   * The records that hold the operation's result. A transaction without writes can be the retry of one
   * whose reply was lost, so it lists every record that it read.
   */
  async listPaths(): Promise<RecordPath[]> {
    const documents = await Promise.all(this.documents.values());
    const hasWrites = (await this.listWrites()).length > 0;
    return documents
      .filter(({ current, isResult }) => (hasWrites ? isResult : current))
      .map(({ collection, id }) => ({ collection, id }));
  }

  /** One write per changed document; an update holds only the changed fields. */
  async listWrites(): Promise<PendingWrite[]> {
    const documents = await Promise.all(this.documents.values());
    return documents.flatMap(({ collection, id, stored, current }): PendingWrite[] => {
      if (!current) return [];
      const updatedBy = this.actor.userId;
      if (!stored || (isTombstone(current) && !isTombstone(stored))) {
        return [{ collection, id, mode: 'set', data: { ...current, updatedBy } }];
      }
      if (!hasChangedFields(stored, current)) return [];
      return [{ collection, id, mode: 'update', data: { ...getChangedFields(stored, current), updatedBy } }];
    });
  }

  private stageRecord<C extends CollectionName>(document: TrackedDocument, fields: object): RecordOf<C> {
    const record = parseOrThrow(COLLECTION_SCHEMAS[document.collection], {
      updatedBy: this.actor.userId,
      ...fields,
    });
    document.current = record;
    document.isResult = true;
    return record as RecordOf<C>;
  }

  private trackDocument(collection: CollectionName, id: string): Promise<TrackedDocument> {
    const key = `${collection}/${id}`;
    const document =
      this.documents.get(key) ??
      this.readDocument({ collection, id }).then((data) => {
        const stored = data && dropMalformedItems(collection, data);
        return { collection, id, stored, current: stored, isResult: false };
      });
    this.documents.set(key, document);
    return document;
  }
}
