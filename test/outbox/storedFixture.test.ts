import { readFileSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import { FieldValue } from 'firebase-admin/firestore';

import { queueConference } from '@/features/conferences/api/queueConference';
import { type ConferenceDraft, getDraftKey } from '@/features/conferences/model/draft';

import { adminFirestore } from '../../dev/admin';
import { createLogin } from '../../dev/seed/writeRecords';
import { TEST_PASSWORD } from '../support/testCompany';
import { createTestPhone, openWorkspace } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

/** What version 1.0.0 left on a phone and on the server. Never regenerate it: add a directory for a new version. */
function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../fixtures/outbox-v1', fileName), 'utf8');
}

async function readDocument(documentPath: string) {
  return (await adminFirestore.doc(documentPath).get()).data();
}

test('the pending item and the draft that version 1.0.0 stored open and sync', async () => {
  const documents = JSON.parse(readFixture('documents.json'));
  const photoFiles: Record<string, string> = JSON.parse(readFixture('photos.json'));
  const checker = documents['users/fixture-checker'];
  const phone = createTestPhone();
  for (const [documentPath, data] of Object.entries(documents))
    await adminFirestore.doc(documentPath).set({ ...data, updatedAt: FieldValue.serverTimestamp() });
  await createLogin(checker, TEST_PASSWORD);
  new Database(path.join(phone.databaseDirectory, `outbox-${checker.id}.db`))
    .exec(readFixture('outbox.sql'))
    .close();
  for (const [photoId, jpegBase64] of Object.entries(photoFiles))
    await phone.openPhotoDirectory(checker.id, 'durable').write(photoId, jpegBase64);

  const workspace = await openWorkspace(checker, phone);
  const load = await workspace.cache.findRecord('loads', 'fixture-draft-load');
  const draft = workspace.outbox.getDraft<ConferenceDraft>(
    getDraftKey({ loadId: load.id, stage: 'loading' }),
  );
  await queueConference(workspace, { draft, result: 'ok', load, checker });
  await waitUntil(() => workspace.outbox.state.getState().items.length === 0);

  expect(await readDocument('conferences/fixture-pending-check')).toMatchObject({
    result: 'discrepancy',
    volumesCounted: 9,
    note: 'Um volume não chegou à doca.',
    photoPaths: ['photos/fixture-pending-photo'],
  });
  expect(await readDocument('loads/fixture-pending-load')).toMatchObject({ status: 'discrepancy' });
  expect(await readDocument('conferences/fixture-draft-check')).toMatchObject({
    result: 'ok',
    unscannedKeys: [],
    photoPaths: ['photos/fixture-draft-photo'],
  });
  for (const [photoId, jpegBase64] of Object.entries(photoFiles))
    expect((await readDocument(`photos/${photoId}`)).jpeg.toString('base64')).toBe(jpegBase64);
});
