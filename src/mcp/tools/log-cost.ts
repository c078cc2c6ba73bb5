import { z } from 'zod/v4';

import { createPayment, findPayment } from '@/db/repositories/payments';
import { createPlan, findPlan, listPlans } from '@/db/repositories/plans';
import type { SqlExecutor } from '@/db/sql-executor';
import { toCalendarDate } from '@/domain/dates/calendar-date';
import type { Money } from '@/domain/money/money';
import type { Payment } from '@/domain/records/payment';
import type { Plan } from '@/domain/records/plan';
import { findCurrentOccurrence } from '@/domain/spend/occurrences';
import type { Cryptography } from '@/platform/cryptography/cryptography';
import { hashText } from '@/platform/cryptography/hash';

import { defineTool, ToolError } from './define-tool';
import { costInputSchema, type CostInput } from './log-cost-input';
import { describeMoney, moneySchema } from './money-schemas';
import { filterByReference, resolveProject } from './resolve-project';
import { findOrAttachService } from './resolve-service';

const costSchema = moneySchema.extend({
  id: z.string(),
  kind: z.string(),
  date: z.string(),
  period: z.string().optional(),
  planId: z.string().nullable().optional().describe('The plan whose estimate a payment replaces.'),
});

interface NewCost extends Money {
  id: string;
  projectServiceId: string;
}

/** A retry finds its record by this version 8 UUID, also on another device that has synced. */
async function deriveUuid(cryptography: Cryptography, name: string) {
  const hash = await hashText(cryptography, name);
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** The two IDs differ, because the sync server refuses a batch that holds one ID twice. */
async function deriveCostIds(cryptography: Cryptography, projectServiceId: string, key: string) {
  return {
    planId: await deriveUuid(cryptography, `plan/${projectServiceId}/${key}`),
    paymentId: await deriveUuid(cryptography, `payment/${projectServiceId}/${key}`),
  };
}

function describeCost(record: Plan | Payment): z.input<typeof costSchema> {
  const shared = { id: record.id, ...describeMoney(record) };
  return 'period' in record
    ? { ...shared, kind: 'plan', date: record.startDate, period: record.period }
    : { ...shared, kind: record.kind, date: record.paidOn, planId: record.planId };
}

function assertSameCost(record: Plan | Payment, input: CostInput): void {
  const stored = describeCost(record);
  const isSame =
    record.amountMinor === input.amountMinor &&
    (['kind', 'currency', 'date', 'period'] as const).every(
      (field) => input[field] === undefined || input[field] === stored[field],
    );
  if (isSame) return;
  throw new ToolError(
    `This idempotencyKey already recorded a different cost: ${JSON.stringify(stored)}. Use a new key for a new cost.`,
  );
}

/** Without a plan, a payment would count in addition to the estimate that it should replace. */
async function resolvePaidPlanId(
  executor: SqlExecutor,
  cost: NewCost,
  paidOn: string,
  reference?: string,
) {
  const plans = await listPlans(executor, { projectServiceId: cost.projectServiceId });
  const namedPlans = reference === undefined ? plans : filterByReference(plans, reference);
  const billedPlans = namedPlans.filter((plan) => findCurrentOccurrence(plan, paidOn) !== null);
  if (reference === undefined && billedPlans.length === 0) return null;

  const matches = (billedPlans.length > 0 ? billedPlans : namedPlans).filter(
    ({ currency }) => currency === cost.currency,
  );
  if (matches[0] && matches.length === 1) return matches[0].id;
  const choices = plans.map((plan) => ({ name: plan.name, ...describeCost(plan) }));
  throw new ToolError(
    `A payment must match one plan and its currency. Pass that plan’s ID as plan, or use the kind "purchase" or "usage". The service’s plans: ${JSON.stringify(choices)}`,
  );
}

async function createCost(executor: SqlExecutor, cost: NewCost, input: CostInput) {
  const { kind, endDate, plan, note } = input;
  const date = input.date ?? toCalendarDate(executor.clock.now());
  if (kind === 'plan') {
    return createPlan(executor, {
      ...cost,
      name: plan,
      period: input.period,
      startDate: date,
      endDate,
    });
  }
  const planId = kind === 'payment' ? await resolvePaidPlanId(executor, cost, date, plan) : null;
  return createPayment(executor, { ...cost, kind, planId, paidOn: date, note });
}

export const logCostTool = defineTool({
  name: 'log_cost',
  title: 'Log a cost',
  description:
    'Records a subscription plan, a payment of one, a one-off purchase or a usage charge for a project’s service, and attaches the service if needed. Record a subscription once, as a plan: the app accrues each period itself. Check get_project for an existing plan first.',
  annotations: { readOnlyHint: false, destructiveHint: false, idempotentHint: false },
  inputSchema: costInputSchema,
  outputSchema: z.object({
    project: z.string(),
    service: z.string(),
    cost: costSchema,
    wasAlreadyLogged: z.boolean(),
  }),
  run: ({ database, dependencies: { cryptography } }, input) =>
    database.transaction(async (transaction) => {
      const project = await resolveProject(transaction, input.project);
      const service = await findOrAttachService(transaction, project.id, input.service);
      const key = input.idempotencyKey ?? cryptography.createUuid();
      const { planId, paymentId } = await deriveCostIds(cryptography, service.id, key);
      const cost = {
        id: input.kind === 'plan' ? planId : paymentId,
        projectServiceId: service.id,
        amountMinor: input.amountMinor,
        currency: input.currency,
      };

      const loggedRecord =
        (await findPayment(transaction, paymentId)) ?? (await findPlan(transaction, planId));
      if (loggedRecord) assertSameCost(loggedRecord, input);
      return {
        project: project.name,
        service: service.catalogService.name,
        cost: describeCost(loggedRecord ?? (await createCost(transaction, cost, input))),
        wasAlreadyLogged: loggedRecord !== null,
      };
    }),
});
