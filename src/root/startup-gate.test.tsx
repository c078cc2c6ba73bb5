import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { saveWipeRequest } from '@/operations/wipe/wipe-device';
import { deviceControls } from '@/ui/system-controls/device-controls';

import { createTestContext } from '../../test/create-test-context';
import { createTestDependencies, type TestDependencies } from '../../test/create-test-dependencies';
import { createTestStack } from '../../test/create-test-stack';
import { renderApp } from '../../test/render-app';
import { pressButton } from '../../test/user-actions';
import { AppProviders } from './app-providers';

function launchApp(dependencies: TestDependencies) {
  return renderRouter('./app', {
    wrapper: (props) => (
      <AppProviders dependencies={dependencies} controls={deviceControls} {...props} />
    ),
  });
}

test('asks for an update when the database is newer than the app', async () => {
  const dependencies = createTestDependencies();
  await (await dependencies.openSqlDriver()).execute('pragma user_version = 999');
  await launchApp(dependencies);
  expect(await screen.findByText('Update Stacktally')).toBeOnTheScreen();
});

test('opens the database on Try again after a failure', async () => {
  const dependencies = createTestDependencies();
  jest.spyOn(dependencies, 'openSqlDriver').mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp(dependencies);
  await pressButton('Try again');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('finishes an interrupted wipe at launch', async () => {
  const context = await createTestContext();
  await createTestStack(context.database);
  await saveWipeRequest(context.dependencies, { includesCloudCopy: false });
  await renderApp({ context });
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('deletes leftover exports at launch', async () => {
  const { dependencies } = await renderApp();
  expect(dependencies.fileSharing.cleanupCount).toBe(1);
});
