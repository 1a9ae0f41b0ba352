import { screen, waitFor } from '@testing-library/react-native';
import { createFakeShare } from '../../dev/fakes/share';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';
import { selectOption } from '../helpers/selectOption';

const renderDonations = async () => {
  const share = createFakeShare();
  const { server } = await renderApp({
    path: 'donations',
    platform: { share },
  });
  await screen.findByTestId('donation-summary');
  return { server, share };
};

test("shares the year's total with the selected charity's name", async () => {
  const { share } = await renderDonations();
  await selectOption('Charity', 'Mossy Paws Rescue');

  await pressButton('Share or export');
  await pressButton('Share total');

  await waitFor(() =>
    expect(share.sharedItems).toEqual([
      {
        message:
          'I raised $101.77 for Mossy Paws Rescue in 2026, just by shopping locally with Nearkind.',
      },
    ]),
  );
});

test('reports a failed export and shares no file', async () => {
  const { server, share } = await renderDonations();
  server.timeOutRoute('GET /donations/export');

  await pressButton('Share or export');
  await pressButton('Export as CSV');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'We couldn’t share that. Try again.',
  );
  expect(share.sharedItems).toEqual([]);
});

test('disables the export offline', async () => {
  const { server } = await renderDonations();
  await goOffline(server);

  await pressButton('Share or export');

  expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeDisabled();
});
