import { createCardNumber } from '../../e2e/helpers/api.mjs';
import { openCardForm, submitCardForm } from '../../e2e/helpers/card-form.mjs';
import {
  captureState,
  editResponse,
  expect,
  failRoute,
  stallRoute,
} from './capture.mjs';

const CARD_BRANDS = ['amex', 'discover', 'other', 'visa', 'mastercard'];

const waitForCards = page =>
  expect(page.getByText('Link up to 5 active cards.')).toBeVisible();

captureState('cards-loaded', async ({ page, openDemo }) => {
  await openDemo('/cards');
  await waitForCards(page);
});

captureState('cards-empty', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter(), '/cards');
  await expect(page.getByText('Do it once.')).toBeVisible();
});

captureState('cards-loading', async ({ page, openDemo }) => {
  await stallRoute(page, '/cards');
  await openDemo('/cards');
  await expect(page.getByRole('heading', { name: 'Cards' })).toBeVisible();
});

captureState('cards-error', async ({ page, openDemo }) => {
  await failRoute(page, '/cards');
  await openDemo('/cards');
  await expect(page.getByText('We couldn’t load your cards')).toBeVisible();
});

captureState('cards-offline', async ({ page, openDemo }) => {
  await openDemo('/cards');
  await waitForCards(page);
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Add Card' })).toBeDisabled();
});

const fillCardList = page =>
  editResponse(page, '/cards', json => ({
    ...json,
    items: CARD_BRANDS.map(brand => ({ ...json.items[0], id: brand, brand })),
  }));

captureState('cards-limit', async ({ page, openDemo }) => {
  await fillCardList(page);
  await openDemo('/cards');
  await waitForCards(page);
});

captureState('cards-remove', async ({ page, openDemo }) => {
  await openDemo('/cards');
  await page.getByRole('button', { name: /^Remove American Express/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('add-card-consent', async ({ page, openDemo }) => {
  await openDemo('/cards/add');
  await page.getByRole('checkbox').click();
});

captureState('add-card-limit', async ({ page, openDemo }) => {
  await fillCardList(page);
  await openDemo('/cards/add');
  await expect(page.getByText(/the most you can link/)).toBeVisible();
});

captureState('add-card-replace', async ({ page, openDemo }) => {
  await openDemo('/cards');
  await page.getByRole('button', { name: /^Replace/ }).click();
  await expect(page.getByRole('checkbox')).toBeVisible();
});

captureState('add-card-offline', async ({ page, openDemo }) => {
  await openDemo('/cards/add');
  await page.getByRole('checkbox').click();
  await page.context().setOffline(true);
  await expect(
    page.getByRole('button', { name: 'Enter card details' }),
  ).toBeDisabled();
});

captureState('add-card-form', async ({ page, openDemo }) => {
  await openDemo('/cards/add');
  const form = await openCardForm(page);
  // Unlike fill, click waits for the spinner that covers the form until its script has run.
  await form.getByLabel('Card number').click();
  await form.getByLabel('Card number').fill('4000056655665556');
});

captureState('add-card-error', async ({ page, openDemo }) => {
  await failRoute(page, '/cards/setup');
  await openDemo('/cards/add');
  await openCardForm(page);
  await expect(page.getByText('We couldn’t open the card form')).toBeVisible();
});

captureState('add-card-declined', async ({ page, openDemo }) => {
  await openDemo('/cards/add');
  const form = await submitCardForm(page, '4000000000000002');
  await expect(form.getByText('Your card was declined.')).toBeVisible();
});

captureState('add-card-duplicate', async ({ page, api, openDemo }) => {
  const { cardNumber } = await api.linkCard(await api.createSupporter());
  await openDemo('/cards/add');
  const form = await submitCardForm(page, cardNumber);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(form.getByLabel('Card number')).toBeEmpty();
});

captureState('add-card-linked', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter(), '/cards/add');
  await submitCardForm(page, createCardNumber());
  await expect(page.getByText('Your card is linked')).toBeVisible();
});
