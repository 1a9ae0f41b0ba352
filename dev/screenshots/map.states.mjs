import { openMap, waitForMapIdle } from '../../e2e/helpers/map.mjs';
import { captureState, editResponse, expect } from './capture.mjs';

const RATE_MARKER_NAME = /, gives /;
const LARGE_CLUSTER_NAME = /^\d{2} merchants/;

async function pressMarker(page, name) {
  await page
    .getByTestId('map-view')
    .getByRole('button', { name })
    .first()
    .dispatchEvent('click');
  await waitForMapIdle(page);
}

captureState('map-overview', async ({ page, openDemo }) => {
  await openDemo('/merchants');
  await openMap(page);
});

captureState('map-cluster-opened', async ({ page, openDemo }) => {
  await openDemo('/merchants');
  await openMap(page);
  await pressMarker(page, LARGE_CLUSTER_NAME);
});

captureState('map-selected', async ({ page, openDemo }) => {
  await openDemo('/merchants');
  await openMap(page);
  await pressMarker(page, LARGE_CLUSTER_NAME);
  await pressMarker(page, /merchants, with a double-donation day/);
  await pressMarker(page, RATE_MARKER_NAME);
});

captureState('map-shared-address', async ({ page, openDemo }) => {
  await editResponse(page, '/merchants/map', json => {
    const { lat, lng } = json.items[5];
    const items = json.items.slice(0, 3).map(item => ({ ...item, lat, lng }));
    return { ...json, items };
  });
  await openDemo('/merchants');
  await openMap(page);
  await pressMarker(page, /^3 merchants/);
  await expect(page.getByText('1 of 3 here')).toBeVisible();
});

captureState('map-credits', async ({ page, openDemo }) => {
  await openDemo('/merchants');
  await openMap(page);
  await page.getByRole('button', { name: /OpenStreetMap/ }).click();
  await expect(page.getByText('About this map')).toBeVisible();
});
