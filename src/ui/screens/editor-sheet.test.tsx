import { waitFor } from '@testing-library/react-native';

import { createStackContext } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { seedPlan } from '../../../test/seed-costs';
import { pressAlertButton } from '../../../test/system-controls';
import { enterText, pressButton } from '../../../test/user-actions';

test('closes after it deletes its own record, even with unsaved input', async () => {
  const { context, projectServiceId } = await createStackContext();
  const plan = await seedPlan(context.database, projectServiceId);
  const app = await renderApp({ context, path: `/sheets/plan?planId=${plan.id}` });

  await enterText('Name', 'Team');
  await pressButton('Delete plan');
  await pressAlertButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/projects'));
});
