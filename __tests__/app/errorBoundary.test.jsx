import { screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { pressButton } from '../helpers/pressButton';
import { renderApp } from '../helpers/renderApp';

test('recovers from a render error on retry', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = createInMemoryServer();
  server.overrideRoute('GET /charities', () => [200, { items: [null] }]);
  await renderApp({ server, path: 'charities' });
  await screen.findByText('Something went wrong');
  server.restoreRoute('GET /charities');

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
