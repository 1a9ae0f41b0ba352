import { disconnectApi } from './helpers/network.mjs';
import { expect, test as baseTest } from './helpers/test.mjs';

const getSavedDataBar = page =>
  page.getByText('Showing saved data').filter({ visible: true }).last();

const test = baseTest.extend({
  supporter: async ({ api }, provide) => provide(await api.createSupporter()),

  purchase: async ({ api, supporter }, provide) => {
    const purchase = {
      card: await api.linkCard(supporter),
      merchant: await api.createMerchant(),
    };
    await api.feedPurchase(purchase);
    await provide(purchase);
  },

  /** Opens Donations and waits for the row of `purchase`. */
  donationRows: async ({ page, openApp, supporter, purchase }, provide) => {
    await openApp(supporter, '/donations');
    const rows = page.getByRole('button', { name: purchase.merchant.name });
    await expect(rows).toHaveCount(1);
    await provide(rows);
  },
});

async function openCards(page) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: /^Cards/ }).click();
  return page.getByRole('button', { name: 'Add Card' });
}

test('check 10: offline, Donations shows saved rows and Add Card is disabled', async ({
  page,
  donationRows,
}) => {
  await expect(await openCards(page)).toBeEnabled();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Donations' }).click();

  await expect(getSavedDataBar(page)).toBeVisible();
  await expect(donationRows).toContainText('$1.20');
  await expect(await openCards(page)).toBeDisabled();
});

test('a cold start without a connection opens on saved data', async ({
  page,
  purchase,
  donationRows,
}) => {
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain(purchase.merchant.name);

  await disconnectApi(page);
  await page.reload();

  await expect(getSavedDataBar(page)).toBeVisible();
  await expect(donationRows).toContainText('$1.20');
});

test('a donation recorded while offline appears on reconnect', async ({
  page,
  api,
  purchase,
  donationRows,
}) => {
  await page.context().setOffline(true);
  await expect(getSavedDataBar(page)).toBeVisible();
  await api.feedPurchase(purchase);

  await page.context().setOffline(false);

  await expect(donationRows).toHaveCount(2);
  await expect(getSavedDataBar(page)).toBeHidden();
});
