import { openMap, waitForMapIdle } from '../../e2e/helpers/map.mjs';
import { DEMO_SUPPORTER } from '../../server/dev/test-logins.js';
import {
  captureState,
  editResponse,
  expect,
  failRoute,
  stallRoute,
} from './capture.mjs';

const DETAIL_PATH = /^\/merchants\/\d+$/;

const removeItems = page => ({
  ...page,
  items: [],
  nextCursor: null,
  totalCount: 0,
});

async function findDetailPath(api, query) {
  const { items } = await api.sendAs(
    DEMO_SUPPORTER,
    'GET',
    `/merchants?${query}`,
  );
  const merchant = items.find(item => item.isDoubleToday) ?? items[0];
  return `/merchants/${merchant.id}`;
}

const SCREENS = [
  {
    name: 'merchants',
    apiPath: '/merchants',
    getPath: () => '/merchants',
    loadedText: /\d nearby/,
  },
  {
    name: 'merchant-detail',
    apiPath: DETAIL_PATH,
    getPath: api => findDetailPath(api, 'followed=true'),
    loadedText: 'What you have raised here',
  },
  {
    name: 'events',
    apiPath: '/events',
    getPath: () => '/events',
    loadedText: 'Merchants double their rate',
  },
];

for (const { name, apiPath, getPath, loadedText } of SCREENS) {
  const openLoadedScreen = async ({ page, api, openDemo }) => {
    await openDemo(await getPath(api));
    await expect(page.getByText(loadedText)).toBeVisible();
  };

  captureState(`${name}-loaded`, openLoadedScreen);

  captureState(`${name}-offline`, async fixtures => {
    await openLoadedScreen(fixtures);
    await fixtures.page.context().setOffline(true);
    await expect(
      fixtures.page.getByText('Showing saved data').last(),
    ).toBeVisible();
  });

  captureState(`${name}-loading`, async ({ page, api, openDemo }) => {
    await stallRoute(page, apiPath);
    await openDemo(await getPath(api));
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toBeVisible();
  });

  captureState(`${name}-error`, async ({ page, api, openDemo }) => {
    await failRoute(page, apiPath);
    await openDemo(await getPath(api));
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
}

captureState('merchants-empty', async ({ page, openDemo }) => {
  await editResponse(page, '/merchants', removeItems);
  await openDemo('/merchants');
  await page.getByRole('radio', { name: 'Other' }).click();
  await expect(page.getByText('Clear filters')).toBeVisible();
});

captureState('merchants-empty-map', async ({ page, openDemo }) => {
  await editResponse(page, '/merchants', removeItems);
  await openDemo('/merchants');
  await openMap(page);
  await page.getByRole('button', { name: 'Filters' }).click();
  await waitForMapIdle(page);
  await expect(page.getByText('Widen to 25 km')).toBeVisible();
});

captureState('merchants-no-origin', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter(), '/merchants');
  await expect(page.getByText('Where do you shop?')).toBeVisible();
});

captureState('merchants-permission-denied', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter(), '/merchants?location=blocked');
  await expect(page.getByText('Allow location in Settings')).toBeVisible();
});

captureState('merchants-device-location', async ({ page, openDemo }) => {
  await openDemo('/merchants?location=granted');
  await expect(page.getByText(/^Near you/)).toBeVisible();
});

captureState('merchants-origin-sheet', async ({ page, openDemo }) => {
  await openDemo('/merchants');
  await page.getByText(/^Near \d/).click();
  await expect(page.getByText('merchants within 10 km')).toBeVisible();
});

captureState('merchant-detail-unfollowed', async ({ page, api, openApp }) => {
  const supporter = await api.createSupporter({ postalCode: '10001' });
  await openApp(supporter, await findDetailPath(api, 'category=other'));
  await expect(page.getByText('What you have raised here')).toBeVisible();
});

captureState('merchant-detail-paused', async ({ page, api, openDemo }) => {
  await editResponse(page, DETAIL_PATH, merchant => ({
    ...merchant,
    status: 'paused',
    offers: [],
  }));
  await openDemo(await findDetailPath(api, 'followed=true'));
  await expect(page.getByText('Donations are paused here')).toBeVisible();
});

captureState('merchant-detail-scrolled', async ({ page, api, openDemo }) => {
  await openDemo(await findDetailPath(api, 'followed=true'));
  await page.getByText('Current offer').scrollIntoViewIfNeeded();
});

captureState('merchant-detail-not-found', async ({ page, openDemo }) => {
  await openDemo('/merchants/999999999');
  await expect(page.getByText('We couldn’t find this merchant')).toBeVisible();
});

captureState('events-empty', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter(), '/events');
  await page.getByRole('radio', { name: 'Followed' }).click();
  await expect(page.getByText('Show all merchants')).toBeVisible();
});
