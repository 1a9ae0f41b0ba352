import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';
import { signIn, signOut } from '../helpers/session';

test('opens on Home for a signed-in supporter', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('selects a tab when it is pressed', async () => {
  await renderApp();

  await userEvent.press(await screen.findByRole('tab', { name: 'Account' }));

  expect(screen.getByRole('tab', { name: 'Account' })).toBeSelected();
});

test('opens the tab that a deep link names', async () => {
  await renderApp({ path: 'donations' });

  expect(await screen.findByRole('tab', { name: 'Donations' })).toBeSelected();
});

test('opens Home, not the launch link, after the next sign-in', async () => {
  await renderApp({ path: 'donations' });

  await signOut();
  await signIn();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
