import { readFile } from 'node:fs/promises';
import { expect, test } from './helpers/test.mjs';

const getDonationRows = page =>
  page.getByTestId('donation-list').getByRole('button', { name: /spent on/ });

test('check 4: a 40.00 purchase at 3% shows 1.20 pending for the active charity', async ({
  page,
  api,
  openApp,
}) => {
  const { supporter, card, merchant } = await api.createCardholderAndMerchant();

  await api.feedPurchase({ merchant, card, amountCents: 4000 });
  await openApp(supporter, '/donations');

  const row = getDonationRows(page);
  await expect(row).toContainText('$1.20');
  await expect(row).toContainText('Pending');
  await expect(row).toContainText(supporter.charity.name);
});

test('check 5: a 10.00 purchase on a double day at 3% shows 0.50 with the 2× flag', async ({
  page,
  api,
  openApp,
}) => {
  const { supporter, card, merchant } = await api.createCardholderAndMerchant();
  await api.createEvent(merchant);
  // The merchant's date may change before the purchase.
  await api.createEvent(merchant, { dayOffset: 1 });

  await api.feedPurchase({ merchant, card, amountCents: 1000 });
  await openApp(supporter, '/donations');

  await expect(getDonationRows(page)).toContainText('$0.50');
  await expect(getDonationRows(page)).toContainText('2×');
});

test('check 11: a resent feedRef creates no second donation', async ({
  page,
  api,
  openApp,
}) => {
  const { supporter, card, merchant } = await api.createCardholderAndMerchant();
  const purchase = {
    merchant,
    card,
    feedRef: 'ch_resent',
    occurredAt: new Date().toISOString(),
  };
  await api.feedPurchase(purchase);

  await api.feedPurchase(purchase);
  await openApp(supporter, '/donations');

  await expect(page.getByTestId('donation-total')).toHaveText('$1.20');
  await expect(getDonationRows(page)).toHaveCount(1);
});

test('Home, Donations and Account show the same total after refunds', async ({
  page,
  api,
  openApp,
}) => {
  const { supporter, card, merchant } = await api.createCardholderAndMerchant();
  await api.feedPurchase({ merchant, card, amountCents: 4000 });
  await api.feedPurchase({
    merchant,
    card,
    amountCents: 2500,
    refundedCents: 2000,
  });
  await api.feedPurchase({
    merchant,
    card,
    amountCents: 6000,
    refundedCents: 6000,
  });

  await openApp(supporter);
  await expect(page.getByTestId('year-total')).toContainText('$1.35');

  await page.getByRole('tab', { name: 'Donations' }).click();
  await expect(page.getByTestId('donation-total')).toHaveText('$1.35');

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(
    page.getByText('This year', { exact: true }).locator('..'),
  ).toContainText('$1.35');
});

test('the exported CSV holds the donation and its byte order mark', async ({
  page,
  api,
  openApp,
}) => {
  const { supporter, card, merchant } = await api.createCardholderAndMerchant();
  await api.feedPurchase({ merchant, card, amountCents: 4000 });
  await openApp(supporter, '/donations');

  await page.getByRole('button', { name: 'Share or export' }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  const download = await downloadEvent;

  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFDate,Time,Merchant,/);
  expect(csv).toContain(',40.00,0.00,3,No,1.20,Pending,');
});

test('tapping a month in the chart shows its total', async ({
  page,
  api,
  openApp,
}) => {
  const { supporter, card, merchant } = await api.createCardholderAndMerchant();
  await api.feedPurchase({ merchant, card });
  await openApp(supporter, '/donations');
  const emptyMonth = page.getByRole('img', { name: /no donations/ }).nth(5);

  // The chart's touch area covers the column, so Playwright's hit-target check would refuse.
  await emptyMonth.click({ force: true });

  await expect(emptyMonth).toContainText('$0.00');
});
