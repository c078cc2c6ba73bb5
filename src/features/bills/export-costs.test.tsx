import { findTotal } from '../../../test/cost-screens';
import { createStackContext } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { seedPayment } from '../../../test/seed-costs';
import { selectMenuItem } from '../../../test/system-controls';
import { pressButton } from '../../../test/user-actions';

test('exports the charges of the current range and currency', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPayment(database, projectServiceId, { note: 'In range' });
  await seedPayment(database, projectServiceId, { paidOn: '2026-06-01' });
  await seedPayment(database, projectServiceId, { currency: 'EUR' });
  await renderApp({ context, path: '/costs' });
  await selectMenuItem(/^Currency:/, 'USD');
  await findTotal('$7.00');

  await pressButton('Export costs');

  const [file] = context.dependencies.fileSharing.sharedFiles;
  expect(file?.name).toBe('stacktally-costs-2026-12-12-to-2027-01-11.csv');
  expect(new TextDecoder().decode(file?.bytes).trim().split('\r\n').slice(1)).toEqual([
    '2027-01-02,Acme,Vercel,Cloud,,payment,7.00,USD,In range',
  ]);
});
