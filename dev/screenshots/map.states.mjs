import { openMap, waitForMapIdle } from '../../e2e/helpers/map.mjs';
import { captureState, editResponse, expect } from './capture.mjs';

const DOUBLE_DAY_MARKER_NAME = /today, a double-donation day$/;
const DOUBLE_DAY_CLUSTER_NAME = /merchants, with a double-donation day/;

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
  await pressMarker(page, DOUBLE_DAY_CLUSTER_NAME);
});

captureState('map-selected', async ({ page, openDemo }) => {
  await openDemo('/merchants');
  await openMap(page);
  while ((await page.getByLabel(DOUBLE_DAY_MARKER_NAME).count()) === 0) {
    await pressMarker(page, DOUBLE_DAY_CLUSTER_NAME);
  }
  await pressMarker(page, DOUBLE_DAY_MARKER_NAME);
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
