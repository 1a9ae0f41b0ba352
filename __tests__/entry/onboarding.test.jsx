import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildCard } from '../../dev/in-memory-server/cards';
import { buildProfile } from '../../dev/in-memory-server/profile';
import { reopenApp } from '../helpers/appState';
import { pressButton } from '../helpers/pressButton';
import { renderApp } from '../helpers/renderApp';
import { flushCacheWrites, waitUntilStored } from '../helpers/storage';

const renderOnboarding = () =>
  renderApp({
    server: createInMemoryServer({
      profile: buildProfile({ activeCharityId: null, postalCode: null }),
      supportedCharities: [],
      cards: [],
    }),
  });

const chooseCharity = async name => {
  await userEvent.press(await screen.findByRole('radio', { name }));
  await pressButton('Continue');
  await screen.findByText('Step 2 of 3');
};

const renderLocationStep = async () => {
  const app = await renderOnboarding();
  await chooseCharity(/Mossy Paws/);
  await pressButton('Skip for now');
  return app;
};

test('requires a charity before step 2', async () => {
  await renderOnboarding();

  expect(
    await screen.findByRole('button', { name: 'Continue' }),
  ).toBeDisabled();
});

test('replaces the charity when the supporter goes back and chooses another', async () => {
  const { server } = await renderOnboarding();
  await chooseCharity(/Mossy Paws/);

  await pressButton('Back');
  await chooseCharity(/Brightpage/);

  expect(server.state).toMatchObject({
    profile: { activeCharityId: '3' },
    supportedCharities: [{ name: 'Brightpage Readers' }],
  });
});

test('continues from step 2 when a refetch finds a linked card', async () => {
  const { server } = await renderOnboarding();
  await chooseCharity(/Mossy Paws/);
  server.state.cards = [buildCard()];
  await reopenApp();

  await pressButton('Continue');

  expect(await screen.findByText('Step 3 of 3')).toBeVisible();
});

test('saves the postal code and opens Home', async () => {
  const { server } = await renderLocationStep();

  await userEvent.type(screen.getByLabelText('Postal code'), '10001');
  await pressButton('Finish');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(server.state.profile.postalCode).toBe('10001');
});

test('stays on step 3 when the postal code is unknown', async () => {
  const { server } = await renderLocationStep();
  server.overrideRoute('PATCH /me', () => [
    404,
    { code: 'postal_code_not_found', message: 'Postal code not found' },
  ]);

  await userEvent.type(screen.getByLabelText('Postal code'), '7837');
  await pressButton('Finish');

  expect(await screen.findByText('Postal code not found')).toBeVisible();
});

test('confirms that location is allowed', async () => {
  await renderLocationStep();

  await pressButton('Allow location');

  expect(await screen.findByText(/^Location is on/)).toBeVisible();
});

test('does not start from a saved profile when a charity has since been chosen', async () => {
  const { server } = await renderOnboarding();
  await waitUntilStored('maya@example.com');
  screen.unmount();
  server.state.profile.activeCharityId = '1';

  await renderApp({ server });
  await flushCacheWrites();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
