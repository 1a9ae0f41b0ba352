import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from './pressButton';

export const CALLBACK_URL =
  'https://api.nearkind.test/auth/callback?code=code-1';

export const openTab = async name =>
  userEvent.press(await screen.findByRole('tab', { name }));

export const signIn = async () => {
  await pressButton('Sign in');
  fireEvent(screen.getByTestId('web-view'), 'navigate', CALLBACK_URL);
};

export const signOut = async () => {
  await openTab('Account');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign up' });
};
