import * as fc from 'fast-check';
import { RRule } from 'rrule';

import { addDays, splitDate, toUtcMidnight } from '../dates/calendar-date';
import type { PlanPeriod } from '../records/plan';
import { listOccurrences } from './occurrences';

const dateArbitrary = fc.integer({ min: 0, max: 2000 }).map((days) => addDays('2023-12-01', days));

/** RFC 5545 skips a missing day, so clamping is written as "the last of days 28 to `day`". */
function createRule(period: PlanPeriod, startDate: string): RRule {
  const dtstart = new Date(toUtcMidnight(startDate));
  if (period === 'week') return new RRule({ freq: RRule.WEEKLY, dtstart });
  const { day } = splitDate(startDate);
  return new RRule({
    freq: RRule.MONTHLY,
    interval: { month: 1, quarter: 3, year: 12 }[period],
    dtstart,
    bymonthday: [Math.min(day, 28), Math.min(day, 29), Math.min(day, 30), day],
    bysetpos: -1,
  });
}

test('listOccurrences agrees with rrule', async () => {
  const property = fc.property(
    fc.constantFrom('week', 'month', 'quarter', 'year'),
    fc.oneof(dateArbitrary, fc.constantFrom('2024-01-31', '2024-02-29', '2023-11-30')),
    dateArbitrary,
    fc.nat(800),
    (period, startDate, start, dayCount) => {
      const end = addDays(start, dayCount);
      const expectedDates = createRule(period, startDate)
        .between(new Date(toUtcMidnight(start)), new Date(toUtcMidnight(end)), true)
        .map((date) => date.toISOString().slice(0, 10));

      expect(listOccurrences({ period, startDate }, { start, end })).toEqual(expectedDates);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
