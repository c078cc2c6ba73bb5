import { act, fireEvent, screen } from '@testing-library/react-native';

import { listPayments } from '@/db/repositories/payments';
import { attachServices, deleteProjectService } from '@/db/repositories/project-services';
import { importBill } from '@/operations/bills/import-bill';

import { buildFocusCsv, buildSheet, parseValidBill } from '../../../test/bill-fixtures';
import { findTotal, waitForEditorToClose } from '../../../test/cost-screens';
import type { TestContext } from '../../../test/create-test-context';
import { createStackContext } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { seedPlan } from '../../../test/seed-costs';
import { selectMenuItem } from '../../../test/system-controls';
import { pressButton, pressRadio } from '../../../test/user-actions';

const DECEMBER_BILL = buildSheet('2026-12-31,62.00');

async function chooseFile({ dependencies }: TestContext, text: string) {
  dependencies.filePicker.document = { name: 'bill.csv', bytes: new TextEncoder().encode(text) };
  await pressButton(/^Choose (a CSV|another) file/);
}

async function openImportSheet() {
  const costs = await createStackContext();
  const path = `/projects/service/${costs.projectServiceId}`;
  const { database } = await renderApp({ context: costs.context, path });
  await pressButton(/Import a bill/);
  return { ...costs, database };
}

test('imports a bill from Service Detail', async () => {
  const { context, database, projectServiceId } = await openImportSheet();

  await chooseFile(context, DECEMBER_BILL);
  await screen.findByRole('checkbox', { name: /December 2026/, checked: true });
  await pressButton('Import');
  await waitForEditorToClose();

  expect(await listPayments(database)).toMatchObject([{ projectServiceId, amountMinor: 6200 }]);
});

test('asks for the service and the plan when opened from Costs', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId, { amountMinor: 5000, startDate: '2026-12-15' });
  await renderApp({ context, path: '/costs' });
  await selectMenuItem('Add cost', 'Import a bill');
  await chooseFile(context, DECEMBER_BILL);

  await pressButton('Service: Choose');
  await pressRadio(/Vercel/);
  await screen.findByText('Is this a plan’s payment?');
  await pressButton('Import');
  expect(await screen.findByText('Choose an answer.')).toBeOnTheScreen();
  await pressRadio(/Yes, Pro/);
  await pressButton('Import');

  expect(await findTotal('$62.00')).toBeOnTheScreen();
});

test("preselects the only service of the bill's provider", async () => {
  const { context, database, projectId } = await createStackContext();
  await attachServices(database, projectId, ['digitalocean']);
  await renderApp({ context, path: '/sheets/import-bill' });

  await chooseFile(context, 'start,USD\n2026-12-01,$5.00');

  expect(await screen.findByRole('button', { name: 'Service: DigitalOcean' })).toBeOnTheScreen();
});

test('shows a month below zero as skipped', async () => {
  const { context } = await openImportSheet();

  await chooseFile(context, buildSheet('2026-12-31,-5.00'));

  expect(await screen.findByText('Skipped: credits exceed charges')).toBeOnTheScreen();
});

test('replaces a higher saved month only once it is selected', async () => {
  const { context, database, projectServiceId } = await openImportSheet();
  const bill = parseValidBill(DECEMBER_BILL);
  await act(() => importBill(database, { bill, projectServiceId, planId: null }));
  await chooseFile(context, buildSheet('2026-12-31,40.00'));

  const name = /Less than the \$62.00 you imported before/;
  await fireEvent.press(await screen.findByRole('checkbox', { name, checked: false }));
  await pressButton('Import');
  await waitForEditorToClose();

  expect(await listPayments(database)).toMatchObject([{ amountMinor: 4000 }]);
});

test('lets the user correct an assumed currency', async () => {
  const { context } = await openImportSheet();
  await chooseFile(context, DECEMBER_BILL);

  await pressButton('Currency: USD');
  await pressRadio(/AUD/);

  expect(await screen.findByRole('checkbox', { name: /A\$62.00/ })).toBeOnTheScreen();
});

test('returns to the first step when a read is cancelled', async () => {
  const { context } = await openImportSheet();
  await chooseFile(context, buildFocusCsv(5000));
  await screen.findByRole('progressbar', { name: 'Reading the file' });

  await pressButton('Cancel');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
});

test('names the row of an ambiguous date', async () => {
  const { context } = await openImportSheet();

  await chooseFile(context, buildSheet('03/04/2027,5'));

  expect(await screen.findByText(/^Row 2: “03\/04\/2027” is ambiguous/)).toBeOnTheScreen();
});

test('refuses a file above 25 MB', async () => {
  const { context } = await openImportSheet();

  await chooseFile(context, ' '.repeat(25 * 1024 * 1024 + 1));

  expect(await screen.findByText(/“bill.csv” is 26 MB, and the limit is 25 MB/)).toBeOnTheScreen();
});

test('reports a file that the picker cannot open', async () => {
  const { context } = await openImportSheet();
  jest.spyOn(context.dependencies.filePicker, 'pickDocument').mockRejectedValue(new Error('EIO'));

  await pressButton('Choose a CSV file');

  expect(await screen.findByText('The file couldn’t be opened. Try again.')).toBeOnTheScreen();
});

test('says that the service is gone when it is deleted', async () => {
  const { database, projectServiceId } = await openImportSheet();
  await screen.findByRole('button', { name: 'Choose a CSV file' });

  await act(() => deleteProjectService(database, projectServiceId));

  // Service Detail, behind the sheet, says the same.
  expect(await screen.findAllByText('This service is gone')).not.toHaveLength(0);
  expect(screen.queryByRole('button', { name: 'Choose a CSV file' })).toBeNull();
});
