import { signIn } from './helpers/entry.mjs';
import { expect, test } from './helpers/test.mjs';

test('check 12: deleting the account blocks sign-in, detaches the card and keeps the charity total', async ({
  page,
  api,
  openApp,
}) => {
  const { supporter, card, merchant } = await api.createCardholderAndMerchant();
  await api.feedPurchase({ merchant, card, amountCents: 4000 });
  await openApp(supporter, '/account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete account' })
    .click();

  const form = await signIn(page, supporter);
  await expect(form.getByText('Incorrect email or password')).toBeVisible();
  await expect
    .poll(() =>
      api.sendAs(
        {},
        'GET',
        `/dev/payment-methods/${card.providerPaymentMethodId}`,
      ),
    )
    .toEqual({ isAttached: false });
  const charity = await api.sendAsAdmin(
    'GET',
    `/admin/charities/${supporter.charity.id}`,
  );
  expect(charity.totalCents).toBe(120);
});

test('an edited name and postal code show on Account', async ({
  page,
  api,
  openApp,
}) => {
  await openApp(await api.createSupporter(), '/account');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Name').fill('Zoë <b>Núñez</b>');
  await page.getByRole('textbox', { name: 'Postal code' }).fill('97214');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Zoë <b>Núñez</b>')).toBeVisible();
  await expect(page.getByText('97214 · Portland')).toBeVisible();
});
