import { captureState, expect, failRoute, stallRoute } from './capture.mjs';

const ACCOUNT_ROUTES = /^\/(donations|charities|cards)/;

const clickButton = (page, name) => page.getByRole('button', { name }).click();

const waitForAccount = page =>
  expect(page.getByText(/\d supported/)).toBeVisible();

captureState('account-loaded', async ({ page, openDemo }) => {
  await openDemo('/account');
  await waitForAccount(page);
});

captureState('account-unverified', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter(), '/account');
  await waitForAccount(page);
});

captureState('account-loading', async ({ page, openDemo }) => {
  await stallRoute(page, ACCOUNT_ROUTES);
  await openDemo('/account');
  await expect(page.getByText('Preferences')).toBeVisible();
});

captureState('account-error', async ({ page, openDemo }) => {
  await failRoute(page, ACCOUNT_ROUTES);
  await openDemo('/account');
  await expect(page.getByRole('alert')).toBeVisible();
});

captureState('account-offline', async ({ page, openDemo }) => {
  await openDemo('/account');
  await waitForAccount(page);
  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toBeVisible();
});

captureState('account-sign-out', async ({ page, openDemo }) => {
  await openDemo('/account');
  await clickButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('account-delete', async ({ page, openDemo }) => {
  await openDemo('/account');
  await clickButton(page, 'Delete account');
  await page
    .getByRole('dialog')
    .getByLabel('Type DELETE to confirm')
    .fill('DELETE');
  await expect(page.getByText('without your name')).toBeVisible();
});

captureState('edit-profile-loaded', async ({ page, openDemo }) => {
  await openDemo('/profile');
  await expect(page.getByText(/merchants within/)).toBeVisible();
});

captureState('edit-profile-invalid', async ({ page, openDemo }) => {
  await openDemo('/profile');
  await page.getByLabel('Name').clear();
  await page.getByRole('textbox', { name: 'Postal code' }).fill('00000');
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCount(2);
});

captureState('edit-profile-discard', async ({ page, openDemo }) => {
  await openDemo('/profile');
  await page.getByLabel('Name').fill('Maya Bell');
  await clickButton(page, 'Back');
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('how-it-works', async ({ page, openDemo }) => {
  await openDemo('/how-it-works');
  await clickButton(page, 'Does it cost me anything?');
});

captureState('how-it-works-scrolled', async ({ page, openDemo }) => {
  await openDemo('/how-it-works');
  await page.getByText('Check a purchase').scrollIntoViewIfNeeded();
});

captureState('edit-profile-offline', async ({ page, openDemo }) => {
  await openDemo('/profile');
  await page.getByText(/merchants within/).waitFor();
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});
