import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from './user-actions';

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
