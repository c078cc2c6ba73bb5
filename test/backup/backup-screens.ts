import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressCheckbox } from '../user-actions';

export async function readRecoveryCode(): Promise<string> {
  await screen.findByText('Your recovery code');
  return screen
    .getAllByText(/^[0-9A-F]{4}$/)
    .map(({ children }) => children.join(''))
    .join('-');
}

export async function saveBackupFile(): Promise<void> {
  await pressCheckbox(/stored my recovery code/);
  await pressButton('Save backup file');
}

/** Picks the fake picker's document and submits `recoveryCode`. */
export async function submitRecoveryCode(recoveryCode: string): Promise<void> {
  await pressButton('Choose file');
  await enterText('Recovery code', recoveryCode);
  await pressButton('Open backup');
}
