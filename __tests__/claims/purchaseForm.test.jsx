import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildCard } from '../../dev/in-memory-server/cards';
import { pressButton } from '../helpers/pressButton';
import { fillPurchaseForm, showCheckResult } from '../helpers/purchaseCheck';
import { goOffline, renderApp } from '../helpers/renderApp';
import { selectOption } from '../helpers/selectOption';

const CHECK_ROUTE = 'POST /donation-claims/check';

const submitPurchase = async server => {
  await pressButton('Check purchase');
  await screen.findByText('What we found');
  return server.listRequests(CHECK_ROUTE)[0].body;
};

test('sends the merchant, the picked date, the cents and the only card', async () => {
  const server = await fillPurchaseForm();
  await pressButton(/^Date/);
  await pressButton('Previous day');

  expect(await submitPurchase(server)).toEqual({
    merchantId: '1',
    purchaseDate: '2026-11-18',
    amountCents: 7510,
    cardId: '1',
  });
});

test('offers a card that has been removed', async () => {
  const cards = [
    buildCard(),
    buildCard({ id: '2', last4: '1881', status: 'removed' }),
  ];
  const server = await fillPurchaseForm(createInMemoryServer({ cards }));
  await selectOption('Card', /^Visa\s••••\s1881 \(removed\)$/);

  expect(await submitPurchase(server)).toHaveProperty('cardId', '2');
});

test('sends no cardId for a card that is not in the list', async () => {
  const server = await fillPurchaseForm();
  await selectOption('Card', 'Another card');

  expect(await submitPurchase(server)).not.toHaveProperty('cardId');
});

test('shows an error beside each missing field', async () => {
  await renderApp({ path: 'missing-donation' });

  await pressButton('Check purchase');

  expect(await screen.findByText('Choose the merchant')).toBeOnTheScreen();
  expect(screen.getByText('Enter the total, like $24.50')).toBeOnTheScreen();
});

test('explains a merchant search without results', async () => {
  await renderApp({ path: 'missing-donation' });
  await pressButton('Merchant');

  await userEvent.paste(screen.getByRole('searchbox'), 'Unknown');

  expect(await screen.findByText('No merchant by that name')).toBeOnTheScreen();
});

test('keeps the entered purchase after a refusal', async () => {
  const server = await fillPurchaseForm();
  server.overrideRoute(CHECK_ROUTE, () => [
    503,
    { code: 'service_unavailable', message: 'Try again in a moment.' },
  ]);

  await pressButton('Check purchase');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Try again in a moment.',
  );
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('75.10');
});

test('disables the check offline', async () => {
  await goOffline(await fillPurchaseForm());

  expect(screen.getByRole('button', { name: 'Check purchase' })).toBeDisabled();
});

test('removes the result when the amount changes', async () => {
  await showCheckResult();

  await userEvent.paste(screen.getByLabelText('Amount'), '80');

  expect(screen.queryByText('What we found')).not.toBeOnTheScreen();
});

test('clears the form and the result for another purchase', async () => {
  await showCheckResult();

  await pressButton('Check another purchase');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  expect(screen.queryByText('What we found')).not.toBeOnTheScreen();
});
