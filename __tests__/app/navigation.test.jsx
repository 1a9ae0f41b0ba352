import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { pressButton } from '../helpers/pressButton';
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

test.each([
  ['Welcome', { isSignedIn: false }],
  ['Home', {}],
  ['a deep link', { path: 'cards' }],
])('hides the splash screen at launch on %s', async (_, options) => {
  const hideSplashScreen = jest.fn();

  await renderApp({ ...options, platform: { hideSplashScreen } });

  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
});

test('a link from a stacked screen to a tab mounts no second tab bar', async () => {
  await renderApp({
    server: createInMemoryServer({ notifications: [] }),
    path: 'notifications',
  });

  await pressButton('Find merchants');

  expect(
    screen.getAllByRole('tab', {
      name: 'Merchants',
      includeHiddenElements: true,
    }),
  ).toHaveLength(1);
});
