import { openSignInForm } from './helpers/entry.mjs';
import { API_URL, submitForm } from './helpers/hosted-pages.mjs';
import { waitForEmailedPath } from './helpers/mail.mjs';
import { expect, test } from './helpers/test.mjs';

test('resets a forgotten password by email and signs in with it', async ({
  page,
  context,
  api,
}) => {
  const { email } = await api.createSupporter();
  await page.goto('/');
  const hostedPage = await openSignInForm(page);
  await hostedPage.getByRole('link', { name: 'Forgot password?' }).click();
  await hostedPage
    .getByRole('heading', { name: 'Reset your password' })
    .waitFor();
  await submitForm(hostedPage, 'Send reset link', { Email: email });

  const browserPage = await context.newPage();
  await browserPage.goto(
    API_URL + (await waitForEmailedPath(email, '/auth/reset-password')),
  );
  await submitForm(browserPage, 'Change password', {
    'New password': 'battery staple',
  });
  await browserPage
    .getByRole('heading', { name: 'Password changed' })
    .waitFor();

  await hostedPage.getByRole('link', { name: 'Back to sign in' }).click();
  await submitForm(hostedPage, 'Sign in', {
    Email: email,
    Password: 'battery staple',
  });

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
