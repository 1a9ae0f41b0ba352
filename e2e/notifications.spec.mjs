import { findFreePort } from '../server/dev/ports.js';
import { startApiProcess } from './helpers/api-process.mjs';
import { ApiClient, createCardNumber } from './helpers/api.mjs';
import { submitCardForm } from './helpers/card-form.mjs';
import { expect, test as baseTest } from './helpers/test.mjs';

const test = baseTest.extend({
  /** A client of another API process on the same database. */
  secondApi: async ({ playwright }, provide) => {
    const port = await findFreePort();
    const stopProcess = await startApiProcess({
      port,
      databaseUrl: process.env.E2E_DATABASE_URL,
    });
    const request = await playwright.request.newContext({
      baseURL: `http://127.0.0.1:${port}`,
    });
    await provide(new ApiClient(request));
    await request.dispose();
    await stopProcess();
  },

  /** Opens `path` as a new supporter, waits for the stream, and returns what a purchase needs. */
  openStreamingApp: ({ page, api, openApp }, provide) =>
    provide(async path => {
      const { supporter, card, merchant } =
        await api.createCardholderAndMerchant();
      await Promise.all([
        page.waitForResponse(/\/notifications\/stream/),
        openApp(supporter, path),
      ]);
      return { card, merchant };
    }),
});

test('a purchase fed to another API instance updates Home with no action', async ({
  page,
  secondApi,
  openStreamingApp,
}) => {
  const purchase = await openStreamingApp('/');
  await expect(page.getByTestId('year-total')).toHaveText('$0.00');

  await secondApi.feedPurchase({ ...purchase, amountCents: 4000 });

  await expect(page.getByRole('alert')).toContainText('You raised $1.20');
  await expect(page.getByTestId('year-total')).toHaveText('$1.20');
  await expect(
    page.getByRole('button', { name: 'Notifications, 1 unread' }),
  ).toBeVisible();
});

test('the banner of a donation opens its detail', async ({
  page,
  api,
  openStreamingApp,
}) => {
  await api.feedPurchase(await openStreamingApp('/account'));

  await page.getByText('You raised $1.20').click();

  await expect(page).toHaveURL(/\/donations\/\d+$/);
});

test('a new donation appears in the open history', async ({
  page,
  api,
  openStreamingApp,
}) => {
  const purchase = await openStreamingApp('/donations');
  await expect(page.getByText('No donations yet')).toBeVisible();

  await api.feedPurchase(purchase);

  await expect(
    page.getByRole('button', { name: purchase.merchant.name }),
  ).toBeVisible();
});

test('marking the inbox as read removes the badge on Home', async ({
  page,
  api,
  openStreamingApp,
}) => {
  await api.feedPurchase(await openStreamingApp('/'));
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();

  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: 'Notifications', exact: true }),
  ).toBeVisible();
});

test('the permission prompt appears after a card is linked, not at launch', async ({
  page,
  api,
  openApp,
}) => {
  const supporter = await api.createSupporter();
  await api.linkCard(supporter);
  await openApp(supporter, '/cards/add?push=undetermined');
  const prompt = page.getByRole('button', { name: 'Turn on notifications' });
  await expect(prompt).toHaveCount(0);

  await submitCardForm(page, createCardNumber());

  await expect(prompt).toBeVisible();
});
