import { randomUUID } from 'node:crypto';

import type { User } from '@eixo/domain';

import { deleteOrphanPhotos } from '../../apps/functions/src/conferences';
import { createDevDependencies } from '../../dev/functions/src/createDevDependencies';
import { TEST_JPEG_BASE64 } from '../fakes/device/fakeCapture';
import { callFunctionAs } from '../support/callFunctionAs';
import { TestCompany } from '../support/testCompany';

async function createDock() {
  const company = await TestCompany.create();
  const checker = await company.addUser('checker');
  const load = await company.add('loads', { status: 'awaitingCheck' });
  const [conferenceId, photoId] = [randomUUID(), randomUUID()];
  return {
    company,
    checker,
    load,
    photoPaths: [`photos/${photoId}`],
    upload: (caller: User, changes = {}, dependencies = {}) =>
      callFunctionAs(
        caller,
        'uploadPhoto',
        {
          id: photoId,
          parentCollection: 'conferences',
          parentId: conferenceId,
          jpegBase64: TEST_JPEG_BASE64,
          ...changes,
        },
        dependencies,
      ),
    submit: (caller: User, changes = {}) =>
      callFunctionAs(caller, 'submitConference', {
        id: conferenceId,
        loadId: load.id,
        stage: 'loading',
        scannedKeys: load.invoiceKeys,
        volumesCounted: 10,
        result: 'ok',
        note: '',
        receiverName: '',
        photoPaths: [],
        checkedAt: new Date().toISOString(),
        ...changes,
      }),
  };
}

describe('submitConference', () => {
  test("stores the check under the caller's name, whatever the request says", async () => {
    const { company, checker, photoPaths, upload, submit } = await createDock();
    await upload(checker);
    await submit(checker, { photoPaths, checkerId: company.manager.id, checkerName: 'Someone else' });
    expect(await company.list('conferences')).toMatchObject([
      { checkerId: checker.id, checkerName: checker.name, photoPaths },
    ]);
  });

  test.each(['dispatcher', 'fleet'] as const)('refuses the role %s', async (role) => {
    const { company, submit } = await createDock();
    await expect(submit(await company.addUser(role))).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  test("does not find another company's load", async () => {
    const { submit } = await createDock();
    await expect(submit((await TestCompany.create()).manager)).rejects.toMatchObject({
      code: 'conferences.loadDeleted',
    });
  });

  test("does not let a manager overwrite a checker's record", async () => {
    const { company, checker, submit } = await createDock();
    await submit(checker);
    await expect(submit(company.manager)).rejects.toMatchObject({ code: 'common.conflict' });
  });

  test.each([
    ['that was not uploaded', async () => {}],
    ['of a colleague', ({ company, upload }) => upload(company.manager)],
    ['of another record', ({ checker, upload }) => upload(checker, { parentId: 'another' })],
  ])('refuses a photo %s', async (_name, prepare) => {
    const dock = await createDock();
    await prepare(dock);
    await expect(dock.submit(dock.checker, { photoPaths: dock.photoPaths })).rejects.toMatchObject({
      code: 'conferences.photoNotUploaded',
    });
  });
});

describe('uploadPhoto', () => {
  test('stores a photo of the largest size once when it is sent twice', async () => {
    const { company, checker, upload } = await createDock();
    const jpegBase64 = '/9j/'.padEnd(1_200_000, 'A');
    await upload(checker, { jpegBase64 });
    await upload(checker, { jpegBase64 });
    expect((await company.list('photos')).map(({ jpeg }) => jpeg.length)).toEqual([900_000]);
  });

  test.each([
    ['conferences.photoTooLarge', '/9j/'.padEnd(1_200_004, 'A')],
    ['conferences.photoNotJpeg', 'iVBORw0KGgo='],
  ])('reports %s', async (code, jpegBase64) => {
    const { checker, upload } = await createDock();
    await expect(upload(checker, { jpegBase64 })).rejects.toMatchObject({ code });
  });

  test.each([
    ['checker', 'serviceRecords'],
    ['fleet', 'conferences'],
    ['dispatcher', 'conferences'],
  ] as const)('refuses the role %s for %s', async (role, parentCollection) => {
    const { company, upload } = await createDock();
    await expect(upload(await company.addUser(role), { parentCollection })).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  test('lets neither a colleague nor another company replace a photo', async () => {
    const { company, checker, upload } = await createDock();
    await upload(checker);
    for (const caller of [company.manager, (await TestCompany.create()).manager])
      await expect(upload(caller)).rejects.toMatchObject({ code: 'common.conflict' });
  });

  test('adds no photo to a stored check', async () => {
    const { checker, upload, submit } = await createDock();
    await submit(checker);
    await expect(upload(checker)).rejects.toMatchObject({ code: 'common.conflict' });
  });
});

describe('deleteOrphanPhotos', () => {
  // The function covers every company, so these photos are dated apart from those of other tests.
  const AT_UPLOAD = { clock: { now: () => new Date('2020-01-01T12:00:00Z') } };

  function runSchedule(scheduleTime: string) {
    const clock = { now: () => new Date(scheduleTime) };
    return deleteOrphanPhotos({ ...createDevDependencies(), clock }).run({ scheduleTime });
  }

  test.each([
    ['2020-01-08T12:00:00Z', 1],
    ['2020-01-08T12:00:01Z', 0],
  ])('at %s leaves %i photos of a check that was never sent', async (scheduleTime, expectedCount) => {
    const { company, checker, upload } = await createDock();
    await upload(checker, {}, AT_UPLOAD);
    await runSchedule(scheduleTime);
    expect(await company.list('photos')).toHaveLength(expectedCount);
  });

  test('keeps only the photos that a stored check lists', async () => {
    const { company, checker, photoPaths, upload, submit } = await createDock();
    await upload(checker, {}, AT_UPLOAD);
    await upload(checker, { id: randomUUID() }, AT_UPLOAD);
    await submit(checker, { photoPaths });
    await runSchedule('2020-01-09T12:00:00Z');
    expect((await company.list('photos')).map(({ id }) => `photos/${id}`)).toEqual(photoPaths);
  });

  test('lets a phone that returns later send the photo again', async () => {
    const { company, checker, photoPaths, upload, submit } = await createDock();
    await upload(checker, {}, AT_UPLOAD);
    await runSchedule('2020-01-09T12:00:00Z');
    await upload(checker);
    await submit(checker, { photoPaths });
    expect(await company.list('conferences')).toMatchObject([{ photoPaths }]);
  });
});
