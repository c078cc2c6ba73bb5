import { hex } from '@scure/base';

import { createConnection } from '@/db/repositories/connections';
import { createEnvGroup } from '@/db/repositories/env-groups';
import { createEnvironment } from '@/db/repositories/environments';
import { createInstances } from '@/db/repositories/instances';
import { createPayments } from '@/db/repositories/payments';
import { createPlan } from '@/db/repositories/plans';
import { attachServices } from '@/db/repositories/project-services';
import { insertProject } from '@/db/repositories/projects';
import { updateSettings } from '@/db/repositories/settings';
import { createVariables } from '@/db/repositories/variables';
import { addDays, addMonths, toCalendarDate } from '@/domain/dates/calendar-date';
import type { PaymentInput } from '@/domain/records/payment';
import { createCredential } from '@/operations/credentials/save-credential';
import type { OperationContext } from '@/operations/operation-context';

import type { FakeBilling } from '../fakes/fake-billing';
import { invoicely } from './invoicely';
import type { SampleEnvironment, SampleProject } from './sample-project';
import { portfolio, recipeBot, transitApi } from './side-projects';

/** Record IDs by the catalog ID or the name that the sample uses. */
type IdsByName = Map<string, string>;

/** Occurrences younger than this stay estimates. */
const UNPAID_DAY_COUNT = 20;

export async function loadSampleData(context: OperationContext, billing: FakeBilling) {
  billing.setEntitlement('pro');
  await updateSettings(context.database, { entitlement: 'pro' });
  for (const sample of [invoicely, transitApi, recipeBot, portfolio]) {
    await saveProject(context, sample);
  }
}

function getId(ids: IdsByName, name: string): string {
  const id = ids.get(name);
  if (id === undefined) throw new Error(`The sample data refers to "${name}" before defining it`);
  return id;
}

async function saveProject(context: OperationContext, sample: SampleProject): Promise<void> {
  const { database, dependencies } = context;
  const today = toCalendarDate(dependencies.clock.now());
  const { id: projectId } = await insertProject(database, sample.project);
  const services = await attachServices(database, projectId, sample.services);
  const ids: IdsByName = new Map(
    services.map(({ catalogServiceId, id }) => [catalogServiceId, id]),
  );

  for (const { name, service, tags, expiresInDays } of sample.credentials) {
    const { id } = await createCredential(context, {
      name,
      tags,
      projectId,
      projectServiceId: getId(ids, service),
      expiresAt: expiresInDays === undefined ? null : addDays(today, expiresInDays),
      value: `sample_${hex.encode(dependencies.cryptography.getRandomBytes(14))}`,
    });
    ids.set(name, id);
  }
  for (const [name, environment] of Object.entries(sample.environments)) {
    const { id: environmentId } = await createEnvironment(database, { projectId, name });
    await saveEnvironment(context, environmentId, environment, ids);
  }
  await saveCosts(context, sample, ids, today);
}

async function saveEnvironment(
  { database }: OperationContext,
  environmentId: string,
  { groups = {}, instances = [], connections = [] }: SampleEnvironment,
  ids: IdsByName,
): Promise<void> {
  for (const [name, variables] of Object.entries(groups)) {
    const { id: envGroupId } = await createEnvGroup(database, { environmentId, name });
    await createVariables(
      database,
      variables.map(({ key, value, credential, service }) => ({
        envGroupId,
        key,
        value,
        credentialId: credential ? getId(ids, credential) : null,
        projectServiceId: service ? getId(ids, service) : null,
      })),
    );
  }
  const savedInstances = await createInstances(
    database,
    instances.map(({ name, region, service }) => ({
      environmentId,
      name,
      region,
      projectServiceId: getId(ids, service),
    })),
  );
  const instanceIds = new Map(savedInstances.map(({ name, id }) => [name, id]));
  for (const { from, to, label } of connections) {
    await createConnection(database, {
      fromInstanceId: getId(instanceIds, from),
      toInstanceId: getId(instanceIds, to),
      label,
    });
  }
}

async function saveCosts(
  { database }: OperationContext,
  { currency, plans, usageBills }: SampleProject,
  ids: IdsByName,
  today: string,
): Promise<void> {
  const payments: PaymentInput[] = [];
  const lastPaidDate = addDays(today, -UNPAID_DAY_COUNT);

  for (const { service, name, amountMinor, period, ageInDays } of plans) {
    const startDate = addDays(today, -ageInDays);
    const charge = { projectServiceId: getId(ids, service), amountMinor, currency };
    const { id: planId } = await createPlan(database, { ...charge, name, period, startDate });
    const monthStep = period === 'year' ? 12 : 1;
    for (let month = 0; addMonths(startDate, month) <= lastPaidDate; month += monthStep) {
      payments.push({ ...charge, planId, paidOn: addMonths(startDate, month), kind: 'payment' });
    }
  }
  for (const [service, amounts] of Object.entries(usageBills)) {
    const projectServiceId = getId(ids, service);
    for (const [monthIndex, amountMinor] of amounts.entries()) {
      const paidOn = addMonths(addDays(today, -6), -monthIndex);
      payments.push({ projectServiceId, amountMinor, currency, paidOn, kind: 'usage' });
    }
  }
  await createPayments(database, payments);
}
