import { captureState, expect, failRoute } from './capture.mjs';

const openSheet = async (page, buttonName) => {
  await page.goto('/');
  await page.getByRole('button', { name: buttonName }).click();
};

captureState('welcome', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Fund what you love.')).toBeVisible();
});

captureState('sign-in', async ({ page }) => {
  await openSheet(page, 'Sign in');
  await page
    .frameLocator('iframe')
    .getByLabel('Email')
    .fill('maya@example.com');
});

captureState('sign-up', async ({ page }) => {
  await openSheet(page, 'Sign up');
  await expect(page.frameLocator('iframe').getByLabel('Name')).toBeVisible();
});

captureState('sign-in-failed', async ({ page }) => {
  await failRoute(page, '/auth/sign-in');
  await openSheet(page, 'Sign in');
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await expect(page.getByText('Cancel')).toBeHidden();
});
