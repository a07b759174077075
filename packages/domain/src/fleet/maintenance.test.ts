import { buildRecord } from '../../../../dev/seed/recordBuilders';
import { calculateKmPerLitre, forecastPlan, getPlanStatus, listPlanStates, type MaintenancePlan } from '.';

const TODAY = '2027-03-01';

function buildPlan(overrides: Partial<MaintenancePlan> = {}): MaintenancePlan {
  return buildRecord('maintenancePlans', 'company', {
    everyKm: 10_000,
    lastKm: 50_000,
    lastDate: '2027-01-01',
    ...overrides,
  });
}

test.each([
  [58_999, 'ok'],
  [59_000, 'dueSoon'],
  [59_999, 'dueSoon'],
  [60_000, 'due'],
])('a 10,000 km plan from 50,000 km is, at %i km, %s', (odometerKm, expected) => {
  expect(getPlanStatus(buildPlan(), odometerKm, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-27', 'ok'],
  ['2027-01-28', 'dueSoon'],
  ['2027-01-31', 'due'],
])('a 30-day plan from 1 January is, on %s, %s', (today, expected) => {
  expect(getPlanStatus(buildPlan({ everyKm: null, everyDays: 30 }), 50_000, today)).toBe(expected);
});

test.each([
  [51_000, { unit: 'days', amount: 41 }],
  [60_100, { unit: 'km', amount: -100 }],
])('at %i km, the interval that ends first is %j', (odometerKm, expected) => {
  expect(listPlanStates([buildPlan({ everyDays: 100 })], odometerKm, TODAY)[0].remaining).toEqual(expected);
});

test('readings whose dates are out of order give no forecast', () => {
  const odometerReadings = [
    { date: TODAY, odometerKm: 50_000 },
    { date: '2027-01-01', odometerKm: 50_001 },
  ];
  const plan = buildPlan({ everyKm: 100_000_000 });
  expect(forecastPlan(plan, { odometerKm: 50_001, odometerReadings }, TODAY)).toBeNull();
});

describe('forecastPlan', () => {
  // 200 km a day since February. The first reading is older than the 90-day window.
  const vehicle = {
    odometerKm: 56_000,
    odometerReadings: [
      { date: '2026-06-01', odometerKm: 1_000 },
      { date: '2027-02-09', odometerKm: 52_000 },
      { date: TODAY, odometerKm: 56_000 },
    ],
  };

  test('estimates the date from recent mileage', () => {
    expect(forecastPlan(buildPlan(), vehicle, TODAY)).toEqual({ date: '2027-03-21', isEstimate: true });
  });

  test('uses the interval in days when it ends first', () => {
    expect(forecastPlan(buildPlan({ everyDays: 70 }), vehicle, TODAY)).toEqual({
      date: '2027-03-12',
      isEstimate: false,
    });
  });

  test('never estimates a past date', () => {
    expect(forecastPlan(buildPlan(), vehicle, '2027-04-01')?.date).toBe('2027-04-01');
  });

  test('has no estimate from a single reading', () => {
    expect(
      forecastPlan(buildPlan(), { ...vehicle, odometerReadings: vehicle.odometerReadings.slice(-1) }, TODAY),
    ).toBeNull();
  });
});

describe('calculateKmPerLitre', () => {
  test('leaves out the litres of the first refuelling', () => {
    expect(
      calculateKmPerLitre([
        { odometerKm: 2_000, litres: 150 },
        { odometerKm: 1_600, litres: 250 },
        { odometerKm: 1_000, litres: 90 },
      ]),
    ).toBe(2.5);
  });

  test.each([[[]], [[{ odometerKm: 1_000, litres: 90 }]]])('is null for %j', (refuellings) => {
    expect(calculateKmPerLitre(refuellings)).toBeNull();
  });
});
