import { openSignInForm, signIn, signOut } from './helpers/entry.mjs';
import { disconnectApi } from './helpers/network.mjs';
import { expect, test } from './helpers/test.mjs';

test('the sign-in form is empty after the previous supporter signs out', async ({
  page,
  api,
}) => {
  await page.goto('/');
  await signIn(page, await api.createSupporter());
  await signOut(page);

  const form = await openSignInForm(page);

  await expect(form.getByLabel('Email')).toHaveValue('');
  await expect(form.getByLabel('Password', { exact: true })).toHaveValue('');
});

test('a wrong password can be corrected in the same form', async ({
  page,
  api,
}) => {
  const { email, password } = await api.createSupporter();
  await page.goto('/');
  const form = await signIn(page, { email, password: 'not-the-password' });
  await expect(form.getByRole('alert')).toBeVisible();

  await form.getByLabel('Password', { exact: true }).fill(password);
  await form.getByRole('button', { name: 'Sign in' }).click();

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});

test('sign-in fails with a message when the server is unreachable', async ({
  page,
}) => {
  await page.goto('/');
  await disconnectApi(page);

  await openSignInForm(page);

  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
});

test('a revoked session returns to Welcome', async ({ page, api, openApp }) => {
  const supporter = await api.createSupporter();
  await api.sendAs(supporter, 'DELETE', '/auth/session');

  await openApp(supporter);

  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
});
