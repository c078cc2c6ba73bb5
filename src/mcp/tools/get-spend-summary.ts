import { z } from 'zod/v4';

import { toCalendarDate } from '@/domain/dates/calendar-date';
import { listTotals, sumByCurrency } from '@/domain/money/money';
import {
  BREAKDOWN_DIMENSIONS,
  type BreakdownDimension,
  type ChargeSource,
} from '@/domain/spend/cost-report';
import { getLast30DaysRange } from '@/domain/spend/spend-ranges';
import { groupChargesBy } from '@/domain/spend/group-charges';
import { loadSpend, type LoadedSpend } from '@/operations/costs/load-spend';

import { defineTool, READ_ONLY, ToolError } from './define-tool';
import { dateSchema, describeMoney, describeTotals, moneySchema } from './money-schemas';
import { projectReferenceSchema, resolveProject } from './resolve-project';

const MAX_RENEWAL_COUNT = 50;

function getSourceName(source: ChargeSource | undefined, dimension: BreakdownDimension): string {
  if (!source) return '';
  if (dimension === 'project') return source.project.name;
  return dimension === 'service' ? source.service.name : source.service.category;
}

function describeBreakdown(
  { totalsByCurrency, charges, sources }: LoadedSpend,
  dimension: BreakdownDimension,
) {
  return listTotals(totalsByCurrency).flatMap(({ currency }) =>
    groupChargesBy(
      charges.filter((charge) => charge.currency === currency),
      ({ projectServiceId }) => getSourceName(sources.get(projectServiceId), dimension),
    ).map(({ key, totalMinor }) => ({
      name: key,
      ...describeMoney({ amountMinor: totalMinor, currency }),
    })),
  );
}

function describeRenewals({ renewals, sources }: LoadedSpend) {
  return renewals.slice(0, MAX_RENEWAL_COUNT).map((renewal) => ({
    ...describeMoney(renewal),
    date: renewal.date,
    project: getSourceName(sources.get(renewal.projectServiceId), 'project'),
    service: getSourceName(sources.get(renewal.projectServiceId), 'service'),
  }));
}

export const getSpendSummaryTool = defineTool({
  name: 'get_spend_summary',
  title: 'Get a spend summary',
  description:
    'Totals the spend in a date range, by default the last 30 days, with a breakdown and the renewals due in the next 30 days. Totals add logged costs and the estimates of unpaid plan periods, which accrue up to 30 days ahead. Currencies are never converted.',
  annotations: READ_ONLY,
  inputSchema: z
    .strictObject({
      project: projectReferenceSchema
        .optional()
        .describe('A project’s name or ID. Omit it for all projects.'),
      startDate: dateSchema.optional().describe('Inclusive. Defaults to 30 days before endDate.'),
      endDate: dateSchema.optional().describe('Inclusive. Defaults to today.'),
      groupBy: z
        .enum(BREAKDOWN_DIMENSIONS)
        .default('service')
        .describe('What the breakdown lists.'),
    })
    .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
      path: ['endDate'],
      message: 'Cannot be before startDate.',
    }),
  outputSchema: z.object({
    startDate: z.string(),
    endDate: z.string(),
    totals: z.array(moneySchema),
    estimatedTotals: z.array(moneySchema).describe('The part of totals that is an estimate.'),
    breakdown: z.array(moneySchema.extend({ name: z.string() })),
    renewalCount: z.int(),
    renewals: z
      .array(moneySchema.extend({ date: z.string(), project: z.string(), service: z.string() }))
      .describe(`The soonest ${MAX_RENEWAL_COUNT} of renewalCount.`),
  }),
  run: ({ database }, input) =>
    database.read(async (executor) => {
      const today = toCalendarDate(executor.clock.now());
      const end = input.endDate ?? today;
      const start = input.startDate ?? getLast30DaysRange(end).start;
      if (start > end)
        throw new ToolError(`startDate is after today, ${today}. Also pass endDate.`);
      const project = input.project ? await resolveProject(executor, input.project) : null;
      const spend = await loadSpend(executor, {
        projectId: project?.id,
        range: { start, end },
        today,
      });
      return {
        startDate: start,
        endDate: end,
        totals: describeTotals(spend.totalsByCurrency),
        estimatedTotals: describeTotals(
          sumByCurrency(spend.charges.filter(({ isEstimate }) => isEstimate)),
        ),
        breakdown: describeBreakdown(spend, input.groupBy),
        renewalCount: spend.renewals.length,
        renewals: describeRenewals(spend),
      };
    }),
});
