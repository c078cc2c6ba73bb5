import { screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { enterText, pressButton } from '../user-actions';

test('acceptance 1: a fresh install shows the empty state with Template and Blank', async () => {
  await renderApp();

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Template' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Blank' })).toBeOnTheScreen();
});

test('acceptance 2: a SaaS Starter project opens with its services attached', async () => {
  await renderApp();

  await pressButton('Template');
  expect(await screen.findByRole('radio', { name: 'SaaS Starter' })).toBeChecked();
  await enterText('Name', 'Invoicely');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Invoicely' })).toBeOnTheScreen();
  for (const name of ['Next.js', 'Vercel', 'PostgreSQL', 'Clerk', 'Stripe', 'Resend', 'Sentry']) {
    expect(screen.getByRole('button', { name: new RegExp(`^${name}`) })).toBeOnTheScreen();
  }
});
