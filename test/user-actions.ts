import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { TestDependencies } from './create-test-dependencies';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressCheckbox(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Replaces the text of the input that has `label`. */
export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: string, isOn: boolean) {
  // Testing Library does not give Android's native switch a role.
  await fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
}

export async function navigateTo(path: string) {
  await act(async () => router.navigate(path));
}

export async function goBack() {
  await act(async () => router.back());
}

export async function leaveAndResumeApp({ appState }: TestDependencies) {
  await act(async () => appState.setStatus('background'));
  await act(async () => appState.setStatus('active'));
}
