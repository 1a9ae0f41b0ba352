import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildCard } from '../../dev/in-memory-server/cards';
import { buildProfile } from '../../dev/in-memory-server/profile';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';

const renderAccount = state =>
  renderApp({ server: createInMemoryServer(state), path: 'account' });

const typeDeletionConfirmation = async text => {
  await pressButton('Delete account');
  await userEvent.type(screen.getByLabelText('Type DELETE to confirm'), text);
};

const getDeletionButton = () => screen.getByLabelText('Delete account');

test('shows the name, email and postal code', async () => {
  await renderAccount();

  expect(await screen.findByText('Maya Okafor')).toBeVisible();
  expect(screen.getByText('maya@example.com')).toBeVisible();
  expect(screen.getByText('10001 · New York')).toBeVisible();
});

test('counts the expired cards on the Cards row', async () => {
  await renderAccount({
    cards: [buildCard(), buildCard({ id: '2', status: 'expired' })],
  });

  expect(await screen.findByText('1 expired')).toBeVisible();
});

test('resends the verification email of an unverified address', async () => {
  const { server } = await renderAccount({
    profile: buildProfile({ isEmailVerified: false }),
  });

  await pressButton('Resend email');

  await screen.findByText('We sent a new link to maya@example.com');
  expect(server.listRequests('POST /me/verification-email')).toHaveLength(1);
});

test('shows no verification prompt for a verified address', async () => {
  await renderAccount();

  await screen.findByText('Maya Okafor');

  expect(screen.queryByText('Confirm your email')).toBeNull();
});

test.each([
  ['Privacy Policy', 'https://api.nearkind.test/legal/privacy'],
  ['Terms', 'https://api.nearkind.test/legal/terms'],
])('opens the hosted page of %s', async (name, expectedUrl) => {
  await renderAccount();

  await pressButton(name);

  expect(await screen.findByTestId('web-view')).toHaveProp('url', expectedUrl);
});

test('says in the FAQ that there is no tax receipt', async () => {
  await renderAccount();
  await pressButton('How it works');

  await pressButton('Do I get a tax receipt?');

  expect(screen.getByText(/^No\. The merchant is the donor/)).toBeVisible();
});

test('signs out after confirmation', async () => {
  await renderAccount();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test.each(['DELET', 'delete'])(
  'keeps deletion disabled after typing %s',
  async text => {
    await renderAccount();

    await typeDeletionConfirmation(text);

    expect(getDeletionButton()).toBeDisabled();
  },
);

test('deletes the account and signs out after typing DELETE', async () => {
  const { server } = await renderAccount();
  await typeDeletionConfirmation('DELETE');

  await userEvent.press(getDeletionButton());

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(server.listRequests('DELETE /me')).toHaveLength(1);
});

test('does not revoke the session of a deleted account', async () => {
  const { server } = await renderAccount();
  await typeDeletionConfirmation('DELETE');

  await userEvent.press(getDeletionButton());

  await screen.findByRole('button', { name: 'Sign in' });
  expect(server.listRequests('DELETE /auth/session')).toEqual([]);
});

test('shows a failed deletion in the sheet', async () => {
  const { server } = await renderAccount();
  server.overrideRoute('DELETE /me', () => [
    503,
    { code: 'service_unavailable', message: 'Try again in a moment' },
  ]);
  await typeDeletionConfirmation('DELETE');

  await userEvent.press(getDeletionButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Try again in a moment',
  );
});

test('disables deletion offline', async () => {
  const { server } = await renderAccount();
  await typeDeletionConfirmation('DELETE');

  await goOffline(server);

  expect(getDeletionButton()).toBeDisabled();
});

test('clears the typed confirmation when the sheet closes', async () => {
  await renderAccount();
  await typeDeletionConfirmation('DELETE');

  await pressButton('Keep my account');
  await pressButton('Delete account');

  expect(getDeletionButton()).toBeDisabled();
});
