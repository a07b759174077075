import * as z from 'zod';

import { photoPathsSchema } from '../conferences/schemas';
import {
  calendarDateSchema,
  centsSchema,
  countSchema,
  dayCountSchema,
  idSchema,
  instantSchema,
  nameSchema,
  normalizeIdentifier,
  normalizePlate,
  noteSchema,
  quantitySchema,
  recordSchema,
  shortTextSchema,
} from '../core';

export const VEHICLE_KINDS = ['truck', 'lightTruck', 'tractor', 'van', 'utility', 'trailer'] as const;
export const BODY_TYPES = ['none', 'open', 'closed', 'bulk', 'container', 'curtain'] as const;
export const SERVICE_TYPES = [
  'oilChange',
  'tyres',
  'brakes',
  'inspection',
  'tachograph',
  'repair',
  'refuelling',
  'other',
] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const vehicleSchema = recordSchema.extend({
  /** As it appears on the vehicle, in either format. */
  plate: nameSchema
    .overwrite(normalizeIdentifier)
    .refine((plate) => normalizePlate(plate) !== null, 'common.invalidPlate'),
  /** The Mercosul form of `plate`, reserved in `plateReservations`. */
  plateKey: nameSchema,
  model: nameSchema,
  owned: z.boolean(),
  kind: z.enum(VEHICLE_KINDS),
  bodyType: z.enum(BODY_TYPES),
  capacityKg: quantitySchema.nullable(),
  tareKg: quantitySchema.nullable(),
  axleCount: countSchema.nullable(),
  /** The state in which the vehicle is licensed, or `''`. */
  licenseState: shortTextSchema,
  odometerKm: countSchema,
  /** Recent readings, oldest first. */
  odometerReadings: z.array(z.object({ date: calendarDateSchema, odometerKm: countSchema })).max(30),
  archived: z.boolean(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** Its `id` is `<companyId>_<plateKey>`. `vehicleId` is `null` once the plate is free again. */
export const plateReservationSchema = recordSchema.extend({ vehicleId: idSchema.nullable() });

export const maintenancePlanSchema = recordSchema.extend({
  vehicleId: idSchema,
  type: z.enum(SERVICE_TYPES),
  everyKm: countSchema.min(1, 'common.notPositive').nullable(),
  everyDays: dayCountSchema.min(1, 'common.notPositive').nullable(),
  lastKm: countSchema,
  lastDate: calendarDateSchema,
});
export type MaintenancePlan = z.infer<typeof maintenancePlanSchema>;

export const serviceRecordSchema = recordSchema.extend({
  vehicleId: idSchema,
  authorId: idSchema,
  date: calendarDateSchema,
  odometerKm: countSchema,
  type: z.enum(SERVICE_TYPES),
  costCents: centsSchema,
  litres: quantitySchema.nullable(),
  supplierName: shortTextSchema,
  note: noteSchema,
  photoPaths: photoPathsSchema,
  payableId: idSchema.nullable(),
  voidedAt: instantSchema.nullable(),
  /** The plans that the service reset, as they were before it, so that voiding it can restore them. */
  planBaselines: z.array(z.object({ planId: idSchema, lastKm: countSchema, lastDate: calendarDateSchema })),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
