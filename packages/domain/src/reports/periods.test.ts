import { getPresetPeriod, listElapsedDates, reportPeriodSchema, splitPeriodByMonth } from '.';

test.each([
  ['month', '2028-02-01'],
  ['halfYear', '2027-09-01'],
  ['year', '2027-03-01'],
] as const)('the %s preset ends with the current month', (preset, startDate) => {
  expect(getPresetPeriod(preset, '2028-02-10')).toEqual({ startDate, endDate: '2028-02-29' });
});

test('the first and last months are cut to the period', () => {
  expect(splitPeriodByMonth({ startDate: '2026-12-31', endDate: '2027-02-03' })).toEqual([
    { startDate: '2026-12-31', endDate: '2026-12-31' },
    { startDate: '2027-01-01', endDate: '2027-01-31' },
    { startDate: '2027-02-01', endDate: '2027-02-03' },
  ]);
});

test.each([
  ['2027-01-02', ['2027-01-01', '2027-01-02']],
  ['2026-12-31', []],
])('the elapsed dates of January on %s are %j', (today, expected) => {
  expect(listElapsedDates({ startDate: '2027-01-01', endDate: '2027-01-31' }, today)).toEqual(expected);
});

test.each([
  ['2026-12-31', 'reports.endBeforeStart'],
  ['2032-01-01', 'reports.periodTooLong'],
])('a period from 2027-01-01 to %s is refused with %s', (endDate, message) => {
  expect(reportPeriodSchema.safeParse({ startDate: '2027-01-01', endDate }).error.issues).toMatchObject([
    { message },
  ]);
});
