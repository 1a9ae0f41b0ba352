import { createHash } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildProfile } from '../../dev/in-memory-server/profile';
import { pressButton } from '../helpers/pressButton';
import { renderApp } from '../helpers/renderApp';
import { CALLBACK_URL, signIn } from '../helpers/session';

const FAILURE_TEXT = 'Sign-in failed, try again';

const getPageUrl = () => new URL(screen.getByTestId('web-view').props.url);

test('Sign up opens the hosted sign-up page', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Sign up');

  expect(getPageUrl().pathname).toBe('/auth/sign-up');
});

test('exchanges the code once, with the verifier of the challenge that the page received', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  await pressButton('Sign in');
  const codeChallenge = getPageUrl().searchParams.get('codeChallenge');

  fireEvent(screen.getByTestId('web-view'), 'navigate', CALLBACK_URL);
  fireEvent(screen.getByTestId('web-view'), 'navigate', CALLBACK_URL);
  await screen.findByRole('tab', { name: 'Home' });

  const exchanges = server
    .listRequests('POST /auth/session')
    .map(({ body }) => ({
      code: body.code,
      codeChallenge: createHash('sha256')
        .update(body.codeVerifier)
        .digest('base64url'),
    }));
  expect(exchanges).toEqual([{ code: 'code-1', codeChallenge }]);
});

test('uses a new code challenge for each attempt', async () => {
  await renderApp({ isSignedIn: false });
  await pressButton('Sign in');
  const firstUrl = getPageUrl().href;

  await pressButton('Cancel');
  await pressButton('Sign in');

  expect(getPageUrl().href).not.toBe(firstUrl);
});

test('saves the token in the token store', async () => {
  const server = createInMemoryServer({ token: 'token-1' });
  const { platform } = await renderApp({ server, isSignedIn: false });

  await signIn();
  await screen.findByRole('tab', { name: 'Home' });

  expect(await platform.tokenStore.readCredentials()).toEqual({
    token: 'token-1',
    userId: '1',
  });
});

test('opens onboarding for a supporter without an active charity', async () => {
  const server = createInMemoryServer({
    profile: buildProfile({ activeCharityId: null }),
  });
  await renderApp({ server, isSignedIn: false });

  await signIn();

  expect(await screen.findByText('Step 1 of 3')).toBeVisible();
});

test('fails when the code exchange times out', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.timeOutRoute('POST /auth/session');

  await signIn();

  expect(await screen.findByText(FAILURE_TEXT)).toBeVisible();
});

test('fails when the page has not loaded after 15 seconds', async () => {
  await renderApp({ isSignedIn: false, platform: { WebView: () => null } });
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await act(() => jest.advanceTimersByTimeAsync(14_999));
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.getByText(FAILURE_TEXT)).toBeVisible();
});

test('fails when the server answers the form with 503', async () => {
  await renderApp({ isSignedIn: false });
  await pressButton('Sign in');

  fireEvent(screen.getByTestId('web-view'), 'httpError', 503);

  expect(screen.getByText(FAILURE_TEXT)).toBeVisible();
});

test('keeps the page open when it refuses a password with 401', async () => {
  await renderApp({ isSignedIn: false });
  await pressButton('Sign in');

  fireEvent(screen.getByTestId('web-view'), 'httpError', 401);

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});
