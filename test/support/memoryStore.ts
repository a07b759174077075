import { type CollectionName, type RecordOf, RecordTransaction } from '@eixo/domain';

import { type BuildableCollection, buildRecord } from '../../dev/seed/recordBuilders';

const ACTOR = { userId: 'user', companyId: 'company' };

/** One company's records in memory, for unit tests of operations on a `RecordTransaction`. */
export class MemoryStore {
  private readonly documents = new Map<string, object>();

  add<C extends BuildableCollection>(collection: C, overrides: Partial<RecordOf<C>> = {}): RecordOf<C> {
    const record = buildRecord(collection, ACTOR.companyId, overrides);
    this.documents.set(`${collection}/${record.id}`, record);
    return record;
  }

  read<C extends CollectionName>(collection: C, id: string): RecordOf<C> {
    return this.documents.get(`${collection}/${id}`) as RecordOf<C>;
  }

  list<C extends CollectionName>(collection: C): RecordOf<C>[] {
    return [...this.documents]
      .filter(([path]) => path.startsWith(`${collection}/`))
      .map(([, record]) => record as RecordOf<C>);
  }

  async runTransaction<Result>(
    work: (transaction: RecordTransaction) => Promise<Result>,
    now = new Date(),
  ): Promise<Result> {
    const transaction = new RecordTransaction(
      async ({ collection, id }) => this.read(collection, id) ?? null,
      ACTOR,
      now,
    );
    const result = await work(transaction);
    for (const { collection, id, mode, data } of await transaction.listWrites()) {
      this.documents.set(
        `${collection}/${id}`,
        mode === 'set' ? data : { ...this.read(collection, id), ...data },
      );
    }
    return result;
  }
}
