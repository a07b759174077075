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

export const photoPathsSchema = z
  .array(z.string().regex(/^photos\/[\w-]{1,128}$/))
  .max(LIMITS.photosPerRecord, 'common.tooManyPhotos');

export const CONFERENCE_STAGES = ['loading', 'delivery'] as const;
export type ConferenceStage = (typeof CONFERENCE_STAGES)[number];

export const conferenceSchema = recordSchema.extend({
  loadId: idSchema,
  loadNumber: countSchema,
  customerName: shortTextSchema,
  stage: z.enum(CONFERENCE_STAGES),
  checkerId: idSchema,
  /** Empty once the checker's personal data is erased. */
  checkerName: shortTextSchema,
  /** Every key that was read, including those in `flaggedKeys`. */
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
export type PhotoParentCollection = Photo['parentCollection'];
