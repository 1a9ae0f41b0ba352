import { listSeriousViolations } from './helpers/accessibility.mjs';
import { expect, test } from './helpers/test.mjs';

const SCREEN_PATHS = [
  '/',
  '/merchants',
  '/events',
  '/donations',
  '/account',
  '/cards',
  '/charities',
  '/notifications',
  '/notifications/settings',
];

// axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('Welcome has no serious axe violation', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();

  expect(await listSeriousViolations(page)).toEqual([]);
});

for (const path of SCREEN_PATHS) {
  test(`${path} has no serious axe violation`, async ({ page, openDemo }) => {
    await openDemo(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toHaveCount(0);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
