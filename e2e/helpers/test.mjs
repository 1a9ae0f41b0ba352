import { test as baseTest, expect } from '@playwright/test';
import { DEMO_SUPPORTER } from '../../server/dev/test-logins.js';
import { ApiClient } from './api.mjs';

export { expect };

export const test = baseTest.extend({
  page: async ({ page }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  api: ({ request }, provide) => provide(new ApiClient(request)),

  /** `openApp(supporter, path)` opens the screen at `path`, signed in as `supporter`. */
  openApp: ({ page }, provide) =>
    provide(async ({ token, userId }, path = '/') => {
      await page.goto('about:blank');
      await page.goto(`${path}#${new URLSearchParams({ token, userId })}`);
      await page.getByTestId('root-navigator').waitFor();
    }),

  openDemo: ({ api, openApp }, provide) =>
    provide(async path => {
      const profile = await api.sendAs(DEMO_SUPPORTER, 'GET', '/me');
      await openApp({ token: DEMO_SUPPORTER.token, userId: profile.id }, path);
    }),
});
