import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../helpers/pressButton';
import { renderApp } from '../helpers/renderApp';

const editField = async (label, text) => {
  const { server } = await renderApp({ path: 'account' });
  await pressButton('Edit profile');
  fireEvent.changeText(await screen.findByLabelText(label), text);
  return server;
};

test('shows the saved name on Account', async () => {
  await editField('Name', 'Maya Bell');

  await pressButton('Save');

  expect(await screen.findByText('Maya Bell')).toBeVisible();
});

test('sends null for a cleared postal code', async () => {
  const server = await editField('Postal code', '');

  await pressButton('Save');

  await screen.findByText('Not set');
  expect(server.listRequests('PATCH /me')[0].body).toEqual({
    displayName: 'Maya Okafor',
    postalCode: null,
  });
});

test('refuses a blank name without a request', async () => {
  const server = await editField('Name', '  ');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your name');
  expect(server.listRequests('PATCH /me')).toEqual([]);
});

test('shows the refusal of an unknown postal code', async () => {
  const server = await editField('Postal code', '7837');
  server.overrideRoute('PATCH /me', () => [
    404,
    { code: 'postal_code_not_found', message: 'Postal code not found' },
  ]);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Postal code not found',
  );
});

test('keeps the typed name after a timeout', async () => {
  const server = await editField('Name', 'Maya Bell');
  server.timeOutRoute('PATCH /me');

  await pressButton('Save');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Bell');
});

test('keeps unsaved changes when the supporter cancels leaving', async () => {
  await editField('Name', 'Maya Bell');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Bell');
});

test('discards unsaved changes after confirmation', async () => {
  await editField('Name', 'Maya Bell');

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(await screen.findByText('Maya Okafor')).toBeVisible();
});
