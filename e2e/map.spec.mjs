import { openMap } from './helpers/map.mjs';
import { disconnectApi } from './helpers/network.mjs';
import { expect, test } from './helpers/test.mjs';

// Each test has its own city, so that no other test's merchant joins its marker in a cluster.
const HONOLULU = { postalCode: '96813', lat: 21.3069, lng: -157.8583 };
const ANCHORAGE = { postalCode: '99501', lat: 61.2176, lng: -149.8997 };
const SAN_JUAN = { postalCode: '00901', lat: 18.4655, lng: -66.1167 };

async function openMerchantList(
  { page, api, openApp },
  { postalCode, lat, lng },
) {
  const merchant = await api.createMerchant({ lat, lng });
  await openApp(await api.createSupporter({ postalCode }), '/merchants');
  await expect(page.getByText(merchant.name)).toBeVisible();
  return merchant;
}

const getMarker = (page, merchant) =>
  page.getByRole('button', { name: `${merchant.name}, gives 3%` });

test('draws the bundled tiles and labels with no request outside the origin', async ({
  page,
  api,
  openApp,
  baseURL,
}) => {
  const origins = new Set();
  const loadedPaths = [];
  page
    .context()
    .on('request', request => origins.add(new URL(request.url()).origin));
  page.context().on('response', response => {
    if (response.ok()) {
      loadedPaths.push(new URL(response.url()).pathname);
    }
  });
  await openMerchantList({ page, api, openApp }, HONOLULU);

  await openMap(page);

  expect(loadedPaths).toContain('/preview/map/tiles/8/15/112.pbf');
  // Only a decoded tile asks for this font: it is the one of the label "Honolulu".
  expect(loadedPaths).toContain('/preview/map/glyphs/Inter-Bold/0-255.pbf');
  expect([...origins]).toEqual([new URL(baseURL).origin]);
});

test('opens a merchant from its marker', async ({ page, api, openApp }) => {
  const merchant = await openMerchantList({ page, api, openApp }, ANCHORAGE);
  await openMap(page);

  await getMarker(page, merchant).click();
  await page.getByRole('button', { name: 'Details' }).click();

  await expect(page).toHaveURL(`/merchants/${merchant.id}`);
});

test('draws the map when the server is unreachable', async ({
  page,
  api,
  openApp,
}) => {
  const merchant = await openMerchantList({ page, api, openApp }, SAN_JUAN);
  await disconnectApi(page);

  await openMap(page);

  await expect(getMarker(page, merchant)).toBeVisible();
});
