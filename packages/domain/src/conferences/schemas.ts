import * as z from 'zod';

import {
  countSchema,
  idSchema,
  instantSchema,
  LIMITS,
  noteSchema,
  recordSchema,
  shortTextSchema,
} from '../core';

export const photoPathsSchema = z.array(z.string()).max(LIMITS.photosPerRecord, 'common.tooManyPhotos');

export const conferenceSchema = recordSchema.extend({
  loadId: idSchema,
  loadNumber: countSchema,
  customerName: shortTextSchema,
  stage: z.enum(['loading', 'delivery']),
  checkerId: idSchema,
  /** Empty once the checker's personal data is erased. */
  checkerName: shortTextSchema,
  scannedKeys: z.array(shortTextSchema),
  flaggedKeys: z.array(shortTextSchema),
  unscannedKeys: z.array(shortTextSchema),
  volumesExpected: countSchema,
  volumesCounted: countSchema,
  result: z.enum(['ok', 'discrepancy']),
  note: noteSchema,
  receiverName: shortTextSchema,
  photoPaths: photoPathsSchema,
  checkedAt: instantSchema,
});
export type Conference = z.infer<typeof conferenceSchema>;

export const photoSchema = recordSchema.extend({
  authorId: idSchema,
  parentCollection: z.enum(['conferences', 'serviceRecords']),
  parentId: idSchema,
  jpeg: z.custom<Uint8Array>(),
});
export type Photo = z.infer<typeof photoSchema>;
