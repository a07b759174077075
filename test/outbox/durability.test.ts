import type { Load, User } from '@eixo/domain';
import { signOut } from 'firebase/auth';
import { deleteDoc, doc, updateDoc } from 'firebase/firestore/lite';

import { queueConference } from '@/features/conferences/api/queueConference';
import { type ConferenceDraft, createDraft, getDraftKey } from '@/features/conferences/model/draft';
import type { Workspace } from '@/shared/session/Workspace';

import { adminAuth } from '../../dev/admin';
import { TEST_JPEG_BASE64 } from '../fakes/device/fakeCapture';
import { TestCompany } from '../support/testCompany';
import {
  createTestPhone,
  openWorkspace,
  signInOnPhone,
  startSession,
  waitForWorkspace,
} from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

const PHOTO_COUNT = 3;

afterEach(() => jest.restoreAllMocks());

/** A checker on a phone of their own, who has counted `load` and taken photos, and has not saved yet. */
async function startCheck(company: TestCompany, load: Load, volumesCounted = 10) {
  const checker = await company.addUser('checker');
  const phone = createTestPhone();
  await signInOnPhone(phone, checker);
  const session = startSession(phone);
  const workspace = await waitForWorkspace(session);

  const photoPaths = await Promise.all(
    Array.from({ length: PHOTO_COUNT }, () => workspace.photos.savePhoto(TEST_JPEG_BASE64)),
  );
  const draft = {
    ...createDraft(phone.createId(), load.id, 'loading'),
    scannedKeys: load.invoiceKeys,
    volumesCounted,
    photoPaths,
  };
  await workspace.outbox.saveDraft(getDraftKey(draft), draft);

  return {
    checker,
    phone,
    session,
    workspace,
    draft,
    async restartApp() {
      await session.stop();
      return waitForWorkspace(startSession(phone));
    },
  };
}

async function createDock() {
  const company = await TestCompany.create();
  const load = await company.add('loads', { status: 'awaitingCheck' });
  return { company, load, ...(await startCheck(company, load)) };
}

function saveStoredDraft(workspace: Workspace, load: Load, checker: User) {
  const draft = workspace.outbox.getDraft<ConferenceDraft>(
    getDraftKey({ loadId: load.id, stage: 'loading' }),
  );
  return queueConference(workspace, { draft, result: 'ok', load, checker });
}

function waitForEmptyOutbox({ outbox }: Workspace) {
  return waitUntil(() => outbox.state.getState().items.length === 0);
}

async function expectOneRecordWithPhotos(company: TestCompany, { id, photoPaths }: ConferenceDraft) {
  expect(await company.list('conferences')).toMatchObject([{ id, photoPaths }]);
  const photos = await company.list('photos');
  expect(
    photos.map((photo) => [`photos/${photo.id}`, Buffer.from(photo.jpeg).toString('base64')]).sort(),
  ).toEqual(photoPaths.map((path) => [path, TEST_JPEG_BASE64]).sort());
}

/** The server runs call number `callNumber` of `functionName`, and `replaceReply` answers the phone instead. */
function interceptReply(functionName: string, callNumber: number, replaceReply: () => Promise<Response>) {
  const realFetch = globalThis.fetch;
  const interception = { callCount: 0 };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await realFetch(url, options);
    const isIntercepted = String(url).endsWith(`/${functionName}`) && ++interception.callCount === callNumber;
    return isIntercepted ? replaceReply() : response;
  });
  return interception;
}

const loseReply = () => Promise.reject(new TypeError('Network request failed'));

test('an app kill mid-check leads to one record with all its photos', async () => {
  const { company, load, checker, draft, restartApp } = await createDock();

  const workspace = await restartApp();
  await saveStoredDraft(workspace, load, checker);

  await waitForEmptyOutbox(workspace);
  await expectOneRecordWithPhotos(company, draft);
});

test('a kill mid-upload leads to one record with all its photos', async () => {
  const { company, load, checker, draft, session, workspace, restartApp } = await createDock();
  const uploads = interceptReply('uploadPhoto', 2, () => session.stop().then(loseReply));
  await saveStoredDraft(workspace, load, checker);
  await workspace.outbox.flush();
  expect([uploads.callCount, await company.list('conferences')]).toEqual([2, []]);

  await waitForEmptyOutbox(await restartApp());

  await expectOneRecordWithPhotos(company, draft);
  // Only the photo in flight is sent twice.
  expect(uploads.callCount).toBe(PHOTO_COUNT + 1);
});

test('a lost reply leads to one record with all its photos', async () => {
  const { company, load, checker, draft, workspace } = await createDock();
  const submissions = interceptReply('submitConference', 1, loseReply);

  await saveStoredDraft(workspace, load, checker);

  await waitForEmptyOutbox(workspace);
  expect(submissions.callCount).toBe(2);
  await expectOneRecordWithPhotos(company, draft);
});

test('a sign-out and sign-in before sync lead to one record with all its photos', async () => {
  const { company, load, checker, draft, phone, session, workspace } = await createDock();
  const signOutOfPhone = async () => {
    await signOut(phone.firebase.auth);
    await waitUntil(() => session.state.getState().status === 'signedOut');
  };
  phone.connectivity.setOnline(false);
  await saveStoredDraft(workspace, load, checker);
  await signOutOfPhone();
  phone.connectivity.setOnline(true);

  await signInOnPhone(phone, company.manager);
  const managerWorkspace = await waitForWorkspace(session);
  expect([managerWorkspace.outbox.state.getState().items, await company.list('photos')]).toEqual([[], []]);
  await signOutOfPhone();
  await signInOnPhone(phone, checker);

  await waitForEmptyOutbox(await waitForWorkspace(session));
  await expectOneRecordWithPhotos(company, draft);
});

test('a load edited meanwhile leads to one record with all its photos, judged against the edit', async () => {
  const { company, load, checker, draft, phone, workspace } = await createDock();
  phone.connectivity.setOnline(false);
  await saveStoredDraft(workspace, load, checker);

  await company.add('loads', { ...load, volumeCount: 12 });
  phone.connectivity.setOnline(true);

  await waitForEmptyOutbox(workspace);
  await expectOneRecordWithPhotos(company, draft);
  expect(await workspace.cache.findRecord('conferences', draft.id)).toMatchObject({
    result: 'discrepancy',
    volumesExpected: 12,
  });
  expect(await workspace.cache.findRecord('loads', load.id)).toMatchObject({ status: 'discrepancy' });
});

test('both records are kept when two checkers check one load, and the later check decides', async () => {
  const { company, load, ...first } = await createDock();
  const second = await startCheck(company, load, 9);
  first.phone.connectivity.setOnline(false);
  await saveStoredDraft(first.workspace, load, first.checker);
  await saveStoredDraft(second.workspace, load, second.checker);
  await waitForEmptyOutbox(second.workspace);

  first.phone.connectivity.setOnline(true);

  await waitForEmptyOutbox(first.workspace);
  const conferenceIds = (await company.list('conferences')).map(({ id }) => id);
  expect(conferenceIds.sort()).toEqual([first.draft.id, second.draft.id].sort());
  expect(await company.read('loads', load.id)).toMatchObject({
    status: 'discrepancy',
    check: { conferenceId: second.draft.id },
  });
});

test('a stale token is refreshed before a denial is final', async () => {
  const { company, load, checker, draft, phone, workspace } = await createDock();
  workspace.sync.stop();
  await adminAuth.setCustomUserClaims(checker.id, { companyId: company.id, role: 'fleet' });
  await phone.firebase.auth.currentUser.getIdToken(true);

  await saveStoredDraft(workspace, load, checker);

  await waitForEmptyOutbox(workspace);
  await expectOneRecordWithPhotos(company, draft);
});

describe('a synced check', () => {
  async function syncCheck() {
    const dock = await createDock();
    await saveStoredDraft(dock.workspace, dock.load, dock.checker);
    await waitForEmptyOutbox(dock.workspace);
    return dock;
  }

  test('has photos that a dispatcher downloads once and then reads offline', async () => {
    const { company, draft } = await syncCheck();
    const phone = createTestPhone();
    const { photos } = await openWorkspace(await company.addUser('dispatcher'), phone);
    await photos.getUri(draft.photoPaths[0]);

    phone.connectivity.setOnline(false);

    expect(await photos.readBase64(draft.photoPaths[0])).toBe(TEST_JPEG_BASE64);
    await expect(photos.getUri(draft.photoPaths[1])).rejects.toMatchObject({ code: 'common.offline' });
  });

  test('has photos that the maintenance lead cannot read', async () => {
    const { company, draft } = await syncCheck();
    const { photos } = await openWorkspace(await company.addUser('fleet'));
    await expect(photos.getUri(draft.photoPaths[0])).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  test('cannot be altered through Firestore by its checker or a manager', async () => {
    const { company, load, draft, workspace } = await syncCheck();
    for (const { services } of [workspace, await openWorkspace(company.manager)]) {
      const getReference = (path: string) => doc(services.firebase.firestore, path);
      const outcomes = await Promise.allSettled([
        updateDoc(getReference(`conferences/${draft.id}`), { volumesCounted: 9 }),
        deleteDoc(getReference(draft.photoPaths[0])),
        updateDoc(getReference(`loads/${load.id}`), { status: 'discrepancy' }),
      ]);
      expect(outcomes.map(({ reason }) => reason?.code)).toEqual(Array(3).fill('permission-denied'));
    }
  });
});
