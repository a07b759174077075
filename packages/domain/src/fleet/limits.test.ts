import { buildServiceRequest, buildVehicleInput } from '../../../../test/support/fleetInputs';
import { addCalendarDays, LIMITS } from '../core';
import {
  createPlanInputSchema,
  createServiceInputSchema,
  logServiceRequestSchema,
  vehicleInputSchema,
} from '.';

const TODAY = '2027-01-11';
const PLAN = { type: 'tyres', everyKm: null, everyDays: 90, lastKm: 0, lastDate: TODAY };

const parsePlan = (fields: object) => createPlanInputSchema(50_000, TODAY).safeParse({ ...PLAN, ...fields });
const parseService = (dayOffset: number) =>
  createServiceInputSchema(TODAY).safeParse(buildServiceRequest({ date: addCalendarDays(TODAY, dayOffset) }));
const parsePhotos = (length: number) =>
  logServiceRequestSchema.safeParse(
    buildServiceRequest({
      vehicleId: 'vehicle',
      photoPaths: Array.from({ length }, (_, index) => `photos/${index}`),
    }),
  );

test.each([
  [
    'axles',
    12,
    'fleet.invalidAxleCount',
    (axleCount) => vehicleInputSchema.safeParse(buildVehicleInput({ axleCount })),
  ],
  [
    'an odometer',
    LIMITS.quantity,
    'common.quantityTooLarge',
    (odometerKm) => vehicleInputSchema.safeParse(buildVehicleInput({ odometerKm })),
  ],
  ['a plan’s days', 3_650, 'common.tooManyDays', (everyDays) => parsePlan({ everyDays })],
  ['a plan’s last km', 50_000, 'fleet.lastKmAboveOdometer', (lastKm) => parsePlan({ lastKm })],
  [
    'a plan’s last date, in days from today,',
    0,
    'fleet.futureDate',
    (dayOffset) => parsePlan({ lastDate: addCalendarDays(TODAY, dayOffset) }),
  ],
  ['a service’s date, in days from today,', 0, 'fleet.futureDate', parseService],
  ['a service’s photos', LIMITS.photosPerRecord, 'common.tooManyPhotos', parsePhotos],
])('the limit on %s is %d', (_name, limit, errorCode, parse) => {
  expect(parse(limit).success).toBe(true);
  expect(parse(limit + 1).error.issues).toMatchObject([{ message: errorCode }]);
});
