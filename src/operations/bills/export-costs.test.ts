import Papa from 'papaparse';

import { createTestContext, type TestContext } from '../../../test/create-test-context';
import { createStackContext, createTestStack } from '../../../test/create-test-stack';
import { seedPayment, seedPlan } from '../../../test/seed-costs';
import { loadSpend } from '../costs/load-spend';
import { exportCosts } from './export-costs';

const range = { start: '2026-12-12', end: '2027-01-11' };

async function exportText({ database, dependencies: { fileSharing } }: TestContext) {
  const spend = await loadSpend(database, { range, today: range.end });
  await exportCosts(fileSharing, { charges: spend.charges, details: spend, range });
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(fileSharing.sharedFiles[0]?.bytes);
}

async function exportCells(projectName: string, note: string) {
  const context = await createTestContext();
  const { projectServiceId } = await createTestStack(context.database, projectName);
  await seedPayment(context.database, projectServiceId, { note });
  return Papa.parse<Record<string, string>>(await exportText(context), { header: true }).data[0];
}

test('writes estimates and payments, oldest first, after a BOM', async () => {
  const { context, projectServiceId } = await createStackContext();
  await seedPlan(context.database, projectServiceId);
  await seedPayment(context.database, projectServiceId, {
    kind: 'purchase',
    currency: 'JPY',
    note: 'Domain, "café"',
  });

  expect((await exportText(context)).split('\r\n')).toEqual([
    '\ufeffDate,Project,Service,Category,Plan,Kind,Amount,Currency,Note',
    '2026-12-12,Acme,Vercel,Cloud,Pro,estimate,20.00,USD,',
    '2027-01-02,Acme,Vercel,Cloud,,purchase,700,JPY,"Domain, ""café"""',
    '',
  ]);
});

test.each(['=1+1', '+1', '-1', '@name', '=1+1\nsecond line'])(
  'keeps the note %j as text',
  async (note) => {
    expect((await exportCells('Acme', note))?.Note).toBe(`'${note}`);
  },
);

test('keeps a project name as text', async () => {
  expect((await exportCells('=Acme', ''))?.Project).toBe("'=Acme");
});

test('rejects a range without charges', async () => {
  await expect(exportText(await createTestContext())).rejects.toThrow('No charges to export');
});
