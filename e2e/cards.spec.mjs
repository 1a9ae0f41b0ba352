import { createCardNumber } from './helpers/api.mjs';
import { submitCardForm } from './helpers/card-form.mjs';
import { expect, test } from './helpers/test.mjs';

test('check 2: an added card is listed as active and the Home banner disappears', async ({
  page,
  api,
  openApp,
}) => {
  const cardNumber = createCardNumber();
  await openApp(await api.createSupporter());
  await expect(page.getByText('No card linked')).toBeVisible();

  await page.getByRole('button', { name: 'Add Card' }).click();
  await submitCardForm(page, cardNumber);

  await expect(
    page.getByRole('img', { name: `Visa ending in ${cardNumber.slice(-4)}` }),
  ).toBeVisible();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Donated this year')).toBeVisible();
  await expect(page.getByText('No card linked')).toHaveCount(0);
});

test('check 3: a card that is linked to another account is refused', async ({
  page,
  api,
  openApp,
}) => {
  const { cardNumber } = await api.linkCard(await api.createSupporter());
  const secondSupporter = await api.createSupporter();
  await openApp(secondSupporter, '/cards/add');

  await submitCardForm(page, cardNumber);

  await expect(page.getByRole('alert')).toHaveText(
    'This card is linked to another account',
  );
  const cards = await api.sendAs(secondSupporter, 'GET', '/cards');
  expect(cards.items).toEqual([]);
});

test('check 7: a purchase on a removed card creates no donation', async ({
  page,
  api,
  openApp,
}) => {
  const { supporter, card, merchant } = await api.createCardholderAndMerchant();
  await openApp(supporter, '/cards');
  await page.getByRole('button', { name: /^Remove Visa/ }).click();
  await page.getByRole('button', { name: 'Remove card' }).click();
  await expect(page.getByText('Card removed')).toBeVisible();

  const report = await api.feedPurchase({ merchant, card });

  expect(report).toMatchObject({
    storedCount: 1,
    donationCount: 0,
    unqualifiedCounts: { card_not_linked: 1 },
  });
  const donations = await api.sendAs(supporter, 'GET', '/donations');
  expect(donations.items).toEqual([]);
});

test('a declined card shows the provider’s message', async ({
  page,
  api,
  openApp,
}) => {
  await openApp(await api.createSupporter(), '/cards/add');

  const form = await submitCardForm(page, '4000000000000002');

  await expect(form.getByText('Your card was declined.')).toBeVisible();
});
