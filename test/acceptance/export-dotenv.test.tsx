import { waitFor } from '@testing-library/react-native';

import { createTestEnvironment } from '../create-test-environment';
import { renderApp } from '../render-app';
import { pressButton, pressRadio } from '../user-actions';

test('acceptance 11: exporting production writes sorted, correctly quoted lines', async () => {
  const { context, projectId, addValues, listSharedTexts } = await createTestEnvironment({
    PORT: '3000',
    GREETING: 'say "hello"',
    APP_NAME: 'Acme Cloud',
  });
  await addValues({ STRIPE_SECRET_KEY: 'example_123', COLOR: '#ff0000' }, 'payments');
  await renderApp({ context, path: `/projects/${projectId}` });

  await pressButton('Export .env');
  await pressRadio(/^Production/);
  await pressButton('Export production');
  await pressRadio(/^Standard/);
  await pressButton('Export production');

  await waitFor(() =>
    expect(listSharedTexts()).toEqual([
      [
        'APP_NAME="Acme Cloud"',
        'COLOR="#ff0000"',
        'GREETING="say \\"hello\\""',
        'PORT=3000',
        'STRIPE_SECRET_KEY=example_123',
        '',
      ].join('\n'),
    ]),
  );
});
