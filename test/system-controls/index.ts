import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';

import { pressButton } from '../user-actions';

/** Opens the menu whose trigger has `triggerLabel`, and selects an item. */
export async function selectMenuItem(triggerLabel: string | RegExp, itemLabel: string | RegExp) {
  await pressButton(triggerLabel);
  await fireEvent.press(await screen.findByRole('menuitem', { name: itemLabel }));
}

/** Waits for the next native alert, presses one of its buttons, and returns the alert's text. */
export async function pressAlertButton(buttonLabel: string) {
  const showAlert = jest.mocked(Alert.alert);
  await waitFor(() => expect(showAlert).toHaveBeenCalled());
  const [title, message, buttons] = showAlert.mock.lastCall ?? [];
  showAlert.mockClear();
  const button = buttons?.find(({ text }) => text === buttonLabel);
  if (!button) throw new Error(`Alert "${title}" has no button "${buttonLabel}"`);
  await act(async () => button.onPress?.());
  return { title, message };
}

/** Picks `date` (`YYYY-MM-DD`) in the date row that has `label`. */
export async function pickDate(label: string, date: string) {
  if (Platform.OS === 'android') {
    await pressButton(label);
  }
  const picker = await screen.findByTestId(`date-picker-${label}`);
  await fireEvent(picker, 'valueChange', {}, new Date(`${date}T00:30:00`));
}
