import { getPhotoId, type PhotoParentCollection } from '@eixo/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { isRetryable, toDomainError } from '../firebase';
import type { DataServices } from '../services/services';
import { OutboxDatabase } from './OutboxDatabase';
import type { OutboxTransport } from './OutboxTransport';
import type { PhotoStore } from './PhotoStore';
import type { OutboxDraft, OutboxItem, OutboxRequest, OutboxState } from './types';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Keeps one user's drafts and unsent records on the phone, and sends the records when it can. */
export class Outbox {
  /** A copy of the database. It changes only after a write has committed. */
  readonly state = createStore<OutboxState>(() => ({ items: [], drafts: {}, sendingItemId: null }));

  private readonly database: OutboxDatabase;
  private readonly writeExclusively = pLimit(1);
  private readonly sendExclusively = pLimit(1);
  private isStopped = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private unsubscribeFromConnectivity = (): void => {};

  constructor(
    private readonly services: Pick<DataServices, 'createDatabaseAdapter' | 'connectivity'>,
    userId: string,
    private readonly photos: PhotoStore,
    private readonly transport: Pick<OutboxTransport, 'uploadPhoto' | 'submitRecord'>,
  ) {
    this.database = new OutboxDatabase(services, userId);
  }

  /** Resolves once the stored items and drafts are read. Sending continues in the background. */
  async start(): Promise<void> {
    this.state.setState(await this.database.readAll());
    await this.deleteUnreferencedPhotos();
    this.unsubscribeFromConnectivity = this.services.connectivity.subscribe(() => {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      void this.flush();
    });
    void this.flush();
  }

  /** The reply to a call in flight is ignored; the next start repeats the call. */
  stop(): void {
    this.isStopped = true;
    this.unsubscribeFromConnectivity();
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the item is on disk. It replaces the draft at `draftKey`. A queued record id is ignored. */
  async enqueue<C extends PhotoParentCollection>({
    draftKey,
    ...request
  }: OutboxRequest<C> & { draftKey?: string }): Promise<void> {
    const { id } = request.record;
    const item: OutboxItem = { ...request, id, status: 'pending', error: null, uploadedPhotoCount: 0 };
    await this.writeExclusively(async () => {
      if (this.findItem(id)) return;
      await this.database.insertItem(item, draftKey);
      this.state.setState(({ items, drafts }) => ({
        items: [...items, item],
        drafts: omitDraft(drafts, draftKey),
      }));
    });
    void this.flush();
  }

  /** Makes one attempt at every pending item. Never rejects: a failure is stored on its item. */
  flush(): Promise<void> {
    return this.sendExclusively(async () => {
      clearTimeout(this.retryTimer);
      const blockedKeys = new Set<string>();
      for (const { id, status, orderingKey } of this.state.getState().items) {
        if (this.isStopped || !this.services.connectivity.isOnline()) return;
        if (status === 'refused' || blockedKeys.has(orderingKey)) continue;
        // A failed local write leaves the item as it was, to be sent again.
        await this.attemptItem(id).catch(() => undefined);
        if (this.findItem(id)?.status === 'pending') blockedKeys.add(orderingKey);
      }
      if (blockedKeys.size > 0) this.scheduleRetry();
      else this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    });
  }

  /** Queues a refused item again, with all its photos. */
  async retryItem(id: string): Promise<void> {
    await this.updateItem(id, { status: 'pending', error: null, uploadedPhotoCount: 0 });
    await this.flush();
  }

  async discardItem(id: string): Promise<void> {
    const photoPaths = this.findItem(id)?.record.photoPaths ?? [];
    await this.deleteItem(id);
    await this.photos.deleteUnsentPhotos(photoPaths);
  }

  getDraft<Draft extends OutboxDraft>(key: string): Draft | null {
    return (this.state.getState().drafts[key] as Draft | undefined) ?? null;
  }

  saveDraft<Draft extends OutboxDraft>(key: string, draft: Draft): Promise<void> {
    return this.writeExclusively(async () => {
      await this.database.saveDraft(key, draft);
      this.state.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
    });
  }

  /** Also deletes the draft's photos. */
  deleteDraft(key: string): Promise<void> {
    return this.writeExclusively(async () => {
      const photoPaths = this.getDraft(key)?.photoPaths ?? [];
      await this.database.deleteDraft(key);
      this.state.setState(({ drafts }) => ({ drafts: omitDraft(drafts, key) }));
      const referencedPaths = this.getReferencedPhotoPaths();
      await this.photos.deleteUnsentPhotos(photoPaths.filter((path) => !referencedPaths.has(path)));
    });
  }

  private async attemptItem(id: string): Promise<void> {
    const item = this.findItem(id);
    if (!item) return;
    this.state.setState({ sendingItemId: id });
    try {
      await this.sendItem(item);
    } catch (cause) {
      if (this.isStopped) return;
      const error = toDomainError(cause);
      // The server deletes a photo that no record has listed for days, so earlier uploads can be gone.
      if (error.code === 'conferences.photoNotUploaded' && item.uploadedPhotoCount > 0)
        return await this.updateItem(id, { uploadedPhotoCount: 0 });
      const status = isRetryable(error) ? 'pending' : 'refused';
      await this.updateItem(id, { status, error: { code: error.code, params: error.params } });
    } finally {
      this.state.setState({ sendingItemId: null });
    }
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    const { id, collection, record } = item;
    for (const [index, photoPath] of record.photoPaths.entries()) {
      if (index < item.uploadedPhotoCount) continue;
      await this.transport.uploadPhoto({
        id: getPhotoId(photoPath),
        parentCollection: collection,
        parentId: id,
        jpegBase64: await this.photos.readUnsentPhoto(photoPath),
      });
      if (this.isStopped) return;
      await this.updateItem(id, { uploadedPhotoCount: index + 1 });
    }
    await this.transport.submitRecord(item.functionName, item.request);
    if (this.isStopped) return;
    await this.deleteItem(id);
    await this.photos.moveToCache(record.photoPaths);
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private findItem(id: string): OutboxItem | undefined {
    return this.state.getState().items.find((item) => item.id === id);
  }

  private updateItem(id: string, changes: Partial<OutboxItem>): Promise<void> {
    return this.writeExclusively(async () => {
      const storedItem = this.findItem(id);
      if (!storedItem) return;
      const updatedItem = { ...storedItem, ...changes };
      await this.database.updateItem(updatedItem);
      this.state.setState(({ items }) => ({
        items: items.map((item) => (item.id === id ? updatedItem : item)),
      }));
    });
  }

  private deleteItem(id: string): Promise<void> {
    return this.writeExclusively(async () => {
      await this.database.deleteItem(id);
      this.state.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
    });
  }

  private getReferencedPhotoPaths(): Set<string> {
    const { items, drafts } = this.state.getState();
    const owners = [...items.map(({ record }) => record), ...Object.values(drafts)];
    return new Set(owners.flatMap(({ photoPaths }) => photoPaths));
  }

  /** Photos that were removed from a form, or whose form was abandoned without a draft. */
  private async deleteUnreferencedPhotos(): Promise<void> {
    const referencedPaths = this.getReferencedPhotoPaths();
    const photoPaths = await this.photos.listUnsentPaths();
    await this.photos.deleteUnsentPhotos(photoPaths.filter((path) => !referencedPaths.has(path)));
  }
}

function omitDraft(drafts: OutboxState['drafts'], key: string | undefined): OutboxState['drafts'] {
  return Object.fromEntries(Object.entries(drafts).filter(([draftKey]) => draftKey !== key));
}
