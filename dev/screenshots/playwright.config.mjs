import { defineConfig } from '@playwright/test';
import endToEndConfig from '../../e2e/playwright.config.mjs';

const NARROW_VIEWPORT = { width: 320, height: 640 };

export default defineConfig(endToEndConfig, {
  testMatch: '*.states.mjs',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', use: { viewport: NARROW_VIEWPORT } },
    {
      name: 'long-names',
      use: {
        viewport: NARROW_VIEWPORT,
        colorScheme: 'dark',
        hasLongNames: true,
      },
    },
    { name: 'large-text', use: { fontScale: 2 } },
    { name: 'en-GB', use: { locale: 'en-GB' } },
    { name: 'de-DE', use: { locale: 'de-DE' } },
  ],
});
