import { listSeriousViolations } from './helpers/accessibility.mjs';
import {
  API_URL,
  HOSTED_PAGE_STATES,
  submitForm,
} from './helpers/hosted-pages.mjs';
import { expect, test } from './helpers/test.mjs';

test.use({ baseURL: API_URL });

for (const [stateName, arrangeState] of Object.entries(HOSTED_PAGE_STATES)) {
  test(`${stateName} has no serious axe violation in either theme`, async ({
    page,
    api,
  }) => {
    await arrangeState({ page, api });
    await expect(page).toHaveTitle(/ · Nearkind$/);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      expect(await listSeriousViolations(page)).toEqual([]);
    }
  });
}

test('reveals the password on request', async ({ page }) => {
  await HOSTED_PAGE_STATES['sign-in']({ page });

  await page.getByRole('button', { name: 'Show password' }).click();

  await expect(page.getByLabel('Password')).toHaveAttribute('type', 'text');
});

test('keeps the typed password when another field is invalid', async ({
  page,
}) => {
  await HOSTED_PAGE_STATES['sign-up']({ page });

  await submitForm(page, 'Create account', { Password: 'battery staple' });

  await expect(page.getByLabel('Name')).toHaveAccessibleDescription(
    'Enter your name',
  );
  await expect(page.getByLabel('Password')).toHaveValue('battery staple');
});

test('returns from the privacy policy to the form', async ({ page }) => {
  await HOSTED_PAGE_STATES['sign-up']({ page });
  await page.getByRole('link', { name: 'Privacy Policy' }).click();
  await page.waitForURL(/privacy/);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Create your account',
  );
});
