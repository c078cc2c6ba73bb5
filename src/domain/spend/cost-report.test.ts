import * as fc from 'fast-check';

import { buildPayment, buildPlan } from '../../../test/spend-fixtures';
import type { ServiceCategory } from '../catalog/catalog';
import { addDays } from '../dates/calendar-date';
import { BREAKDOWN_DIMENSIONS, buildCostReport, type CostReportInput } from './cost-report';
import type { ChargeGroup } from './group-charges';
import { summarizeSpend } from './summarize-spend';

function buildSource(projectId: string, id: string, category: ServiceCategory) {
  const service = { id, name: id, category, iconKey: null, isCustom: false };
  return { project: { id: projectId, name: projectId, logoUri: null }, service };
}

const sources = new Map([
  ['service-1', buildSource('shop', 'vercel', 'cloud')],
  ['service-2', buildSource('blog', 'vercel', 'cloud')],
  ['service-3', buildSource('blog', 'neon', 'database')],
]);

function sumGroups(groups: ChargeGroup[]): number {
  return groups.reduce((sum, group) => sum + group.paidMinor + group.estimatedMinor, 0);
}

test('the chart, each breakdown and the charges sum to the total', async () => {
  const date = fc.nat(700).map((dayCount) => addDays('2026-01-01', dayCount));
  const commonFields = {
    projectServiceId: fc.constantFrom(...sources.keys()),
    amountMinor: fc.nat(1_000_000),
    currency: fc.constantFrom('USD', 'EUR', 'JPY'),
  };
  const plan = fc.record({
    ...commonFields,
    id: fc.constantFrom('plan-1', 'plan-2', 'plan-3', 'plan-4'),
    period: fc.constantFrom('week', 'month', 'quarter', 'year'),
    startDate: date,
    endDate: fc.option(date),
    priceChanges: fc.array(fc.record({ effectiveDate: date, amountMinor: fc.nat(1_000_000) })),
  });
  const payment = fc.record({
    ...commonFields,
    id: fc.uuid(),
    planId: fc.option(fc.constantFrom('plan-1', 'plan-2')),
    paidOn: date,
    kind: fc.constantFrom('payment', 'purchase', 'usage'),
  });
  const spendInput = fc.record({
    plans: fc.uniqueArray(plan, { selector: ({ id }) => id }),
    payments: fc.array(payment, { maxLength: 40 }),
    range: fc
      .tuple(date, fc.nat(500))
      .map(([start, days]) => ({ start, end: addDays(start, days) })),
    today: date,
  });

  const property = fc.property(
    spendInput,
    fc.constantFrom(...BREAKDOWN_DIMENSIONS),
    (input, dimension) => {
      const { charges, totalsByCurrency } = summarizeSpend(input);
      for (const [currency, totalMinor] of Object.entries(totalsByCurrency)) {
        const report = buildCostReport({
          charges,
          sources,
          range: input.range,
          dimension,
          month: null,
          preferredCurrency: currency,
        });

        expect({
          headline: sumGroups(report.totals.filter(({ key }) => key === currency)),
          chart: sumGroups(report.months),
          breakdown: sumGroups(report.breakdown),
          charges: report.charges
            .filter((charge) => charge.currency === currency)
            .reduce((sum, charge) => sum + charge.amountMinor, 0),
        }).toEqual({
          headline: totalMinor,
          chart: totalMinor,
          breakdown: totalMinor,
          charges: totalMinor,
        });
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

describe('a report of January and February', () => {
  const range = { start: '2027-01-01', end: '2027-02-28' };
  const { charges } = summarizeSpend({
    plans: [
      buildPlan(),
      buildPlan({ id: 'plan-2', projectServiceId: 'service-2', amountMinor: 500 }),
      buildPlan({ id: 'plan-3', projectServiceId: 'service-3', currency: 'JPY', period: 'year' }),
    ],
    payments: [buildPayment({ paidOn: '2027-02-03', amountMinor: 2200 })],
    range,
    today: range.end,
  });
  const buildReport = (overrides: Partial<CostReportInput>) =>
    buildCostReport({
      charges,
      sources,
      range,
      dimension: 'service',
      month: null,
      preferredCurrency: null,
      ...overrides,
    });

  test('charts the most frequent currency when the preferred one has no charges', () => {
    expect(buildReport({ preferredCurrency: 'EUR' }).currency).toBe('USD');
  });

  test('groups one service across projects', () => {
    expect(buildReport({}).breakdown).toEqual([
      { key: 'vercel', totalMinor: 5200, paidMinor: 2200, estimatedMinor: 3000 },
    ]);
  });

  test('narrows the totals to the selected month', () => {
    expect(buildReport({ month: '2027-02' }).totals).toEqual([
      { key: 'USD', totalMinor: 2700, paidMinor: 2200, estimatedMinor: 500 },
      { key: 'JPY', totalMinor: 0, paidMinor: 0, estimatedMinor: 0 },
    ]);
  });
});
