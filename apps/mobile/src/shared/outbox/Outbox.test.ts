import { randomUUID } from 'node:crypto';

import { DomainError } from '@eixo/domain';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';

import { createFakeConnectivity } from '../../../../../test/fakes/device/fakeConnectivity';
import { createFakePhotoDirectories } from '../../../../../test/fakes/device/fakePhotoDirectories';
import { waitUntil } from '../../../../../test/support/waitUntil';
import { Outbox } from './Outbox';
import { PhotoStore } from './PhotoStore';

logger.silence();

const outboxes: Outbox[] = [];

afterEach(() => outboxes.splice(0).forEach((outbox) => outbox.stop()));

/** An offline phone whose server records each call and throws `failures[id]`. */
async function createPhone() {
  let adapter: SQLiteAdapter | undefined;
  const services = {
    connectivity: createFakeConnectivity(false),
    createId: randomUUID,
    openPhotoDirectory: createFakePhotoDirectories(),
    createDatabaseAdapter: (options) =>
      (adapter ??= new SQLiteAdapter({ ...options, dbName: `file:${randomUUID()}?mode=memory` })),
  };
  const photos = new PhotoStore(services, 'user');
  const calls: string[] = [];
  const failures: Record<string, DomainError> = {};
  const answer = async ({ id }: { id: string }) => {
    calls.push(id);
    if (failures[id]) throw failures[id];
  };
  const transport = { uploadPhoto: answer, submitRecord: (_name, request) => answer(request) };

  async function startOutbox() {
    const outbox = new Outbox(services, 'user', photos, transport);
    outboxes.push(outbox);
    await outbox.start();
    return outbox;
  }
  const outbox = await startOutbox();

  return {
    outbox,
    photos,
    calls,
    failures,
    startOutbox,
    enqueue: (id: string, orderingKey = 'load', photoPaths: string[] = [], draftKey?: string) =>
      outbox.enqueue({
        collection: 'conferences',
        record: { id, photoPaths },
        functionName: 'submit',
        request: { id },
        orderingKey,
        title: id,
        draftKey,
      }),
    async reconnect() {
      await outbox.flush();
      services.connectivity.setOnline(true);
      await waitUntil(() => calls.length > 0 && outbox.state.getState().sendingItemId === null);
    },
  };
}

test('photos are sent one per call before their record, and then kept only in the cache', async () => {
  const { photos, calls, enqueue, reconnect } = await createPhone();
  const photoPaths = [await photos.savePhoto('first'), await photos.savePhoto('second')];
  await enqueue('check', 'load', photoPaths);
  await reconnect();
  expect(calls).toEqual([...photoPaths.map((path) => path.replace('photos/', '')), 'check']);
  expect([await photos.listUnsentPaths(), await photos.readBase64(photoPaths[0])]).toEqual([[], 'first']);
});

test('a failed item holds back only later items with its ordering key', async () => {
  const { calls, failures, enqueue, reconnect } = await createPhone();
  failures.first = new DomainError('common.timeout');
  await enqueue('first');
  await enqueue('second');
  await enqueue('other', 'otherLoad');
  await reconnect();
  expect(calls).toEqual(['first', 'other']);
});

test('a failed item is retried without any event', async () => {
  const { outbox, calls, failures, enqueue, reconnect } = await createPhone();
  failures.first = new DomainError('common.unreachable');
  await enqueue('first');
  await enqueue('second');
  await reconnect();
  delete failures.first;
  await waitUntil(() => outbox.state.getState().items.length === 0);
  expect(calls).toEqual(['first', 'first', 'second']);
});

test('photos that the server no longer has are uploaded again', async () => {
  const { outbox, photos, calls, failures, enqueue, reconnect } = await createPhone();
  const photoPath = await photos.savePhoto('photo');
  const photoId = photoPath.replace('photos/', '');
  failures.check = new DomainError('common.timeout');
  await enqueue('check', 'load', [photoPath]);
  await reconnect();
  failures.check = new DomainError('conferences.photoNotUploaded');
  await outbox.flush();
  delete failures.check;
  await outbox.flush();
  expect(calls).toEqual([photoId, 'check', 'check', photoId, 'check']);
});

test('a refused item keeps its reason across a restart and blocks no other item', async () => {
  const { calls, failures, enqueue, reconnect, startOutbox } = await createPhone();
  failures.first = new DomainError('common.notFound');
  await enqueue('first');
  await enqueue('second');
  await reconnect();
  const restartedOutbox = await startOutbox();
  await restartedOutbox.flush();
  expect(calls).toEqual(['first', 'second']);
  expect(restartedOutbox.state.getState().items).toMatchObject([
    { id: 'first', status: 'refused', error: { code: 'common.notFound' } },
  ]);
});

test('a refused item is sent when it is retried', async () => {
  const { outbox, failures, enqueue, reconnect } = await createPhone();
  failures.check = new DomainError('common.notFound');
  await enqueue('check');
  await reconnect();
  delete failures.check;
  await outbox.retryItem('check');
  expect(outbox.state.getState().items).toEqual([]);
});

test('discarding an item deletes it and its photos', async () => {
  const { outbox, photos, enqueue, startOutbox } = await createPhone();
  await enqueue('check', 'load', [await photos.savePhoto('photo')]);
  await outbox.discardItem('check');
  expect(await photos.listUnsentPaths()).toEqual([]);
  expect((await startOutbox()).state.getState().items).toEqual([]);
});

test('a double tap queues one item, which replaces its draft', async () => {
  const { outbox, enqueue, startOutbox } = await createPhone();
  void outbox.saveDraft('draft', { photoPaths: [] });
  await Promise.all([enqueue('check', 'load', [], 'draft'), enqueue('check', 'load', [], 'draft')]);
  const { items, drafts } = (await startOutbox()).state.getState();
  expect([items.length, drafts]).toEqual([1, {}]);
});

test('a start deletes only the photos that no item or draft lists', async () => {
  const { outbox, photos, enqueue, startOutbox } = await createPhone();
  const [itemPhoto, draftPhoto] = await Promise.all(
    ['item', 'draft', 'removed'].map((text) => photos.savePhoto(text)),
  );
  await enqueue('check', 'load', [itemPhoto]);
  await outbox.saveDraft('draft', { photoPaths: [draftPhoto] });
  await startOutbox();
  expect(await photos.listUnsentPaths()).toEqual([itemPhoto, draftPhoto]);
});
