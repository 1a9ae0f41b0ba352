import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildPurchaseCheck } from '../../dev/in-memory-server/claims';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

/** Opens "Missing a donation?" and enters a purchase of 75.10, without submitting it. */
export const fillPurchaseForm = async (server = createInMemoryServer()) => {
  await renderApp({ server, path: 'missing-donation' });
  await pressButton('Merchant');
  await pressButton(/Spokewell Cycles/);
  await userEvent.paste(screen.getByLabelText('Amount'), '75.10');
  return server;
};

/** Submits a purchase whose check has `checkFields`, and returns the server. */
export const showCheckResult = async (checkFields, state) => {
  const server = await fillPurchaseForm(
    createInMemoryServer({
      purchaseCheck: buildPurchaseCheck(checkFields),
      ...state,
    }),
  );
  await pressButton('Check purchase');
  await screen.findByText('What we found');
  return server;
};
