import { expect } from '@playwright/test';

// Chromium draws the map in software when the machine has no GPU.
const RENDER_TIMEOUT_MS = 60_000;

/** Resolves once the camera has stopped and every tile and label is drawn. */
export const waitForMapIdle = page =>
  expect(page.getByTestId('map-view')).toHaveAttribute('aria-busy', 'false', {
    timeout: RENDER_TIMEOUT_MS,
  });

/** Switches the Merchants screen to its map. */
export async function openMap(page) {
  await page.getByRole('radio', { name: 'Map' }).click();
  await waitForMapIdle(page);
}
