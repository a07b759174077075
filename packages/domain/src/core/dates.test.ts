import { addCalendarDays, addCalendarMonths, countDaysBetween, getBusinessDate, getWallClock } from './dates';

test.each([
  ['2027-01-12T02:59:59Z', 'America/Sao_Paulo', '2027-01-11'],
  ['2027-01-12T03:00:00Z', 'America/Sao_Paulo', '2027-01-12'],
  ['2027-01-12T03:30:00Z', 'America/Manaus', '2027-01-11'],
])('the business date of %s in %s is %s', (instant, timeZone, expected) => {
  expect(getBusinessDate(new Date(instant), timeZone)).toBe(expected);
});

test('the hour after midnight is 00', () => {
  expect(getWallClock('2027-01-12T03:05:00Z', 'America/Sao_Paulo').time).toBe('00:05');
});

test('addCalendarDays crosses a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('addCalendarMonths stops at the end of a shorter month', () => {
  expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('countDaysBetween is negative for an earlier end date', () => {
  expect(countDaysBetween('2027-01-11', '2026-12-31')).toBe(-11);
});
