import * as z from 'zod';

import { idSchema, LIMITS } from '../core';
import { photoSchema } from './schemas';

const PHOTO_PATH_PREFIX = 'photos/';

/** The bytes FF D8 FF, with which every JPEG starts. */
const JPEG_BASE64_PREFIX = '/9j/';

const MAX_PHOTO_BASE64_LENGTH = (LIMITS.photoBytes / 3) * 4;

export const uploadPhotoRequestSchema = z.object({
  id: idSchema,
  parentCollection: photoSchema.shape.parentCollection,
  parentId: idSchema,
  jpegBase64: z
    .string()
    .max(MAX_PHOTO_BASE64_LENGTH, 'conferences.photoTooLarge')
    .startsWith(JPEG_BASE64_PREFIX, 'conferences.photoNotJpeg')
    .regex(/^[A-Za-z\d+/]+={0,2}$/, 'conferences.photoNotJpeg'),
});
export type UploadPhotoRequest = z.infer<typeof uploadPhotoRequestSchema>;

export function getPhotoPath(photoId: string): string {
  return PHOTO_PATH_PREFIX + photoId;
}

export function getPhotoId(photoPath: string): string {
  return photoPath.slice(PHOTO_PATH_PREFIX.length);
}

interface PixelSize {
  width: number;
  height: number;
}

/** The size at which a photo is stored. A photo within the limit is not enlarged. */
export function fitPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, LIMITS.photoLongestSidePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
