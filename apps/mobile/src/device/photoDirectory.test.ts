import { files } from '../../../../test/fakes/device/fakeFileSystem';
import { openPhotoDirectory } from './photoDirectory';

jest.mock('expo-file-system', () => jest.requireActual('../../../../test/fakes/device/fakeFileSystem'));

beforeEach(() => files.clear());

test('a durable photo is stored as bytes under the document directory of its user', async () => {
  await openPhotoDirectory('ana', 'durable').write('photo', '/9j/');
  expect([...files]).toEqual([['file:///document/photos/ana/photo.jpg', Buffer.from([0xff, 0xd8, 0xff])]]);
});

test('a cached photo is listed and read back', async () => {
  const directory = openPhotoDirectory('ana', 'cache');
  await directory.write('photo', '/9j/');
  expect(
    await Promise.all([directory.listIds(), directory.readBase64('photo'), directory.findUri('photo')]),
  ).toEqual([['photo'], '/9j/', 'file:///cache/photos/ana/photo.jpg']);
});

test("another user's directory is empty", async () => {
  await openPhotoDirectory('ana', 'durable').write('photo', '/9j/');
  const directory = openPhotoDirectory('bruno', 'durable');
  await directory.delete('photo');
  expect([await directory.listIds(), await directory.readBase64('photo'), files.size]).toEqual([[], null, 1]);
});
