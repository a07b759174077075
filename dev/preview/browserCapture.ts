import { fitPhotoSize } from '@eixo/domain';

import { createFakeCapture } from '../../test/fakes/device/fakeCapture';

const JPEG_QUALITY = 0.7;

let pickedPhoto: Blob | null = null;

/** Sets what the camera photographs. With `null`, it photographs a drawing of boxes. */
export function pickPhoto(photo: Blob | null): void {
  pickedPhoto = photo;
}

function createCanvas(size: { width: number; height: number }): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), size).getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context.');
  return context;
}

function drawBoxes(): HTMLCanvasElement {
  const context = createCanvas({ width: 1800, height: 2400 });
  const fillRectangle = (color: string, ...rectangle: [number, number, number, number]): void => {
    context.fillStyle = color;
    context.fillRect(...rectangle);
  };
  fillRectangle('#AEB6C0', 0, 0, 1800, 2400);
  fillRectangle('#6F7782', 0, 1700, 1800, 700);
  fillRectangle('#7A5A36', 140, 1860, 1520, 110);
  for (const [left, top] of [
    [200, 1240],
    [910, 1240],
    [300 + Math.random() * 500, 610],
  ] as const) {
    fillRectangle('#C99A62', left, top, 690, 620);
    fillRectangle('#E8D3AE', left + 295, top, 100, 240);
    fillRectangle('#FFFFFF', left + 50, top + 410, 240, 150);
  }
  return context.canvas;
}

async function takePhoto(): Promise<string> {
  const image = await createImageBitmap(pickedPhoto ?? drawBoxes());
  const size = fitPhotoSize(image);
  const context = createCanvas(size);
  context.drawImage(image, 0, 0, size.width, size.height);
  return context.canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace(/^.*,/, '');
}

export const browserCapture = createFakeCapture(takePhoto);
