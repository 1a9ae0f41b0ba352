import { randomUUID } from 'node:crypto';
import { expect, test } from './helpers/test.mjs';

const CENTER_OF_97214 = { lat: 45.5142, lng: -122.6364 };

test('check 8: following a merchant adds its event to Home and to the followed filter', async ({
  page,
  api,
  openApp,
}) => {
  const supporter = await api.createSupporter({ postalCode: '10001' });
  const merchant = await api.createMerchant();
  await api.createEvent(merchant, { dayOffset: 1 });
  const getMerchantButton = text =>
    page.getByRole('button', { name: `${merchant.name}, ${text}` });
  await openApp(supporter);
  await page.getByRole('tab', { name: 'Merchants' }).click();
  await page.getByRole('searchbox').fill(merchant.name);
  await expect(page.getByText(/^1 nearby/)).toBeVisible();
  await getMerchantButton('Food').click();

  await page.getByRole('button', { name: 'Follow', exact: true }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getMerchantButton('Tomorrow')).toBeVisible();
  await page
    .getByRole('button', { name: 'See all double-donation days' })
    .click();
  await page.getByRole('radio', { name: 'Followed' }).click();
  await expect(page.getByRole('button', { name: /donates/ })).toHaveCount(1);
  await expect(getMerchantButton('Double Day')).toContainText('3% → 5%');
});

test("check 9: with location denied, merchants are sorted from the postal code's center", async ({
  page,
  api,
  openApp,
}) => {
  const supporter = await api.createSupporter({ postalCode: '97214' });
  const suffix = randomUUID().slice(0, 6);
  for (const [name, latOffset] of [
    ['Far', 0.05],
    ['Near', 0.01],
    ['Middle', -0.03],
  ]) {
    await api.createMerchant({
      name: `${name} ${suffix}`,
      lat: CENTER_OF_97214.lat + latOffset,
      lng: CENTER_OF_97214.lng,
    });
  }

  await openApp(supporter, '/merchants');

  await expect(page.getByText('Near 97214, Portland')).toBeVisible();
  await expect(page.getByRole('button', { name: suffix })).toHaveText([
    /Near.*1\.1\skm/,
    /Middle.*3\.3\skm/,
    /Far.*5\.6\skm/,
  ]);
});
