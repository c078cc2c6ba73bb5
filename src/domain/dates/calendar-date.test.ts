import { runInTimeZone } from '../../../test/run-in-time-zone';
import {
  addDays,
  addMonths,
  clampToMonth,
  countDaysBetween,
  isCalendarDate,
  listMonths,
  toCalendarDate,
  toLocalDate,
} from './calendar-date';
import { formatDate, formatDateRange, formatRelativeDate } from './format-date';

test.each([
  ['2028-02-29', true],
  ['2000-02-29', true],
  ['2027-02-29', false],
  ['2100-02-29', false],
  ['2027-13-01', false],
  ['2027-01-00', false],
  ['0027-01-01', false],
  ['2027-1-1', false],
])('isCalendarDate(%s) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test.each([
  ['2027-01-11', -30, '2026-12-12'],
  ['2027-03-13', 2, '2027-03-15'],
  ['2028-02-28', 1, '2028-02-29'],
])('%s plus %d days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-01-31', 2, '2027-03-31'],
  ['2027-01-15', -1, '2026-12-15'],
  ['2028-02-29', 12, '2029-02-28'],
])('%s plus %d months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('counts whole days across a DST transition', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('lists every month that a range touches', () => {
  const range = { start: '2026-12-31', end: '2027-02-01' };

  expect(listMonths(range)).toEqual(['2026-12', '2027-01', '2027-02']);
});

test('clamps a range to the days that it shares with a month', () => {
  const range = { start: '2028-02-10', end: '2028-06-01' };

  expect(clampToMonth(range, '2028-02')).toEqual({ start: '2028-02-10', end: '2028-02-29' });
});

test.each([
  ['2027-01-01', '2027-09-18', 'Jan 1 – Sep 18, 2027'],
  ['2026-12-12', '2027-01-11', 'Dec 12, 2026 – Jan 11, 2027'],
  ['2027-01-01', '2027-01-01', 'Jan 1, 2027'],
])('formats %s through %s as "%s"', (start, end, expected) => {
  expect(formatDateRange({ start, end }, 'en-US')).toBe(expected);
});

test.each([
  ['2027-01-11', 'today'],
  ['2027-01-12', 'tomorrow'],
  ['2027-01-14', 'in 3 days'],
  ['2027-01-08', '3 days ago'],
])('formats %s relative to 2027-01-11 as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
});

describe('March 1 picked at 00:30 in Tokyo', () => {
  const pickedInstant = Date.parse('2027-03-01T00:30:00+09:00');

  test('is stored as March 1', () => {
    expect(runInTimeZone('Asia/Tokyo', () => toCalendarDate(pickedInstant))).toBe('2027-03-01');
  });

  test('is displayed as March 1 in Los Angeles', () => {
    const text = runInTimeZone('America/Los_Angeles', () => formatDate('2027-03-01', 'en-GB'));

    expect(text).toBe('1 Mar 2027');
  });

  test('opens the date picker on March 1 in Los Angeles', () => {
    const pickerDate = runInTimeZone('America/Los_Angeles', () => toLocalDate('2027-03-01'));

    expect(pickerDate.toISOString()).toBe('2027-03-01T20:00:00.000Z');
  });
});
