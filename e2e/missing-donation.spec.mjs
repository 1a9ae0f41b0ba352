import { submitPurchaseCheck } from './helpers/purchase-check.mjs';
import { expect, test } from './helpers/test.mjs';

test('a purchase that counted links to its donation', async ({
  page,
  api,
  openApp,
}) => {
  const supporter = await api.createSupporter();
  const merchant = await api.createMerchant();
  await api.feedPurchase({
    merchant,
    card: await api.linkCard(supporter),
    amountCents: 11070,
  });
  await openApp(supporter, '/missing-donation');

  await submitPurchaseCheck(page, { merchant, amount: '110.7' });
  await expect(page.getByText('This purchase counted')).toBeVisible();
  await page.getByRole('button', { name: /spent on/ }).click();

  await expect(page.getByText('$110.70 × 3%')).toBeVisible();
});

test("a supporter files a claim and reads the admin's answer", async ({
  page,
  api,
  openApp,
}) => {
  const supporter = await api.createSupporter();
  await api.linkCard(supporter);
  const merchant = await api.createMerchant();
  await openApp(supporter, '/missing-donation');

  await submitPurchaseCheck(page, { merchant, amount: '75' });
  await page.getByRole('button', { name: 'File a claim' }).click();
  await page.getByRole('button', { name: 'Send claim' }).click();
  await page.getByRole('button', { name: 'See your claims' }).click();
  await expect(page.getByText('In review')).toBeVisible();
  const { items } = await api.sendAsAdmin(
    'GET',
    `/admin/donation-claims?merchantId=${merchant.id}`,
  );
  await api.sendAsAdmin(
    'POST',
    `/admin/donation-claims/${items[0].id}/answer`,
    {
      answer: 'It was paid with <b>Apple Pay</b>.',
    },
  );

  await expect(
    page.getByText('It was paid with <b>Apple Pay</b>.'),
  ).toBeVisible();
});
