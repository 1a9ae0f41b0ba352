import { screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildCard } from '../../dev/in-memory-server/cards';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';

const renderCards = cards =>
  renderApp({ server: createInMemoryServer({ cards }), path: 'cards' });

test('lists the brand, last four digits, expiry and status of a card', async () => {
  await renderCards([buildCard({ expMonth: 3, expYear: 2041 })]);

  expect(
    await screen.findByLabelText('Visa ending in 4242. Expires 03/41'),
  ).toBeVisible();
  expect(screen.getByText('Active')).toBeVisible();
});

test('offers Replace only for an expired card', async () => {
  await renderCards([
    buildCard(),
    buildCard({ id: '2', brand: 'amex', last4: '0005', status: 'expired' }),
  ]);

  expect(
    await screen.findByRole('button', { name: /^Replace/ }),
  ).toHaveAccessibleName('Replace American Express •••• 0005');
});

test('shows the empty state without cards', async () => {
  await renderCards([]);

  expect(await screen.findByText(/^Do it once/)).toBeVisible();
});

test('warns before removing a card', async () => {
  const { server } = await renderCards([buildCard()]);

  await pressButton('Remove Visa •••• 4242');

  expect(
    screen.getByText('Purchases on this card will stop earning donations'),
  ).toBeVisible();
  expect(server.listRequests('DELETE /cards/{id}')).toEqual([]);
});

test('removes a card after confirmation', async () => {
  await renderCards([buildCard(), buildCard({ id: '2', last4: '1881' })]);

  await pressButton('Remove Visa •••• 1881');
  await pressButton('Remove card');

  expect(await screen.findByText('1 active')).toBeVisible();
  expect(screen.queryByText('•••• 1881')).toBeNull();
});

test('shows a failed removal in the confirmation sheet', async () => {
  const { server } = await renderCards([buildCard()]);
  server.overrideRoute('DELETE /cards/{id}', () => [
    404,
    { code: 'not_found', message: 'Card not found' },
  ]);

  await pressButton('Remove Visa •••• 4242');
  await pressButton('Remove card');

  expect(await screen.findByRole('alert')).toHaveTextContent('Card not found');
});

test('shows a removal that fails after an attempt to close the sheet', async () => {
  const { server } = await renderCards([buildCard()]);
  const sendResponse = server.deferRoute('DELETE /cards/{id}');
  await pressButton(/^Remove Visa/);
  await pressButton('Remove card');
  await pressButton('Close');

  sendResponse([503, { code: 'service_unavailable', message: 'Try later' }]);

  expect(await screen.findByRole('alert')).toHaveTextContent('Try later');
});

test('offers an update in place of Add Card with five active cards', async () => {
  await renderCards(['1', '2', '3', '4', '5'].map(id => buildCard({ id })));

  expect(
    await screen.findByRole('button', { name: 'Update a linked card' }),
  ).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Add Card' })).toBeNull();
});

test('does not count an expired card toward the limit', async () => {
  await renderCards([
    ...['1', '2', '3', '4'].map(id => buildCard({ id })),
    buildCard({ id: '5', status: 'expired' }),
  ]);

  expect(await screen.findByRole('button', { name: 'Add Card' })).toBeEnabled();
});

test('shows saved cards and disables writes offline', async () => {
  const { server } = await renderCards([buildCard()]);
  await screen.findByText('•••• 4242');

  await goOffline(server);

  expect(screen.getByText('Showing saved data')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add Card' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Remove/ })).toBeDisabled();
});

test('loads the cards on retry after a timeout', async () => {
  const server = createInMemoryServer();
  server.timeOutRoute('GET /cards');
  await renderApp({ server, path: 'cards' });
  await screen.findByText('We couldn’t load your cards');
  server.restoreRoute('GET /cards');

  await pressButton('Try again');

  expect(await screen.findByText('•••• 4242')).toBeVisible();
});
