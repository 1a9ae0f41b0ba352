import { randomUUID } from 'node:crypto';
import { createCardNumber } from './helpers/api.mjs';
import { submitCardForm } from './helpers/card-form.mjs';
import { chooseFirstCharity, signUp } from './helpers/entry.mjs';
import { expect, test } from './helpers/test.mjs';

test('check 1: a new account shows its charity, $0.00 and the card banner', async ({
  page,
  api,
}) => {
  const charity = await api.createCharity();
  await page.goto('/');

  await signUp(page, { email: `${randomUUID()}@example.com` });
  await page.getByRole('searchbox').fill(charity.name);
  await page.getByRole('radio', { name: charity.name }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page.getByText('No card linked')).toBeVisible();
  await expect(page.getByText(charity.name).first()).toBeVisible();
  await expect(page.getByText('$0.00').first()).toBeVisible();
});

test('onboarding saves the card and the postal code', async ({
  page,
  api,
  openApp,
}) => {
  const supporter = await api.createSupporter({ hasCharity: false });
  await openApp(supporter);

  await chooseFirstCharity(page);
  await submitCardForm(page, createCardNumber());
  await page.getByRole('textbox', { name: 'Postal code' }).fill('10001');
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
  expect(await api.sendAs(supporter, 'GET', '/me')).toMatchObject({
    postalCode: '10001',
  });
  expect(await api.sendAs(supporter, 'GET', '/cards')).toMatchObject({
    items: [{ status: 'active' }],
  });
});
