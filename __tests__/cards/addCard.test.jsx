import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createFakePushService } from '../../dev/fakes/push';
import { createInMemoryServer } from '../../dev/in-memory-server';
import {
  buildCard,
  DUPLICATE_PAYMENT_METHOD_ID,
} from '../../dev/in-memory-server/cards';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';

const openProviderForm = async () => {
  await userEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Enter card details');
};

const submitProviderForm = async paymentMethodId => {
  await openProviderForm();
  fireEvent(
    await screen.findByTestId('web-view'),
    'message',
    JSON.stringify({ type: 'success', paymentMethodId }),
  );
};

const renderExpiredCard = () =>
  renderApp({
    server: createInMemoryServer({ cards: [buildCard({ status: 'expired' })] }),
    path: 'cards',
  });

test('does not load the provider form without consent', async () => {
  const { server } = await renderApp({ path: 'cards/add' });

  await pressButton('Enter card details');

  expect(server.listRequests('POST /cards/setup')).toEqual([]);
});

test('tells the supporter that phone wallets do not count', async () => {
  await renderApp({ path: 'cards/add' });

  expect(await screen.findByText(/^Pay with the card itself/)).toBeVisible();
});

test('loads the provider form from the API origin after consent', async () => {
  await renderApp({ path: 'cards/add' });

  await openProviderForm();

  expect(await screen.findByTestId('web-view')).toHaveProp(
    'url',
    'https://api.nearkind.test/cards/form?token=setup_1',
  );
});

test('returns to Cards with the linked card', async () => {
  await renderApp({ path: 'cards/add' });

  await submitProviderForm('pm_new');

  expect(await screen.findByText('2 active')).toBeVisible();
  expect(screen.getByText('•••• 4444')).toBeVisible();
});

test('celebrates the first card before returning to Cards', async () => {
  await renderApp({
    server: createInMemoryServer({ cards: [] }),
    path: 'cards/add',
  });

  await submitProviderForm('pm_new');

  expect(await screen.findByText(/^From now on/)).toBeVisible();
  expect(await screen.findByText('1 active')).toBeVisible();
});

test('shows the duplicate message above a new form', async () => {
  await renderApp({ path: 'cards/add' });

  await submitProviderForm(DUPLICATE_PAYMENT_METHOD_ID);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This card is linked to another account',
  );
  expect(await screen.findByTestId('web-view')).toHaveProp(
    'url',
    'https://api.nearkind.test/cards/form?token=setup_2',
  );
});

test('retries the same payment method after a timeout', async () => {
  const { server } = await renderApp({ path: 'cards/add' });
  server.timeOutRoute('POST /cards');
  await submitProviderForm('pm_new');
  await screen.findByText('We couldn’t finish linking your card');
  server.restoreRoute('POST /cards');

  await pressButton('Try again');

  await screen.findByText('•••• 4444');
  expect(
    server.listRequests('POST /cards').map(({ body }) => body.paymentMethodId),
  ).toEqual(['pm_new', 'pm_new']);
});

test('starts a new setup when the form fails to load', async () => {
  await renderApp({ path: 'cards/add' });
  await openProviderForm();
  fireEvent(await screen.findByTestId('web-view'), 'error');

  await pressButton('Try again');

  expect(await screen.findByTestId('web-view')).toHaveProp(
    'url',
    'https://api.nearkind.test/cards/form?token=setup_2',
  );
});

test('disables the form offline', async () => {
  const { server } = await renderApp({ path: 'cards/add' });
  await userEvent.press(await screen.findByRole('checkbox'));

  await goOffline(server);

  expect(
    screen.getByRole('button', { name: 'Enter card details' }),
  ).toBeDisabled();
});

test('removes the expired card once its replacement is linked', async () => {
  await renderExpiredCard();
  await pressButton(/^Replace/);

  await submitProviderForm('pm_new');

  expect(await screen.findByText('•••• 4444')).toBeVisible();
  await waitFor(() =>
    expect(screen.queryByText('•••• 4242')).not.toBeOnTheScreen(),
  );
});

test('keeps a replaced card that was renewed under the same id', async () => {
  const { server } = await renderExpiredCard();
  server.overrideRoute('POST /cards', ({ state }) => {
    state.cards = [buildCard()];
    return [201, state.cards[0]];
  });
  await pressButton(/^Replace/);

  await submitProviderForm('pm_renewed');

  await screen.findByText('1 active');
  expect(server.listRequests('DELETE /cards/{id}')).toEqual([]);
});

test('keeps the expired card when its replacement is refused', async () => {
  const { server } = await renderExpiredCard();
  await pressButton(/^Replace/);

  await submitProviderForm(DUPLICATE_PAYMENT_METHOD_ID);

  await screen.findByRole('alert');
  expect(server.listRequests('DELETE /cards/{id}')).toEqual([]);
});

test('reports an expired card that could not be removed after its replacement', async () => {
  const { server } = await renderExpiredCard();
  server.timeOutRoute('DELETE /cards/{id}');
  await pressButton(/^Replace/);

  await submitProviderForm('pm_new');

  expect(
    await screen.findByText(/couldn’t remove the expired one/),
  ).toBeOnTheScreen();
});

test('offers notifications after a card is linked', async () => {
  const push = createFakePushService({ permission: 'undetermined' });
  await renderApp({ path: 'cards/add', platform: { push } });

  await submitProviderForm('pm_new');

  expect(await screen.findByRole('button', { name: 'Not now' })).toBeVisible();
});
