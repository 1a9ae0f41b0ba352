import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildClaim } from '../../dev/in-memory-server/claims';
import { pressButton } from '../helpers/pressButton';
import { showCheckResult } from '../helpers/purchaseCheck';
import { renderApp } from '../helpers/renderApp';

const getNoteInput = () => screen.getByLabelText(/Anything we should know/);

const sendClaim = async note => {
  await pressButton('File a claim');
  await userEvent.paste(getNoteInput(), note);
  await pressButton('Send claim');
};

test('lists a filed claim with its note', async () => {
  await showCheckResult({ isClaimable: true });

  await sendClaim('Receipt 1042');
  await pressButton('See your claims');

  expect(await screen.findByText('“Receipt 1042”')).toBeOnTheScreen();
});

test('keeps the note when the server refuses the claim', async () => {
  const server = await showCheckResult({ isClaimable: true });
  server.overrideRoute('POST /donation-claims', () => [
    409,
    { code: 'claim_limit_reached', message: 'You have 10 claims waiting.' },
  ]);

  await sendClaim('Receipt 1042');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'You have 10 claims waiting.',
  );
  expect(getNoteInput()).toHaveDisplayValue('Receipt 1042');
});

test('offers no second claim for the same purchase', async () => {
  await showCheckResult({ claimId: '1' });

  expect(screen.getByText(/already filed a claim/)).toBeOnTheScreen();
  expect(screen.queryByText('File a claim')).not.toBeOnTheScreen();
});

test('shows an answer from the claims deep link', async () => {
  const claim = buildClaim({
    status: 'answered',
    answer: 'It was paid in cash.',
    answeredAt: '2026-11-20T12:00:00.000Z',
  });

  await renderApp({
    server: createInMemoryServer({ claims: [claim] }),
    path: 'claims',
  });

  expect(await screen.findByText('It was paid in cash.')).toBeOnTheScreen();
});
