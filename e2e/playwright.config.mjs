import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined when PATH has no Chromium; Playwright then uses its own download. */
const findChromiumPath = () =>
  process.env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(
    Boolean,
  );

export default defineConfig({
  testMatch: '*.spec.mjs',
  globalSetup: fileURLToPath(
    new URL('helpers/start-servers.mjs', import.meta.url),
  ),
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    // start-servers.mjs sets PREVIEW_URL before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // The map needs WebGL on machines without a GPU.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
});
