import type { Actor, RecordPath, Role } from '@eixo/domain';

import { CacheDatabase } from '../database';
import { callFunction, runRecordTransaction, sendRequest, type TransactionWork } from '../firebase';
import { Outbox, OutboxTransport, PhotoStore } from '../outbox';
import type { DataServices } from '../services/services';
import { type Member, SyncEngine } from '../sync';

/** One member's access to their company's data: the cache to read from, and the paths to write through. */
export class Workspace {
  readonly actor: Actor;
  readonly role: Role;
  readonly cache: CacheDatabase;
  readonly sync: SyncEngine;
  readonly photos: PhotoStore;
  readonly outbox: Outbox;

  constructor(
    readonly services: DataServices,
    member: Member,
  ) {
    this.actor = { userId: member.id, companyId: member.companyId };
    this.role = member.role;
    this.cache = new CacheDatabase(services, member.id);
    this.sync = new SyncEngine(services, this.cache, member);
    this.photos = new PhotoStore(services, member.id);
    const transport = new OutboxTransport(services, member, (name, request) => this.call(name, request));
    this.outbox = new Outbox(services, member.id, this.photos, transport);
  }

  async start(): Promise<void> {
    // The outbox is first, so that its failure leaves no sync running.
    await this.outbox.start();
    await this.sync.start();
  }

  stop(): void {
    this.sync.stop();
    this.outbox.stop();
  }

  /** Runs a client transaction. When it resolves, the cache holds the result. */
  async write<Result>(work: TransactionWork<Result>): Promise<Result> {
    const { result, paths } = await sendRequest(this.services, () =>
      runRecordTransaction(this.services, this.actor, work),
    );
    await this.refetchWrittenRecords(paths);
    return result;
  }

  /** Calls a function. When it resolves, the cache holds the result. */
  async call<Result = null>(name: string, request: object): Promise<Result> {
    const { result, paths } = await callFunction<Result>(this.services, name, request);
    await this.refetchWrittenRecords(paths);
    return result;
  }

  /** The write has committed, so a failed refetch is not its failure: the next sync delivers the records. */
  private async refetchWrittenRecords(paths: RecordPath[]): Promise<void> {
    await sendRequest(this.services, () => this.sync.refetchRecords(paths)).catch(() => undefined);
  }
}
