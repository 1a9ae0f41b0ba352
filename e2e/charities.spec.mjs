import { swipeLeft } from './helpers/gestures.mjs';
import { expect, test } from './helpers/test.mjs';

test('check 6: a past donation keeps its charity and a new one goes to the new charity', async ({
  page,
  api,
  openApp,
}) => {
  const supporter = await api.createSupporter();
  const newCharity = await api.addCharity(supporter);
  const card = await api.linkCard(supporter);
  const merchant = await api.createMerchant({ rateBps: 300 });
  await api.feedPurchase({ merchant, card, amountCents: 4000 });
  await openApp(supporter, '/charities');

  await page.getByRole('radio', { name: newCharity.name }).click();
  await expect(page.getByText('New donations now go to')).toBeVisible();
  await api.feedPurchase({ merchant, card, amountCents: 2000 });
  await openApp(supporter, '/donations');

  const donationRows = page.getByRole('button', { name: merchant.name });
  await expect(donationRows.filter({ hasText: '$1.20' })).toContainText(
    supporter.charity.name,
  );
  await expect(donationRows.filter({ hasText: '$0.60' })).toContainText(
    newCharity.name,
  );
});

test('a charity found by search joins the list without becoming active', async ({
  page,
  api,
  openApp,
}) => {
  const charity = await api.createCharity();
  await openApp(await api.createSupporter(), '/charities');

  await page.getByRole('button', { name: 'Add charity' }).click();
  await page.getByRole('searchbox').fill(charity.name);
  await page.getByRole('button', { name: charity.name }).click();

  await expect(
    page.getByRole('radio', { name: charity.name, checked: false }),
  ).toBeVisible();
});

test('a swipe removes a charity after confirmation', async ({
  page,
  api,
  openApp,
}) => {
  const supporter = await api.createSupporter();
  const charity = await api.addCharity(supporter);
  await openApp(supporter, '/charities');

  await swipeLeft(page.getByRole('radio', { name: charity.name }));
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Remove charity' }).click();

  await expect(page.getByText('1 of 10')).toBeVisible();
  await expect(page.getByRole('radio')).toContainText([supporter.charity.name]);
});
