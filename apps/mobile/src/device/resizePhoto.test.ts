import { ImageManipulator } from 'expo-image-manipulator';

import { files } from '../../../../test/fakes/device/fakeFileSystem';
import { resizePhoto } from './resizePhoto';

jest.mock('expo-file-system', () => jest.requireActual('../../../../test/fakes/device/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

let openContextCount = 0;
let maxOpenContextCount = 0;

/** A picture file holds its size as JSON. A saved file holds its size and quality, padded to `bytesPerQuality`. */
ImageManipulator.manipulate = (uri: string) => {
  const { bytesPerQuality, ...pictureSize } = JSON.parse(String(files.get(uri)));
  let size = pictureSize;
  maxOpenContextCount = Math.max(maxOpenContextCount, ++openContextCount);
  const context = {
    release: () => openContextCount--,
    resize(nextSize: object) {
      size = nextSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release: () => undefined,
      async saveAsync({ compress }) {
        files.set(
          `${uri}.saved`,
          Buffer.from(JSON.stringify({ ...size, compress }).padEnd(bytesPerQuality * compress)),
        );
        return { uri: `${uri}.saved` };
      },
    }),
  };
  return context;
};

async function resizePicture(width: number, height: number, bytesPerQuality = 0) {
  const uri = `file:///cache/${width}x${height}.jpg`;
  files.set(uri, Buffer.from(JSON.stringify({ width, height, bytesPerQuality })));
  return JSON.parse(String(Buffer.from(await resizePhoto(uri), 'base64')));
}

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [1601, 900, 1600, 899],
  [640, 480, 640, 480],
])('a picture of %i by %i is saved at %i by %i', async (width, height, expectedWidth, expectedHeight) => {
  expect(await resizePicture(width, height)).toMatchObject({ width: expectedWidth, height: expectedHeight });
});

test('the quality is lowered until the file is within 900 kB', async () => {
  expect(await resizePicture(4032, 3024, 2_000_000)).toMatchObject({ compress: 0.3 });
});

test('a picture that no quality fits is refused and leaves no file', async () => {
  await expect(resizePicture(4032, 3024, 9_000_000)).rejects.toMatchObject({
    code: 'conferences.photoTooLarge',
  });
  expect(files.size).toBe(0);
});

test('pictures are decoded one at a time', async () => {
  await Promise.all([resizePicture(4000, 3000), resizePicture(4001, 3000), resizePicture(4002, 3000)]);
  expect([maxOpenContextCount, openContextCount]).toEqual([1, 0]);
});
