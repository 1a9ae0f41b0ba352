import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildCharity } from '../../dev/in-memory-server/charities';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';

const path = 'charities/search';

const typeQuery = async text =>
  userEvent.type(await screen.findByRole('searchbox'), text);

test('sends one request for a typed query', async () => {
  const { server } = await renderApp({ path });

  await typeQuery('queens ');

  await waitFor(() =>
    expect(
      server
        .listRequests('GET /charities/search')
        .map(({ query }) => query.query),
    ).toEqual([undefined, 'queens']),
  );
});

test('adds a pressed result and opens the list', async () => {
  await renderApp({ path });

  await pressButton(/Brightpage Readers/);

  expect(await screen.findByText('3 of 10')).toBeVisible();
});

test('lists an added charity when the refetch times out', async () => {
  const { server } = await renderApp({ path });
  await screen.findByText('Brightpage Readers');
  server.timeOutRoute('GET /charities');

  await pressButton(/Brightpage Readers/);

  expect(await screen.findByText('3 of 10')).toBeVisible();
});

test('shows the alternate name of a chapter', async () => {
  const server = createInMemoryServer({
    charityDirectory: [
      buildCharity({
        id: '9',
        name: 'PTA Rhode Island',
        alternateName: 'Tiogue PTA',
      }),
    ],
  });

  await renderApp({ server, path });

  expect(await screen.findByText('Tiogue PTA')).toBeVisible();
});

test('says when nothing matches', async () => {
  await renderApp({ path });

  await typeQuery('zzqx');

  expect(await screen.findByText('No charities found')).toBeVisible();
});

test('disables the results while offline', async () => {
  const { server } = await renderApp({ path });
  const result = await screen.findByRole('button', {
    name: /Brightpage Readers/,
  });

  await goOffline(server);

  expect(result).toBeDisabled();
});
