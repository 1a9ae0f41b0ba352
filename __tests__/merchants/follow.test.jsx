import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { MerchantSummary } from '../../src/components/merchants/MerchantSummary';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';

jest.mock('../../src/components/merchants/MerchantSummary', () => {
  const actual = jest.requireActual(
    '../../src/components/merchants/MerchantSummary',
  );
  return { MerchantSummary: jest.fn(actual.MerchantSummary) };
});

const FOLLOW_ROUTE = 'POST /follows/{merchantId}';

const findButton = name => screen.findByRole('button', { name });

test('Follow shows Following before the server responds', async () => {
  const { server } = await renderApp({ path: 'merchants/1' });
  server.deferRoute(FOLLOW_ROUTE);

  await pressButton('Follow');

  expect(await findButton('Following')).toBeVisible();
});

test('a refused Follow rolls back and shows the reason', async () => {
  const { server } = await renderApp({ path: 'merchants/1' });
  server.overrideRoute(FOLLOW_ROUTE, () => [
    500,
    { code: 'internal_error', message: 'Something went wrong' },
  ]);

  await pressButton('Follow');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(await findButton('Follow')).toBeVisible();
});

test('Unfollow removes the follow', async () => {
  const { server } = await renderApp({ path: 'merchants/3' });

  await pressButton('Unfollow');

  expect(await findButton('Follow')).toBeVisible();
  expect(server.state.merchants[2].isFollowed).toBe(false);
});

test('Follow is disabled offline', async () => {
  const { server } = await renderApp({ path: 'merchants/1' });
  await findButton('Follow');

  await goOffline(server);

  expect(await findButton('Follow')).toBeDisabled();
});

test('Follow re-renders one row of the list', async () => {
  const { server } = await renderApp({ path: 'merchants' });
  await userEvent.press(await screen.findByText('Paper Heron Books'));
  const followButton = await findButton('Follow');
  MerchantSummary.mockClear();

  await userEvent.press(followButton);
  await waitFor(() =>
    expect(server.listRequests('GET /merchants')).toHaveLength(2),
  );
  await pressButton('Back');
  await findButton(/^Paper Heron Books.*followed$/);

  const renderedNames = MerchantSummary.mock.calls.map(
    ([{ merchant }]) => merchant.name,
  );
  expect(renderedNames).toEqual(['Paper Heron Books']);
});
