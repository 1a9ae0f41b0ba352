import { openCardForm } from '../../e2e/helpers/card-form.mjs';
import { chooseFirstCharity } from '../../e2e/helpers/entry.mjs';
import { captureState, expect, failRoute, stallRoute } from './capture.mjs';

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

captureState('signed-out-toast', async ({ page, openApp }) => {
  await openApp({ token: 'revoked-token', userId: '1' });
  await expect(page.getByText(/been signed out/)).toBeVisible();
});

const openCardStep = async ({ page, api, openApp }, path) => {
  await openApp(await api.createSupporter({ hasCharity: false }), path);
  await chooseFirstCharity(page);
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
};

const openLocationStep = async (fixtures, path) => {
  await openCardStep(fixtures, path);
  await fixtures.page.getByRole('button', { name: 'Skip for now' }).click();
};

captureState('onboarding-charity', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter({ hasCharity: false }));
  await page.getByRole('radio').first().click();
});

captureState('onboarding-charity-error', async ({ page, api, openApp }) => {
  await failRoute(page, '/charities/search');
  await openApp(await api.createSupporter({ hasCharity: false }));
  await expect(page.getByText('We couldn’t load charities')).toBeVisible();
});

captureState('onboarding-card', openCardStep);

captureState('onboarding-card-form', async fixtures => {
  await openCardStep(fixtures);
  const form = await openCardForm(fixtures.page);
  await expect(form.getByLabel('Card number')).toBeVisible();
});

captureState('onboarding-location', async fixtures => {
  const { page } = fixtures;
  await openLocationStep(fixtures);
  await page.getByLabel('Postal code').fill('10001');
  await expect(page.getByText(/merchants within/)).toBeVisible();
});

captureState('onboarding-location-error', async fixtures => {
  const { page } = fixtures;
  await openLocationStep(fixtures);
  await page.getByRole('button', { name: 'Allow location' }).click();
  await page.getByLabel('Postal code').fill('00000');
  await expect(page.getByText('Postal code not found')).toBeVisible();
});

captureState('onboarding-location-permission-denied', async fixtures => {
  await openLocationStep(fixtures, '/?location=blocked');
  await expect(fixtures.page.getByText(/^Location is off/)).toBeVisible();
});

captureState('legal-page-error', async ({ page, openDemo }) => {
  await page.clock.install();
  await stallRoute(page, '/legal/privacy');
  await openDemo('/account');
  await page.getByText('Privacy Policy').click();
  await page.getByLabel('Loading page').waitFor();
  await page.clock.fastForward('00:16');
  await expect(page.getByText('We couldn’t load this page')).toBeVisible();
});

captureState('legal-page', async ({ page, openDemo }) => {
  await openDemo('/cards/add');
  await page.getByRole('link', { name: 'Card terms' }).click();
  await expect(
    page.frameLocator('iframe').getByRole('heading').first(),
  ).toBeVisible();
});
