import { fireEvent, screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildSupportedCharity } from '../../dev/in-memory-server/charities';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';
import { flushCacheWrites } from '../helpers/storage';

const ACTIVE_CHARITY = { id: '1', name: 'Harbor Pantry' };
const OTHER_CHARITY = { id: '2', name: 'Tern Rescue' };

const renderCharities = async (charities = [ACTIVE_CHARITY, OTHER_CHARITY]) => {
  const server = createInMemoryServer({
    supportedCharities: charities.map(buildSupportedCharity),
  });
  await renderApp({ server, path: 'charities' });
  await screen.findByText('Your charities');
  return server;
};

const selectOtherCharity = () =>
  fireEvent.press(screen.getByText('Tern Rescue'));

const requestRemoval = async name => {
  await pressButton('Edit charities');
  await pressButton(`Remove ${name}`);
};

test('shows what the supporter has raised for the active charity', async () => {
  await renderCharities([
    { ...ACTIVE_CHARITY, raisedCents: 8496, raisedSince: '2026-04-01' },
  ]);

  expect(screen.getByText('$84.96')).toBeVisible();
  expect(screen.getByText('raised by you since April 2026')).toBeVisible();
});

test('makes the selected charity active', async () => {
  const server = await renderCharities();

  selectOtherCharity();

  await screen.findByText('New donations now go to Tern Rescue');
  expect(server.state.profile.activeCharityId).toBe('2');
  expect(screen.getByRole('radio', { name: /Tern Rescue/ })).toBeChecked();
});

test('keeps the new active charity when the refetch times out', async () => {
  const server = await renderCharities();
  server.timeOutRoute('GET /charities');

  selectOtherCharity();

  await screen.findByText('New donations now go to Tern Rescue');
  await flushCacheWrites();
  expect(screen.getByRole('radio', { name: /Tern Rescue/ })).toBeChecked();
});

test('moves the radio back when the server refuses the change', async () => {
  const server = await renderCharities();
  server.overrideRoute('PATCH /me', () => [
    409,
    { code: 'charity_closed', message: 'This charity has closed' },
  ]);

  selectOtherCharity();

  await screen.findByText('This charity has closed');
  expect(
    await screen.findByRole('radio', { name: /Harbor Pantry/, checked: true }),
  ).toBeOnTheScreen();
});

test('does not activate a closed charity', async () => {
  const server = await renderCharities([
    ACTIVE_CHARITY,
    { ...OTHER_CHARITY, active: false },
  ]);

  selectOtherCharity();

  await screen.findByText(/^Tern Rescue has closed/);
  expect(server.listRequests('PATCH /me')).toEqual([]);
});

test('asks for another charity when the active one has closed', async () => {
  await renderCharities([{ ...ACTIVE_CHARITY, active: false }]);

  expect(screen.getByText(/^Harbor Pantry has closed/)).toBeVisible();
});

test('removes a charity after confirmation', async () => {
  await renderCharities();

  await requestRemoval('Tern Rescue');
  await pressButton('Remove charity');

  expect(await screen.findByText('1 of 10')).toBeVisible();
});

test('omits a removed charity when the refetch times out', async () => {
  const server = await renderCharities();
  server.timeOutRoute('GET /charities');

  await requestRemoval('Tern Rescue');
  await pressButton('Remove charity');

  expect(await screen.findByText('1 of 10')).toBeVisible();
});

test('keeps a charity when the confirmation is declined', async () => {
  const server = await renderCharities();

  await requestRemoval('Tern Rescue');
  await pressButton('Keep charity');

  expect(server.listRequests('DELETE /charities/{id}')).toEqual([]);
});

test('shows a failed removal in the confirmation', async () => {
  const server = await renderCharities();
  server.timeOutRoute('DELETE /charities/{id}');

  await requestRemoval('Tern Rescue');
  await pressButton('Remove charity');

  expect(await screen.findByText(/^We couldn’t reach Nearkind/)).toBeVisible();
});

test('refuses to remove the active charity', async () => {
  await renderCharities();

  await requestRemoval('Harbor Pantry');

  expect(
    await screen.findByText(
      'Make another charity active before you remove this one.',
    ),
  ).toBeOnTheScreen();
});

test('refuses to remove the only charity', async () => {
  await renderCharities([ACTIVE_CHARITY]);

  await requestRemoval('Harbor Pantry');

  expect(
    await screen.findByText(/^This is your only charity/),
  ).toBeOnTheScreen();
});

test('disables Add charity at 10 charities', async () => {
  await renderCharities(
    Array.from({ length: 10 }, (_, index) => ({ id: String(index + 1) })),
  );

  expect(screen.getByRole('button', { name: 'Add charity' })).toBeDisabled();
});

test('sends no change while offline', async () => {
  const server = await renderCharities();
  await goOffline(server);

  selectOtherCharity();

  expect(
    await screen.findAllByText('You’re offline. Reconnect to make changes.'),
  ).toHaveLength(2);
  expect(screen.getByRole('radio', { name: /Harbor Pantry/ })).toBeChecked();
});
