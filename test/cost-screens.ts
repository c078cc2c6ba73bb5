import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from './create-test-context';
import { createTestStack } from './create-test-stack';
import { enterText, pressButton } from './user-actions';

/** Creates a device that has the project "Acme" with the service Vercel. */
export async function createCostsContext() {
  const context = await createTestContext();
  return { context, database: context.database, ...(await createTestStack(context.database)) };
}

export async function typeAmount(text: string) {
  await enterText('Amount', text);
}

export async function waitForEditorToClose() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close' })).toBeNull());
}

export async function saveEditor() {
  await pressButton('Save');
  await waitForEditorToClose();
}

export function findTotal(amountText: string) {
  return screen.findByLabelText(`Total: ${amountText}`);
}
