import {
  captureState,
  editResponse,
  expect,
  failRoute,
  stallRoute,
} from './capture.mjs';

const HOME_ROUTES = /^\/(donations|charities|events|cards)/;

const editItems = (page, path, changes) =>
  editResponse(page, path, json => ({
    ...json,
    items: json.items.map(item => ({ ...item, ...changes })),
  }));

async function waitForHome(page) {
  await expect(page.getByTestId('year-total')).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
}

captureState('home-loaded', async ({ page, openDemo }) => {
  await openDemo('/');
  await waitForHome(page);
});

captureState('home-scrolled', async ({ page, openDemo }) => {
  await openDemo('/');
  await waitForHome(page);
  await page
    .getByText('Double-donation days')
    .evaluate(heading => heading.scrollIntoView());
});

captureState('home-new-account', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter());
  await waitForHome(page);
});

captureState('home-cards-expired', async ({ page, openDemo }) => {
  await editItems(page, '/cards', { status: 'expired' });
  await openDemo('/');
  await waitForHome(page);
});

captureState('home-charity-closed', async ({ page, openDemo }) => {
  await editItems(page, '/charities', { active: false });
  await openDemo('/');
  await waitForHome(page);
});

captureState('home-loading', async ({ page, openDemo }) => {
  await stallRoute(page, HOME_ROUTES);
  await openDemo('/');
  await expect(page.getByText('Donated this year')).toBeVisible();
});

captureState('home-error', async ({ page, openDemo }) => {
  await failRoute(page, HOME_ROUTES);
  await openDemo('/');
  await expect(page.getByText('We couldn’t load your summary')).toBeVisible();
});

captureState('home-partial-error', async ({ page, openDemo }) => {
  await failRoute(page, /^\/(donations\/summary|events)/);
  await openDemo('/');
  await expect(page.getByText('Try again')).toHaveCount(2);
});

captureState('home-offline', async ({ page, openDemo }) => {
  await openDemo('/');
  await waitForHome(page);
  await page.context().setOffline(true);
  await expect(page.getByText('Showing saved data')).toBeVisible();
});
